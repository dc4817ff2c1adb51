export default {
  title: 'Foto',
  description: 'Foto langit dengan Bulan pada tinggi {{altitude}}, azimut {{azimuth}}',
  missing: 'Gambar ini sudah tidak ada di ponsel',
  missingHint: 'Mungkin hilang saat ponsel dipulihkan atau dibersihkan.',
  saveToPhotos: 'Simpan ke galeri',
  savedToPhotos: 'Tersimpan di galeri',
  photosDenied:
    'Moonrim tidak diizinkan menyimpan ke galeri. Izinkan di Pengaturan, atau gunakan Bagikan.',
  photosFailed: 'Gambar tidak dapat disimpan ke galeri. Pastikan ada ruang kosong di ponsel.',
  cameraFailed: 'Kamera gagal mengambil gambar. Coba lagi.',
  writeFailed: 'Foto tidak dapat disimpan. Pastikan ada ruang kosong di ponsel.',
  caption: {
    previewTitle: '{{place}} · Pratinjau',
    category: 'Kategori {{category}}: {{verdict}}',
    previewNote: 'Diambil {{dateTime}}',
    magneticDial: 'Kompas menunjukkan arah magnetik',
  },
}
