export default {
  moon: 'Bulan',
  sun: 'Matahari',
  now: 'Kini',
  logThis: 'Catat',
  capture: 'Potret',
  sunWarning: 'Matahari masih di atas ufuk. Jangan arahkan binokular atau teleskop ke dekatnya.',
  cameraFailed: 'Kamera gagal dinyalakan. Tutup aplikasi lain yang memakainya.',
  description: {
    moon: 'Tampilan langit. Bulan pada tinggi {{altitude}}, azimut {{azimuth}}.',
    planet: '{{planet}} berjarak {{separation}} dari Bulan.',
  },
  feedback: {
    waiting: 'Mencari arah Anda…',
    aligned: 'Tepat',
    close: 'Hampir',
    onTarget: 'Bulan dalam lingkaran',
    onPreviewTarget: 'Posisi Bulan pukul {{time}}',
    belowHorizon: 'Bulan di bawah ufuk',
    commands: {
      left: 'Ke kiri',
      right: 'Ke kanan',
      up: 'Ke atas',
      down: 'Ke bawah',
    },
    steps: {
      left: '{{angle}} kiri',
      right: '{{angle}} kanan',
      up: '{{angle}} atas',
      down: '{{angle}} bawah',
    },
  },
  time: {
    slider: 'Waktu yang ditampilkan',
    live: 'Langsung',
    preview: 'Pratinjau',
    previewOfEvent: 'Pratinjau · {{event}}',
    event: '{{event}} {{time}}',
    moonPosition: 'Tinggi Bulan {{altitude}}, azimut {{azimuth}}',
  },
  compass: {
    title: 'Sensor gerak tidak tersedia',
    hint: 'Gunakan kompas biasa.',
    moon: 'Bulan {{bearing}}',
    magneticBearing: 'Kompas',
    trueBearing: 'Azimut sejati',
    altitude: 'Tinggi',
    description:
      'Piringan kompas. Bulan pada {{bearing}} menurut kompas magnetik, dengan tinggi {{altitude}}.',
  },
  tuning: {
    title: 'Penyetelan',
    save: 'Simpan setelan',
    reset: 'Atur ulang',
    azOffsetDeg: 'Koreksi azimut',
    pitchOffsetDeg: 'Koreksi kemiringan',
    fovDeg: 'Medan pandang',
    camera: 'Kamera',
    cameraDenied: 'Akses kamera untuk Moonrim nonaktif.',
  },
  calibration: {
    title: 'Kalibrasi',
    instructions:
      'Tepatkan tanda bidik pada Matahari atau Bulan yang sebenarnya di gambar kamera, lalu ketuk.',
    sunWarning: 'Lihat layar saja, jangan menatap Matahari.',
    targets: { sun: 'Tepat di Matahari', moon: 'Tepat di Bulan' },
    needsCamera: 'Kalibrasi memerlukan gambar kamera.',
    noTarget:
      'Kalibrasi memerlukan Matahari atau Bulan di atas ufuk, dan tidak tepat di atas kepala. Coba lagi nanti.',
    done: 'Terkalibrasi. Simpan setelan agar tidak hilang.',
    outOfRange: {
      azOffsetDeg:
        'Tidak terkalibrasi: kompas meleset {{error}}, sedangkan batasnya {{limit}}. Periksa lokasi Anda, jauhi logam dan magnet, lalu coba lagi.',
      pitchOffsetDeg:
        'Tidak terkalibrasi: kemiringan meleset {{error}}, sedangkan batasnya {{limit}}. Periksa lokasi Anda dan jam ponsel, lalu coba lagi.',
    },
  },
}
