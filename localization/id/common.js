export default {
  appName: 'Moonrim',
  back: 'Kembali',
  cancel: 'Batal',
  close: 'Tutup',
  delete: 'Hapus',
  done: 'Selesai',
  save: 'Simpan',
  share: 'Bagikan',
  today: 'Hari ini',
  retry: 'Coba lagi',
  openSettings: 'Buka pengaturan',
  increase: 'Tambah {{name}}',
  decrease: 'Kurangi {{name}}',
  characterCount: '{{length}} / {{limit}}',
  shareFailed: 'Gagal membagikan. Pastikan ada ruang kosong di ponsel, lalu coba lagi.',
  hijriEstimate: 'Tanggal Hijriah adalah perkiraan. Awal bulan bergantung pada rukyat setempat.',
  tabs: { Plan: 'Rencana', Sky: 'Langit', Moon: 'Bulan', Log: 'Catatan' },
  unsavedChanges: {
    title: 'Buang perubahan?',
    message: 'Isian Anda belum disimpan.',
    discard: 'Buang',
    keepEditing: 'Lanjutkan',
  },
  storage: {
    writeFailed:
      'Perubahan Anda gagal disimpan ke ponsel. Untuk sementara tetap ada, dan akan disimpan bersama perubahan berikutnya.',
    loadFailedTitle: 'Data Anda tidak dapat dibuka',
    loadFailed: 'Tidak ada yang diubah atau dihapus. Coba lagi, atau mulai ulang ponsel.',
    newerFormat:
      'Data ini disimpan oleh Moonrim versi lebih baru. Perbarui aplikasi: tidak ada yang diubah atau dihapus.',
    unreadable_other: '{{count}} item tersimpan tidak terbaca. Item itu tidak dihapus.',
  },
  crash: {
    title: 'Terjadi kesalahan',
    message: 'Lokasi dan catatan Anda aman.',
  },
}
