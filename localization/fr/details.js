export default {
  title: 'Détails de la soirée',
  subtitle: '{{date}} · {{hijriDate}} · {{utcOffset}}',
  namedValue: '{{name}} {{value}}',
  horizon: 'Horizon',
  events: {
    sunset: 'Coucher du Soleil',
    bestTime: 'Heure idéale',
    moonset: 'Coucher de Lune',
    sunrise: 'Lever du Soleil',
  },
  atEvent: {
    sunset: 'Au coucher du Soleil, {{time}}',
    bestTime: 'À l’heure idéale, {{time}}',
    evening: 'À {{time}}',
  },
  bodies: { sun: 'Soleil', moon: 'Lune' },
  frames: {
    geocentric: 'géocentrique',
    topocentric: 'topocentrique',
    explanation:
      'Géocentrique\u00a0: vu du centre de la Terre. Topocentrique\u00a0: vu de là où vous êtes. Ces valeurs ne tiennent pas compte de la réfraction.',
  },
  scale: {
    value: 'q = {{q}}',
    above: 'Le q de Yallop dépasse de {{margin}} la catégorie {{category}}.',
    short: 'Il manque {{margin}} au q de Yallop pour la catégorie {{category}}.',
    picture: 'Échelle de Yallop, de F à A. Ce soir-là, q vaut {{q}}, en catégorie {{category}}.',
  },
  noCriteria:
    'Le q de Yallop et les autres critères ne sont donnés que les soirs de nouveau croissant.',
  steps: {
    title: 'Où regarder',
    hint: 'Gauche et droite s’entendent depuis le point où le Soleil s’est couché, à {{azimuth}} ({{compassPoint}}). Un poing à bout de bras couvre environ 10°.',
    picture: 'Trajectoire de la Lune au-dessus de l’horizon, de {{startTime}} à {{endTime}}.',
    sunsetPoint: 'Couchant',
    time: 'Heure',
    direction: 'Direction',
    bearing: 'azimut {{azimuth}}',
    left: '{{offset}} gauche',
    right: '{{offset}} droite',
    above: 'Dans l’axe',
  },
  criteria: {
    title: 'Autres critères',
    hint: 'Moonrim indique le résultat de chaque règle. Il n’annonce pas le début du mois\u00a0: cela revient à votre comité ou à votre autorité.',
    rules: {
      odeh: {
        name: 'Odeh',
        basis: '2006. L’indice V, d’après l’ARCV et la largeur topocentriques à l’heure idéale.',
      },
      mabims: {
        name: 'MABIMS',
        basis: '2021. Au coucher du Soleil\u00a0: hauteur topocentrique, élongation géocentrique.',
      },
      istanbul: {
        name: 'Istanbul',
        basis:
          '2016. Mesuré comme MABIMS, mais il suffit qu’il soit rempli quelque part sur Terre.',
      },
      umm_al_qura: {
        name: 'Oumm al-Qoura',
        basis:
          'Une règle de calendrier au coucher du Soleil à La Mecque, pas un test de visibilité.',
      },
    },
    results: {
      local: {
        met: 'Rempli',
        not_met: 'Non rempli',
        naked_eye: 'À l’œil nu',
        optics_perhaps_eye: 'Instrument, voire œil nu',
        optics_only: 'Instrument requis',
        not_visible: 'Invisible',
      },
      global: { met: 'Rempli ici', not_met: 'Non rempli ici' },
      makkah: { met: 'Rempli à La Mecque', not_met: 'Non rempli à La Mecque' },
    },
    margins: {
      v: {
        short: 'Il manque {{margin}} à V pour «\u00a0{{target}}\u00a0»',
        over: 'V dépasse le seuil de {{margin}}',
        justShort: 'V manque de peu «\u00a0{{target}}\u00a0»',
        justOver: 'V dépasse tout juste le seuil',
      },
      altitudeDeg: {
        short: 'Hauteur\u00a0: il manque {{margin}}',
        over: 'Hauteur\u00a0: {{margin}} de marge',
        justShort: 'Hauteur juste sous le seuil',
        justOver: 'Hauteur tout juste suffisante',
      },
      elongationDeg: {
        short: 'Élongation\u00a0: il manque {{margin}}',
        over: 'Élongation\u00a0: {{margin}} de marge',
        justShort: 'Élongation juste sous le seuil',
        justOver: 'Élongation tout juste suffisante',
      },
      ageHours: {
        short: 'Nouvelle lune {{margin}} après le coucher du Soleil',
        over: 'Nouvelle lune {{margin}} avant le coucher du Soleil',
        justShort: 'Nouvelle lune juste après le coucher du Soleil',
        justOver: 'Nouvelle lune juste avant le coucher du Soleil',
      },
      lagMin: {
        short: 'La Lune se couche {{margin}} avant le Soleil',
        over: 'La Lune se couche {{margin}} après le Soleil',
        justShort: 'La Lune se couche juste avant le Soleil',
        justOver: 'La Lune se couche juste après le Soleil',
      },
    },
    limit: '{{value}}, seuil {{limit}}',
  },
  positions: {
    title: 'Soleil et Lune',
    hint: 'Topocentrique\u00a0: vu de là où vous êtes, réfraction comprise. La hauteur est celle du centre au-dessus de l’horizon. L’azimut se compte depuis le nord géographique.',
    picture: 'Hauteurs du Soleil et de la Lune, de {{startTime}} à {{endTime}}.',
    altitude: 'Hauteur',
    azimuth: 'Azimut',
  },
  figures: {
    title: 'Valeurs · {{instant}}',
    picture:
      'La Lune est à {{arcl}} du Soleil\u00a0: {{arcv}} en hauteur et {{daz}} en azimut, en valeurs géocentriques.',
    symbols: { arcl: 'ARCL', arcv: 'ARCV', daz: 'DAZ' },
    arcl: { name: 'Élongation (ARCL)', explanation: 'L’angle entre la Lune et le Soleil.' },
    arcv: {
      name: 'Arc de vision (ARCV)',
      explanation: 'De combien la Lune est plus haute que le Soleil.',
    },
    daz: {
      name: 'Écart d’azimut (DAZ)',
      explanation: 'De combien la Lune est à gauche du Soleil. Négatif\u00a0: à droite.',
    },
    width: {
      name: 'Largeur (W)',
      explanation:
        'La plus grande épaisseur du croissant, en minutes d’arc. La Lune entière mesure environ 30′.',
    },
    q: {
      name: 'q de Yallop',
      explanation:
        'De combien la Lune dépasse la hauteur qu’exige un croissant de cette largeur, en dizaines de degrés. Il repose sur l’ARCV géocentrique et la largeur topocentrique.',
    },
  },
}
