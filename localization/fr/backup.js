export default {
  title: 'Sauvegarde',
  backUp: 'Sauvegarder',
  backUpHint: 'Observations, captures et lieux en un fichier',
  restore: 'Restaurer une sauvegarde',
  restoreHint: 'S’ajoute aux données de ce téléphone',
  limits:
    'Sans sauvegarde, vos données ne sont que sur ce téléphone. Une sauvegarde contient jusqu’à {{maxRecords}} éléments et {{maxGigabytes}}\u00a0Go.',
  items: {
    logs: 'Observations',
    captures: 'Captures',
    places: 'Lieux',
    reminders: 'Rappels',
    images: 'Images perdues',
    settings: 'Réglages',
    tuning: 'Ajustement du ciel',
  },

  writing: 'Préparation de la sauvegarde',
  readyTitle: 'Votre sauvegarde est prête',
  readyMessage:
    'Conservez-la ailleurs que sur ce téléphone. Quiconque a ce fichier peut lire vos lieux et vos notes.',
  share: 'Enregistrer ou partager',
  unreadable_one: '{{count}} élément est illisible et ne figure pas dans la sauvegarde.',
  unreadable_many: '{{count}} d’éléments sont illisibles et ne figurent pas dans la sauvegarde.',
  unreadable_other: '{{count}} éléments sont illisibles et ne figurent pas dans la sauvegarde.',
  backUpFailedTitle: 'Aucune sauvegarde créée',
  backUpErrors: {
    tooLarge:
      'Vos captures dépassent les {{maxGigabytes}}\u00a0Go d’une sauvegarde. Enregistrez-en dans Photos, supprimez-les ici, puis réessayez.',
    entryTooLarge:
      'Une capture dépasse les {{maxEntryMegabytes}}\u00a0Mo permis dans une sauvegarde. Enregistrez-la dans Photos, supprimez-la ici, puis réessayez.',
    tooManyRecords:
      'Vous dépassez les {{maxRecords}} éléments d’une sauvegarde. Exportez vos observations, supprimez les plus anciennes, puis réessayez.',
    writeFailed:
      'Impossible d’écrire le fichier. Libérez de l’espace sur le téléphone, puis réessayez.',
    unknown: 'Impossible de lire vos captures. Redémarrez le téléphone, puis réessayez.',
  },

  chooseMessage:
    'Choisissez un fichier zip créé par Moonrim. Vous verrez ce qu’il ajoute avant toute modification.',
  chooseFile: 'Choisir un fichier',
  checking: 'Vérification de la sauvegarde',
  previewTitle: 'Restaurer cette sauvegarde\u00a0?',
  previewMessage:
    'Créée le {{date}}. Si un élément existe déjà sur ce téléphone, sa version la plus récente est conservée.',
  added_one: '{{value}}\u00a0ajout',
  added_many: '{{value}}\u00a0d’ajouts',
  added_other: '{{value}}\u00a0ajouts',
  updated_one: '{{value}}\u00a0mise à jour',
  updated_many: '{{value}}\u00a0de mises à jour',
  updated_other: '{{value}}\u00a0mises à jour',
  recovered_one: '{{value}}\u00a0récupérée',
  recovered_many: '{{value}}\u00a0récupérées',
  recovered_other: '{{value}}\u00a0récupérées',
  replaced: 'Selon la sauvegarde',
  missingImages_one: '{{count}} capture n’a pas d’image dans cette sauvegarde.',
  missingImages_many: '{{count}} de captures n’ont pas d’image dans cette sauvegarde.',
  missingImages_other: '{{count}} captures n’ont pas d’image dans cette sauvegarde.',
  confirm: 'Restaurer',
  upToDateTitle: 'Rien à restaurer',
  upToDateMessage: 'Ce téléphone a déjà tout le contenu de la sauvegarde du {{date}}.',
  restoring: 'Restauration en cours',
  restored: 'Sauvegarde restaurée',
  restoreFailedTitle: 'Rien n’a été restauré',
  restoreIncompleteTitle: 'Restauration inachevée',
  restoreErrors: {
    foreign:
      'Ce fichier n’est pas une sauvegarde Moonrim. Cherchez un fichier dont le nom commence par «\u00a0moonrim-backup\u00a0».',
    truncated:
      'Ce fichier est incomplet\u00a0: il en manque la fin. Téléchargez-le ou copiez-le à nouveau, puis choisissez la nouvelle copie.',
    damaged:
      'Une partie de cette sauvegarde est endommagée ou manquante. Essayez une autre copie ou une sauvegarde plus ancienne.',
    unsupported:
      'Ce fichier a un mot de passe, ou une compression que Moonrim ne sait pas ouvrir. Choisissez la sauvegarde d’origine, ou compressez-la à nouveau sans mot de passe.',
    newerFormat:
      'Cette sauvegarde vient d’une version plus récente de Moonrim. Mettez l’app à jour, puis réessayez.',
    tooLarge:
      'Décompressée, cette sauvegarde dépasse {{maxGigabytes}}\u00a0Go, le maximum que Moonrim restaure.',
    entryTooLarge:
      'Un fichier de cette sauvegarde dépasse {{maxEntryMegabytes}}\u00a0Mo, le maximum que Moonrim restaure.',
    tooManyRecords:
      'Cette sauvegarde dépasse {{maxRecords}} éléments, le maximum que Moonrim restaure.',
    writeFailed:
      'Impossible d’enregistrer la sauvegarde sur le téléphone. Libérez de l’espace, puis réessayez.',
    saveIncomplete:
      'Tout n’a pas pu être enregistré sur le téléphone. Gardez le fichier de sauvegarde, libérez de l’espace, puis restaurez-le à nouveau.',
    unknown:
      'Impossible d’ouvrir le fichier. Téléchargez-le sur le téléphone, vérifiez l’espace libre, puis réessayez.',
  },
}
