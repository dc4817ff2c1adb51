export default {
  title: 'Réglages',
  display: 'Affichage',
  language: 'Langue',
  deviceLanguage: 'Celle du téléphone',
  timeFormat: 'Format horaire',
  use24h: '24\u00a0h',
  use12h: '12\u00a0h',
  angleUnit: 'Hauteurs',
  angleUnits: { decimal: 'Degrés décimaux', minutes: 'Degrés et minutes' },
  elevationUnit: 'Altitude du lieu',
  elevationUnits: { m: 'Mètres', ft: 'Pieds' },
  elevationSymbols: { m: 'm', ft: 'ft' },
  calendar: 'Calendrier',
  hijriAdjust: 'Décalage hégirien',
  hijriToday: 'Aujourd’hui\u00a0: {{date}}',
  permissions: {
    title: 'Autorisations',
    location: 'Position',
    camera: 'Appareil photo',
    notifications: 'Notifications',
    photos: 'Photos',
    granted: 'Autorisé',
    denied: 'Refusé · Ouvrir les réglages',
    undetermined: 'Non demandé',
  },
  criterion: {
    title: 'Critère de visibilité',
    name: 'Yallop',
    introduction:
      'Moonrim classe chaque soirée selon le test que Bernard Yallop a établi à partir de 295 tentatives d’observation du croissant.',
    method: 'Le principe',
    bestTimeTitle: 'Quand regarder',
    bestTime:
      'Après le coucher du Soleil, le ciel s’assombrit, mais la Lune descend. L’heure idéale se situe aux quatre neuvièmes de l’intervalle entre leurs deux couchers.',
    heightTitle: 'Hauteur et largeur',
    height:
      'Plus la Lune est haute par rapport au Soleil, plus le fond du ciel est sombre. Plus le croissant est large, plus il brille. Le nombre q de Yallop combine les deux à l’heure idéale.',
    limitsTitle: 'Ses limites',
    limits:
      'Il suppose un ciel clair et un horizon plat. Les nuages, la brume, le relief et votre vue comptent aussi. Moonrim indique le résultat de la règle et n’annonce jamais le début d’un mois.',
    categories: 'Catégories',
  },
  about: {
    title: 'À propos de Moonrim',
    version: 'Version {{version}}',
    privacy: 'Confidentialité',
    privacyDataTitle: 'Vos données restent chez vous',
    privacyData:
      'Il n’y a ni compte ni serveur. Vos lieux, observations et captures restent sur ce téléphone tant que vous ne les partagez ou ne les sauvegardez pas. La sauvegarde d’un iPhone peut inclure vos captures.',
    privacyMapTitle: 'La carte en ligne',
    privacyMap:
      'En ligne, la carte de «\u00a0Changer de lieu\u00a0» vient de Google, qui voit la zone que vous consultez.',
    privacySensorsTitle: 'Seulement à votre demande',
    privacySensors:
      'La position est lue une fois, à votre demande. L’appareil photo et les capteurs de mouvement ne servent que dans Ciel. Moonrim peut ajouter des images à vos photos, mais pas les consulter.',
    credits: 'Crédits',
    sources: {
      yallop: {
        name: 'B. D. Yallop, HM Nautical Almanac Office',
        use: 'Le critère de visibilité (NAO Technical Note 69)',
      },
      ephemeris: {
        name: 'J. Meeus\u00a0; P. Bretagnon et G. Francou\u00a0; E. M. Standish',
        use: 'Les séries de la Lune, du Soleil et des planètes',
      },
      geonames: { name: 'GeoNames', use: 'Les villes, sous licence CC BY 4.0' },
      nasa: {
        name: 'NASA Lunar Reconnaissance Orbiter',
        use: 'La carte de la Lune',
      },
      naturalEarth: { name: 'Natural Earth', use: 'Le contour des terres' },
      magneticModel: {
        name: 'World Magnetic Model',
        use: 'Le nord géographique, par la NOAA et le British Geological Survey',
      },
    },
  },
}
