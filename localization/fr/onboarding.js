export default {
  tagline: 'Quand et où chercher le nouveau croissant.',
  offline: 'Fonctionne hors ligne. Sans compte.',
  useMyLocation: 'Utiliser ma position',
  pickOnMap: 'Choisir sur la carte',
  moonDescription: 'Un fin croissant de Lune, avec sa lumière cendrée.',
}
