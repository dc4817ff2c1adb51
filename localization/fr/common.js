export default {
  appName: 'Moonrim',
  back: 'Retour',
  cancel: 'Annuler',
  close: 'Fermer',
  delete: 'Supprimer',
  done: 'OK',
  save: 'Enregistrer',
  share: 'Partager',
  today: 'Aujourd’hui',
  retry: 'Réessayer',
  openSettings: 'Ouvrir les réglages',
  increase: 'Augmenter\u00a0: {{name}}',
  decrease: 'Diminuer\u00a0: {{name}}',
  characterCount: '{{length}} / {{limit}}',
  shareFailed: 'Le partage a échoué. Vérifiez l’espace libre du téléphone, puis réessayez.',
  hijriEstimate:
    'Les dates hégiriennes sont estimées. Le début du mois dépend de l’observation locale.',
  tabs: { Plan: 'Prévision', Sky: 'Ciel', Moon: 'Lune', Log: 'Carnet' },
  unsavedChanges: {
    title: 'Abandonner les modifications\u00a0?',
    message: 'Votre saisie n’a pas été enregistrée.',
    discard: 'Abandonner',
    keepEditing: 'Continuer',
  },
  storage: {
    writeFailed:
      'Votre modification n’a pas pu être enregistrée sur le téléphone. Elle est gardée pour l’instant et sera enregistrée avec la suivante.',
    loadFailedTitle: 'Impossible d’ouvrir vos données',
    loadFailed: 'Rien n’a été modifié ni effacé. Réessayez ou redémarrez le téléphone.',
    newerFormat:
      'Elles viennent d’une version plus récente de Moonrim. Mettez l’app à jour\u00a0: rien n’a été modifié ni effacé.',
    unreadable_one: '{{count}} élément enregistré est illisible. Il n’a pas été effacé.',
    unreadable_many: '{{count}} d’éléments enregistrés sont illisibles. Ils n’ont pas été effacés.',
    unreadable_other: '{{count}} éléments enregistrés sont illisibles. Ils n’ont pas été effacés.',
  },
  crash: {
    title: 'Une erreur est survenue',
    message: 'Vos lieux et vos observations sont intacts.',
  },
}
