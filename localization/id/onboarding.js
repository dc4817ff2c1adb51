export default {
  tagline: 'Ketahui kapan dan ke mana mencari hilal.',
  offline: 'Tanpa internet. Tanpa akun.',
  useMyLocation: 'Gunakan lokasi saya',
  pickOnMap: 'Pilih di peta',
  moonDescription: 'Bulan sabit tipis, sisi gelapnya diterangi cahaya Bumi.',
}
