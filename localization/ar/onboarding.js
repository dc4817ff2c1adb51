export default {
  tagline: 'اعرف متى وأين تتحرّى الهلال.',
  offline: 'يعمل بلا إنترنت، وبلا حساب.',
  useMyLocation: 'استخدام موقعي',
  pickOnMap: 'الاختيار من الخريطة',
  moonDescription: 'هلال رفيع، ينير ضوءُ الأرض جانبه المظلم.',
}
