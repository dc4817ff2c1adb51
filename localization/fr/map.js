export default {
  title: 'Carte de visibilité',
  evenings: 'Soirée',
  newMoon: 'Nouvelle lune le {{dateTime}}',
  share: 'Partager la carte',
  computing: 'Calcul de la carte',
  picture:
    'Carte mondiale de la visibilité du croissant le soir du {{date}}. Catégories présentes\u00a0: {{categories}}.',
  emptyPicture: 'Carte du monde pour le soir du {{date}}, sans aucune catégorie.',
  tapHint: 'Touchez la carte pour vérifier un lieu.',
  stripes: 'Hachures',
  backToPlace: 'Retour\u00a0: {{name}}',
  planEvening: 'Voir le {{date}}',
  bestTime: 'Heure idéale {{time}} · retard\u00a0{{lag}}',
  localDate: 'Ici, c’est la soirée du {{date}} (date locale).',
  beyondBands: 'Au-delà des zones, qui s’arrêtent à {{latitude}}.',
  legendHint:
    'Catégories de Yallop à l’heure idéale de chaque lieu, par ciel clair et horizon plat. Les zones vont de {{latitude}} sud à {{latitude}} nord.',
  image: {
    title: '{{crescentName}} · {{date}}',
    place: '{{name}} ({{utcOffset}})\u00a0: {{verdict}}',
    basis:
      'Nouvelle lune le {{dateTime}} ({{utcOffset}}) · Catégories de Yallop à l’heure idéale de chaque lieu',
  },
}
