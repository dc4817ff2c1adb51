export default {
  title: 'Where it can be seen',
  evenings: 'Evening',
  newMoon: 'New moon {{dateTime}}',
  share: 'Share the map',
  computing: 'Working out the map',
  picture:
    'World map of the crescent’s visibility on the evening of {{date}}. It has the categories {{categories}}.',
  emptyPicture: 'World map for the evening of {{date}}, with no category shown.',
  tapHint: 'Tap the map to check any place.',
  stripes: 'Stripes',
  backToPlace: 'Back to {{name}}',
  planEvening: 'Plan {{date}}',
  bestTime: 'Best time {{time}} · lag {{lag}}',
  localDate: 'Here this is the evening of {{date}}.',
  beyondBands: 'Beyond the bands, which end at {{latitude}}.',
  legendHint:
    'Yallop’s categories at each place’s own best time, with a clear sky and a level horizon. The bands run from {{latitude}} south to {{latitude}} north.',
  image: {
    title: '{{crescentName}} · {{date}}',
    place: '{{name}} ({{utcOffset}}): {{verdict}}',
    basis: 'New moon {{dateTime}} ({{utcOffset}}) · Yallop’s categories at each place’s best time',
  },
}
