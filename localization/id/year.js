export default {
  title: 'Setahun ke depan',
  introduction:
    'Petang pertama tiap hilal dapat terlihat dari {{place}}. Ketuk salah satu untuk merencanakannya.',
  newMoon: 'Ijtimak {{dateTime}}',
  noCrescent: 'Tidak ada hilal di sini yang mencapai A–C',
  easierEvening: 'Lebih mudah pada {{date}}',
  endOfRange: 'Moonrim menghitung sampai akhir 2100.',
}
