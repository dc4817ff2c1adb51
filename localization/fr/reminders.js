export default {
  title: 'Rappels',
  new: 'Nouveau rappel',
  edit: 'Modifier le rappel',
  fireTime: 'Rappel à',
  noSunset: 'Pas de coucher du Soleil',
  date: 'Date',
  offset: 'Avant le coucher',
  offsetName: 'délai avant le coucher du Soleil',
  note: 'Note (facultative)',
  notePlaceholder: 'Prendre les jumelles',
  duplicate: 'Vous avez déjà un rappel pour ce soir-là, à {{time}}.',
  saved: 'Rappel prévu le {{dateTime}}',
  savedWithoutPermission:
    'Le rappel est enregistré, mais vous ne le recevrez qu’après avoir autorisé les notifications de Moonrim.',
  scheduleFailed:
    'Le téléphone n’a pas pu programmer un rappel, qui risque de ne pas arriver. Moonrim réessaie à chaque ouverture.',
  errors: {
    timePassed: 'Heure dépassée',
    timePassedHint:
      'Choisissez une date ultérieure ou un délai plus court avant le coucher du Soleil.',
    noSunset: 'Il n’y a pas de coucher du Soleil ici à cette date. Choisissez-en une autre.',
    offsetOutOfRange: 'Choisissez un délai de {{maxOffset}} au plus avant le coucher du Soleil.',
    noteTooLong: 'Limitez la note à {{limit}} caractères.',
  },
  deletion: {
    action: 'Supprimer le rappel',
    title: 'Supprimer ce rappel\u00a0?',
    done: 'Rappel supprimé',
  },
  permission: {
    message:
      'Les notifications de Moonrim sont désactivées. Autorisez-les pour recevoir vos rappels.',
    allow: 'Autoriser les notifications',
  },
  exactAlarms: {
    action: 'Autoriser les rappels à l’heure',
    explanation:
      'Android peut retarder un rappel d’une heure si «\u00a0Alarmes et rappels\u00a0» n’est pas activé pour Moonrim.',
  },
  monthly: {
    label: 'À chaque nouveau croissant',
    hint: '{{offset}} avant le coucher du Soleil · {{place}}',
  },
  list: {
    add: 'Ajouter un rappel',
    past: 'Passé',
    missingPlace:
      'Son lieu est illisible. Enregistrez-le à nouveau pour utiliser votre lieu actif.',
    clear: 'Effacer les rappels passés',
    clearTitle_one: 'Supprimer {{count}} rappel passé\u00a0?',
    clearTitle_many: 'Supprimer {{count}} de rappels passés\u00a0?',
    clearTitle_other: 'Supprimer {{count}} rappels passés\u00a0?',
  },
  notification: {
    title: 'La Lune ce soir · {{place}}',
    crescentTitle: '{{crescentName}} ce soir · {{place}}',
    verdict: '{{headline}} (catégorie {{category}})',
    bestTime: 'Heure idéale {{time}} · {{direction}}',
    sunset: 'Coucher du Soleil à {{time}}',
  },
}
