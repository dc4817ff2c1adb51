module.exports = {
  name: 'Moonrim',
  slug: 'moonrim-dev',
  platforms: ['web'],
  // An export resolves a relative favicon path against the working directory.
  web: { bundler: 'metro', output: 'single', favicon: `${__dirname}/../assets/icons/icon.png` },
}
