// Shared by the Metro configurations of the app and of dev/.
module.exports = {
  input: `${__dirname}/global.css`,
  configPath: `${__dirname}/tailwind.config.js`,
  inlineRem: 16,
  disableTypeScriptGeneration: true,
}
