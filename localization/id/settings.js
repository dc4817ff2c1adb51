export default {
  title: 'Pengaturan',
  display: 'Tampilan',
  language: 'Bahasa',
  deviceLanguage: 'Ikuti ponsel',
  timeFormat: 'Format jam',
  use24h: '24 jam',
  use12h: '12 jam',
  angleUnit: 'Satuan tinggi',
  angleUnits: { decimal: 'Derajat desimal', minutes: 'Derajat dan menit' },
  elevationUnit: 'Satuan elevasi',
  elevationUnits: { m: 'Meter', ft: 'Kaki' },
  elevationSymbols: { m: 'm', ft: 'kaki' },
  calendar: 'Kalender',
  hijriAdjust: 'Koreksi tanggal Hijriah',
  hijriToday: 'Hari ini {{date}}',
  permissions: {
    title: 'Izin',
    location: 'Lokasi',
    camera: 'Kamera',
    notifications: 'Notifikasi',
    photos: 'Galeri',
    granted: 'Diizinkan',
    denied: 'Ditolak · Buka pengaturan',
    undetermined: 'Belum diminta',
  },
  criterion: {
    title: 'Kriteria visibilitas',
    name: 'Yallop',
    introduction:
      'Moonrim menilai tiap petang dengan kriteria yang disusun Bernard Yallop dari 295 catatan rukyat hilal.',
    method: 'Cara kerjanya',
    bestTimeTitle: 'Kapan merukyat',
    bestTime:
      'Setelah Matahari terbenam, langit makin gelap, tetapi Bulan makin rendah. Waktu terbaik jatuh pada empat per sembilan selang antara terbenamnya Matahari dan Bulan.',
    heightTitle: 'Tinggi dan lebar hilal',
    height:
      'Makin tinggi Bulan di atas Matahari, makin gelap langit di belakangnya. Makin lebar hilal, makin terang cahayanya. Nilai q Yallop menimbang keduanya pada waktu terbaik.',
    limitsTitle: 'Keterbatasannya',
    limits:
      'Kriteria ini menganggap langit cerah dan ufuk datar. Awan, kabut, bukit, dan ketajaman mata ikut berpengaruh. Moonrim hanya menyampaikan hasil hisab dan tidak pernah menetapkan awal bulan.',
    categories: 'Kategori',
  },
  about: {
    title: 'Tentang Moonrim',
    version: 'Versi {{version}}',
    privacy: 'Privasi',
    privacyDataTitle: 'Data Anda tetap pada Anda',
    privacyData:
      'Tidak ada akun dan tidak ada server. Lokasi, catatan, dan foto tetap di ponsel ini sampai Anda membagikan atau mencadangkannya. Cadangan bawaan iPhone mungkin memuat foto Anda.',
    privacyMapTitle: 'Peta online',
    privacyMap:
      'Saat online, peta di Ganti lokasi berasal dari Google, yang mengetahui wilayah yang Anda lihat.',
    privacySensorsTitle: 'Hanya yang Anda minta',
    privacySensors:
      'Lokasi dibaca sekali, saat Anda memintanya. Kamera dan sensor gerak hanya aktif di Langit. Moonrim dapat menambah foto ke galeri, tetapi tidak dapat membacanya.',
    credits: 'Sumber',
    sources: {
      yallop: {
        name: 'B. D. Yallop, HM Nautical Almanac Office',
        use: 'Kriteria visibilitas (NAO Technical Note 69)',
      },
      ephemeris: {
        name: 'J. Meeus; P. Bretagnon dan G. Francou; E. M. Standish',
        use: 'Deret untuk Bulan, Matahari, dan planet',
      },
      geonames: { name: 'GeoNames', use: 'Data kota, berlisensi CC BY 4.0' },
      nasa: { name: 'NASA Lunar Reconnaissance Orbiter', use: 'Peta Bulan' },
      naturalEarth: { name: 'Natural Earth', use: 'Garis daratan' },
      magneticModel: {
        name: 'World Magnetic Model',
        use: 'Utara sejati, oleh NOAA dan British Geological Survey',
      },
    },
  },
}
