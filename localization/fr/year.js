export default {
  title: 'L’année à venir',
  introduction:
    '{{place}}\u00a0: le premier soir où chaque nouveau croissant est visible. Touchez-en un pour voir sa prévision.',
  newMoon: 'Nouvelle lune le {{dateTime}}',
  noCrescent: 'Ici, aucun soir de croissant n’atteint A, B ou C',
  easierEvening: 'Plus facile le {{date}}',
  endOfRange: 'Moonrim calcule jusqu’à la fin de 2100.',
}
