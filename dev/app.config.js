module.exports = {
  name: 'Moonrim',
  slug: 'moonrim-dev',
  platforms: ['web'],
  web: { bundler: 'metro', output: 'single', favicon: '../assets/icons/icon.png' },
}
