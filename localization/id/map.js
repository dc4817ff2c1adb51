export default {
  title: 'Peta visibilitas',
  evenings: 'Petang',
  newMoon: 'Ijtimak {{dateTime}}',
  share: 'Bagikan peta',
  computing: 'Menghitung peta',
  picture: 'Peta dunia visibilitas hilal pada petang {{date}}. Kategori yang ada: {{categories}}.',
  emptyPicture: 'Peta dunia untuk petang {{date}}, tanpa kategori.',
  tapHint: 'Ketuk peta untuk memeriksa lokasi mana pun.',
  stripes: 'Arsiran',
  backToPlace: 'Kembali ke {{name}}',
  planEvening: 'Rencanakan {{date}}',
  bestTime: 'Waktu terbaik {{time}} · lag\u00a0{{lag}}',
  localDate: 'Di sini, ini adalah petang {{date}}.',
  beyondBands: 'Di luar zona, yang berakhir di lintang {{latitude}}.',
  legendHint:
    'Kategori Yallop pada waktu terbaik tiap lokasi, dengan langit cerah dan ufuk datar. Zona membentang dari {{latitude}} LS sampai {{latitude}} LU.',
  image: {
    title: '{{crescentName}} · {{date}}',
    place: '{{name}} ({{utcOffset}}): {{verdict}}',
    basis: 'Ijtimak {{dateTime}} ({{utcOffset}}) · Kategori Yallop pada waktu terbaik tiap lokasi',
  },
}
