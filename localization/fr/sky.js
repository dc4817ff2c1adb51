export default {
  moon: 'Lune',
  sun: 'Soleil',
  now: 'Direct',
  logThis: 'Noter',
  capture: 'Capturer',
  sunWarning: 'Le Soleil est levé. Jamais de jumelles ni de télescope vers lui.',
  cameraFailed: 'L’appareil photo n’a pas démarré. Fermez toute autre app qui l’utilise.',
  description: {
    moon: 'Vue du ciel. La Lune est à {{altitude}} de hauteur, azimut {{azimuth}}.',
    planet: '{{planet}} est à {{separation}} de la Lune.',
  },
  feedback: {
    waiting: 'Recherche de la direction…',
    aligned: 'Dans l’axe',
    close: 'Presque',
    onTarget: 'Lune dans le cercle',
    onPreviewTarget: 'La Lune à {{time}}',
    belowHorizon: 'Lune sous l’horizon',
    commands: {
      left: 'À gauche',
      right: 'À droite',
      up: 'Plus haut',
      down: 'Plus bas',
    },
    steps: {
      left: '{{angle}} gauche',
      right: '{{angle}} droite',
      up: '{{angle}} haut',
      down: '{{angle}} bas',
    },
  },
  time: {
    slider: 'Heure affichée',
    live: 'En direct',
    preview: 'Aperçu',
    previewOfEvent: 'Aperçu · {{event}}',
    event: '{{event}} {{time}}',
    moonPosition: 'Lune\u00a0: hauteur {{altitude}}, azimut {{azimuth}}',
  },
  compass: {
    title: 'Capteurs indisponibles',
    hint: 'Utilisez une boussole.',
    moon: 'Lune {{bearing}}',
    magneticBearing: 'Boussole',
    trueBearing: 'Azimut vrai',
    altitude: 'Hauteur',
    description:
      'Cadran de boussole. La Lune est à {{bearing}} sur une boussole magnétique, à {{altitude}} de hauteur.',
  },
  tuning: {
    title: 'Ajustement',
    save: 'Enregistrer',
    reset: 'Réinitialiser',
    azOffsetDeg: 'Décalage en azimut',
    pitchOffsetDeg: 'Décalage en hauteur',
    fovDeg: 'Champ de vision',
    camera: 'Appareil photo',
    cameraDenied: 'Moonrim n’a pas accès à l’appareil photo.',
  },
  calibration: {
    title: 'Étalonner',
    instructions:
      'Centrez le réticule sur le vrai Soleil ou la vraie Lune dans l’image, puis validez.',
    sunWarning: 'Regardez seulement l’écran, jamais le Soleil.',
    targets: { sun: 'Sur le Soleil', moon: 'Sur la Lune' },
    needsCamera: 'L’étalonnage nécessite l’appareil photo.',
    noTarget:
      'Pour étalonner, le Soleil ou la Lune doit être au-dessus de l’horizon, loin du zénith. Réessayez plus tard.',
    done: 'Étalonné. Enregistrez l’ajustement pour le conserver.',
    outOfRange: {
      azOffsetDeg:
        'Non étalonné\u00a0: la boussole dévie de {{error}}, pour une limite de {{limit}}. Vérifiez votre lieu, éloignez-vous du métal et des aimants, puis réessayez.',
      pitchOffsetDeg:
        'Non étalonné\u00a0: l’inclinaison dévie de {{error}}, pour une limite de {{limit}}. Vérifiez votre lieu et l’heure du téléphone, puis réessayez.',
    },
  },
}
