export default {
  title: 'Pengingat',
  new: 'Pengingat baru',
  edit: 'Ubah pengingat',
  fireTime: 'Diingatkan pukul',
  noSunset: 'Tidak ada Matahari terbenam',
  date: 'Tanggal',
  offset: 'Sebelum terbenam',
  offsetName: 'waktu sebelum Matahari terbenam',
  note: 'Keterangan (opsional)',
  notePlaceholder: 'Bawa binokular',
  duplicate: 'Sudah ada pengingat untuk petang ini, pukul {{time}}.',
  saved: 'Pengingat disetel untuk {{dateTime}}',
  savedWithoutPermission:
    'Pengingat disimpan, tetapi tidak akan muncul sampai Anda mengizinkan notifikasi Moonrim.',
  scheduleFailed:
    'Ponsel gagal menjadwalkan pengingat, jadi mungkin tidak muncul. Moonrim mencoba lagi setiap kali dibuka.',
  errors: {
    timePassed: 'Waktu sudah lewat',
    timePassedHint:
      'Pilih tanggal berikutnya, atau waktu yang lebih dekat dengan Matahari terbenam.',
    noSunset: 'Tidak ada Matahari terbenam di sini pada tanggal ini. Pilih tanggal lain.',
    offsetOutOfRange: 'Pilih waktu paling lama {{maxOffset}} sebelum Matahari terbenam.',
    noteTooLong: 'Persingkat keterangan menjadi {{limit}} karakter.',
  },
  deletion: {
    action: 'Hapus pengingat',
    title: 'Hapus pengingat ini?',
    done: 'Pengingat dihapus',
  },
  permission: {
    message: 'Notifikasi Moonrim nonaktif. Pengingat tidak akan muncul sampai Anda mengizinkannya.',
    allow: 'Izinkan notifikasi',
  },
  exactAlarms: {
    action: 'Izinkan pengingat tepat waktu',
    explanation:
      'Android dapat menunda pengingat hingga satu jam, kecuali “Alarm & pengingat” aktif untuk Moonrim.',
  },
  monthly: {
    label: 'Setiap hilal baru',
    hint: '{{offset}} sebelum Matahari terbenam di {{place}}',
  },
  list: {
    add: 'Tambah pengingat',
    past: 'Lewat',
    missingPlace: 'Lokasinya tidak terbaca. Simpan lagi untuk memakai lokasi Anda saat ini.',
    clear: 'Hapus pengingat yang lewat',
    clearTitle_other: 'Hapus {{count}} pengingat yang lewat?',
  },
  notification: {
    title: 'Bulan petang ini di {{place}}',
    crescentTitle: '{{crescentName}} petang ini di {{place}}',
    verdict: '{{headline}} (kategori {{category}})',
    bestTime: 'Waktu terbaik {{time}} · {{direction}}',
    sunset: 'Matahari terbenam {{time}}',
  },
}
