export default {
  title: 'Capture',
  description: 'Capture du ciel, Lune à {{altitude}} de hauteur, azimut {{azimuth}}',
  missing: 'Cette image n’est plus sur le téléphone',
  missingHint: 'Elle a pu disparaître lors d’une restauration ou d’un nettoyage du téléphone.',
  saveToPhotos: 'Ajouter à Photos',
  savedToPhotos: 'Ajoutée à Photos',
  photosDenied:
    'Moonrim n’a pas accès à vos photos. Autorisez-le dans les réglages, ou utilisez Partager.',
  photosFailed: 'Impossible d’ajouter l’image à Photos. Vérifiez l’espace libre du téléphone.',
  cameraFailed: 'La photo n’a pas pu être prise. Réessayez.',
  writeFailed: 'Impossible d’enregistrer la capture. Vérifiez l’espace libre du téléphone.',
  caption: {
    previewTitle: '{{place}} · Aperçu',
    category: 'Catégorie {{category}}\u00a0: {{verdict}}',
    previewNote: 'Prise le {{dateTime}}',
    magneticDial: 'Le cadran indique les azimuts magnétiques',
  },
}
