export default {
  title: 'Cadangan',
  backUp: 'Cadangkan',
  backUpHint: 'Catatan, foto, dan lokasi dalam satu file',
  restore: 'Pulihkan cadangan',
  restoreHint: 'Ditambahkan ke data di ponsel ini',
  limits:
    'Data Anda hanya ada di ponsel ini sampai dicadangkan. Satu cadangan memuat hingga {{maxRecords}} item dan {{maxGigabytes}} GB.',
  items: {
    logs: 'Catatan',
    captures: 'Foto',
    places: 'Lokasi',
    reminders: 'Pengingat',
    images: 'Gambar hilang',
    settings: 'Pengaturan',
    tuning: 'Penyetelan Langit',
  },

  writing: 'Menyiapkan cadangan',
  readyTitle: 'Cadangan Anda siap',
  readyMessage:
    'Simpan di luar ponsel ini. Siapa pun yang memiliki file ini dapat membaca lokasi dan catatan Anda.',
  share: 'Simpan atau bagikan',
  unreadable_other: '{{count}} item tersimpan tidak terbaca dan tidak masuk cadangan.',
  backUpFailedTitle: 'Cadangan tidak dibuat',
  backUpErrors: {
    tooLarge:
      'Foto Anda melebihi batas cadangan, yaitu {{maxGigabytes}} GB. Simpan sebagian ke galeri, hapus dari sini, lalu coba lagi.',
    entryTooLarge:
      'Ada foto yang melebihi batas {{maxEntryMegabytes}} MB. Simpan ke galeri, hapus dari sini, lalu coba lagi.',
    tooManyRecords:
      'Data Anda melebihi batas cadangan, yaitu {{maxRecords}} item. Ekspor catatan, hapus yang terlama, lalu coba lagi.',
    writeFailed: 'File tidak dapat ditulis. Kosongkan ruang di ponsel, lalu coba lagi.',
    unknown: 'Foto Anda tidak terbaca. Mulai ulang ponsel, lalu coba lagi.',
  },

  chooseMessage:
    'Pilih file zip buatan Moonrim. Anda akan melihat isinya sebelum ada yang berubah.',
  chooseFile: 'Pilih file',
  checking: 'Memeriksa cadangan',
  previewTitle: 'Pulihkan cadangan ini?',
  previewMessage:
    'Dibuat pada {{date}}. Jika item yang sama ada di ponsel ini, yang terakhir diubah akan dipakai.',
  added_other: '{{value}}\u00a0baru',
  updated_other: '{{value}}\u00a0diperbarui',
  recovered_other: '{{value}}\u00a0dipulihkan',
  replaced: 'Dari cadangan',
  missingImages_other: '{{count}} foto tidak memiliki gambar di cadangan ini.',
  confirm: 'Pulihkan',
  upToDateTitle: 'Tidak ada yang perlu dipulihkan',
  upToDateMessage: 'Seluruh isi cadangan tanggal {{date}} sudah ada di ponsel ini.',
  restoring: 'Memulihkan',
  restored: 'Cadangan dipulihkan',
  restoreFailedTitle: 'Tidak ada yang dipulihkan',
  restoreIncompleteTitle: 'Pemulihan belum selesai',
  restoreErrors: {
    foreign: 'File ini bukan cadangan Moonrim. Cari file yang namanya diawali “moonrim-backup”.',
    truncated:
      'File ini tidak lengkap: bagian akhirnya hilang. Unduh atau salin lagi, lalu pilih salinan yang baru.',
    damaged:
      'Sebagian cadangan ini rusak atau hilang. Coba salinan lain atau cadangan yang lebih lama.',
    unsupported:
      'File ini bersandi, atau dikompresi dengan cara yang tidak dapat dibuka Moonrim. Pilih cadangan asli, atau kompres ulang tanpa sandi.',
    newerFormat:
      'Cadangan ini dibuat oleh Moonrim versi lebih baru. Perbarui aplikasi, lalu coba lagi.',
    tooLarge: 'Isi cadangan ini melebihi {{maxGigabytes}} GB, batas yang dapat dipulihkan Moonrim.',
    entryTooLarge:
      'Ada file di cadangan ini yang melebihi {{maxEntryMegabytes}} MB, batas yang dapat dipulihkan Moonrim.',
    tooManyRecords:
      'Cadangan ini melebihi {{maxRecords}} item, batas yang dapat dipulihkan Moonrim.',
    writeFailed: 'Cadangan tidak dapat disimpan ke ponsel. Kosongkan ruang, lalu coba lagi.',
    saveIncomplete:
      'Tidak semua data dapat disimpan ke ponsel. Jangan hapus file cadangan. Kosongkan ruang, lalu pulihkan lagi.',
    unknown: 'File tidak dapat dibuka. Unduh ke ponsel, pastikan ada ruang kosong, lalu coba lagi.',
  },
}
