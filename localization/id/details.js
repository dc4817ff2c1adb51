export default {
  title: 'Data hilal',
  subtitle: '{{date}} · {{hijriDate}} · {{utcOffset}}',
  namedValue: '{{name}} {{value}}',
  horizon: 'Ufuk',
  events: {
    sunset: 'Matahari terbenam',
    bestTime: 'Waktu terbaik',
    moonset: 'Bulan terbenam',
    sunrise: 'Matahari terbit',
  },
  atEvent: {
    sunset: 'Saat Matahari terbenam, {{time}}',
    bestTime: 'Saat waktu terbaik, {{time}}',
    evening: 'Pukul {{time}}',
  },
  bodies: { sun: 'Matahari', moon: 'Bulan' },
  frames: {
    geocentric: 'geosentrik',
    topocentric: 'toposentrik',
    explanation:
      'Geosentrik dilihat dari pusat Bumi, toposentrik dari tempat Anda berdiri. Angka ini tanpa koreksi refraksi.',
  },
  scale: {
    value: 'q = {{q}}',
    above: 'Nilai q Yallop {{margin}} di atas kategori {{category}}.',
    short: 'Nilai q Yallop kurang {{margin}} untuk kategori {{category}}.',
    picture: 'Skala Yallop dari F sampai A. Nilai q petang ini {{q}}, dalam kategori {{category}}.',
  },
  noCriteria: 'Nilai q Yallop dan kriteria lain hanya diberikan pada petang hilal.',
  steps: {
    title: 'Arah rukyat',
    hint: 'Kiri dan kanan dihitung dari titik terbenam Matahari, pada {{azimuth}} ({{compassPoint}}). Satu kepalan dengan lengan terentang kira-kira 10°.',
    picture: 'Lintasan Bulan di atas ufuk dari pukul {{startTime}} sampai {{endTime}}.',
    sunsetPoint: 'Titik terbenam',
    time: 'Pukul',
    direction: 'Arah',
    bearing: 'azimut {{azimuth}}',
    left: '{{offset}} kiri',
    right: '{{offset}} kanan',
    above: 'Segaris',
  },
  criteria: {
    title: 'Kriteria lain',
    hint: 'Moonrim menyampaikan hasil tiap kriteria, bukan menetapkan awal bulan. Penetapan adalah wewenang lembaga atau otoritas Anda.',
    rules: {
      odeh: {
        name: 'Odeh',
        basis: '2006. Nilai V, dari ARCV dan lebar hilal toposentrik pada waktu terbaik.',
      },
      mabims: {
        name: 'MABIMS',
        basis:
          '2021. Imkanur rukyat saat Matahari terbenam: tinggi toposentrik, elongasi geosentrik.',
      },
      istanbul: {
        name: 'Istanbul',
        basis: '2016. Diukur seperti MABIMS, tetapi berlaku jika terpenuhi di mana pun di Bumi.',
      },
      umm_al_qura: {
        name: 'Ummul Qura',
        basis: 'Aturan kalender saat Matahari terbenam di Makkah, bukan uji visibilitas.',
      },
    },
    results: {
      local: {
        met: 'Terpenuhi',
        not_met: 'Tidak terpenuhi',
        naked_eye: 'Mata telanjang',
        optics_perhaps_eye: 'Alat optik, mungkin mata',
        optics_only: 'Hanya alat optik',
        not_visible: 'Tidak terlihat',
      },
      global: { met: 'Terpenuhi di sini', not_met: 'Tidak terpenuhi di sini' },
      makkah: { met: 'Terpenuhi di Makkah', not_met: 'Tidak terpenuhi di Makkah' },
    },
    margins: {
      v: {
        short: 'V kurang {{margin}} untuk “{{target}}”',
        over: 'V {{margin}} di atas batas',
        justShort: 'V kurang sedikit untuk “{{target}}”',
        justOver: 'V sedikit di atas batas',
      },
      altitudeDeg: {
        short: 'Tinggi hilal kurang {{margin}}',
        over: 'Tinggi hilal lebih {{margin}}',
        justShort: 'Tinggi hilal sedikit di bawah batas',
        justOver: 'Tinggi hilal sedikit di atas batas',
      },
      elongationDeg: {
        short: 'Elongasi kurang {{margin}}',
        over: 'Elongasi lebih {{margin}}',
        justShort: 'Elongasi sedikit di bawah batas',
        justOver: 'Elongasi sedikit di atas batas',
      },
      ageHours: {
        short: 'Ijtimak {{margin}} setelah Matahari terbenam',
        over: 'Ijtimak {{margin}} sebelum Matahari terbenam',
        justShort: 'Ijtimak sesaat setelah Matahari terbenam',
        justOver: 'Ijtimak sesaat sebelum Matahari terbenam',
      },
      lagMin: {
        short: 'Bulan terbenam {{margin}} sebelum Matahari',
        over: 'Bulan terbenam {{margin}} setelah Matahari',
        justShort: 'Bulan terbenam sesaat sebelum Matahari',
        justOver: 'Bulan terbenam sesaat setelah Matahari',
      },
    },
    limit: '{{value}}, minimal {{limit}}',
  },
  positions: {
    title: 'Matahari dan Bulan',
    hint: 'Toposentrik: dilihat dari tempat Anda berdiri, dengan koreksi refraksi. Tinggi diukur dari ufuk ke pusat piringan. Azimut diukur dari utara sejati.',
    picture: 'Tinggi Matahari dan Bulan dari pukul {{startTime}} sampai {{endTime}}.',
    altitude: 'Tinggi',
    azimuth: 'Azimut',
  },
  figures: {
    title: 'Hisab · {{instant}}',
    picture:
      'Bulan berjarak {{arcl}} dari Matahari: beda tinggi {{arcv}} dan beda azimut {{daz}}, geosentrik.',
    symbols: { arcl: 'ARCL', arcv: 'ARCV', daz: 'DAZ' },
    arcl: { name: 'Elongasi (ARCL)', explanation: 'Jarak sudut antara Bulan dan Matahari.' },
    arcv: { name: 'Beda tinggi (ARCV)', explanation: 'Seberapa tinggi Bulan di atas Matahari.' },
    daz: {
      name: 'Beda azimut (DAZ)',
      explanation: 'Seberapa jauh Bulan di kiri Matahari. Negatif berarti di kanan.',
    },
    width: {
      name: 'Lebar hilal (W)',
      explanation:
        'Bagian hilal yang paling tebal, dalam menit busur. Garis tengah Bulan sekitar 30′.',
    },
    q: {
      name: 'Nilai q Yallop',
      explanation:
        'Selisih tinggi Bulan dari tinggi yang diperlukan hilal selebar ini, dalam puluhan derajat. Dihitung dari ARCV geosentrik dan lebar toposentrik.',
    },
  },
}
