const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins')

/** Tints Android's own date picker, dialogs and text cursor with the config's `primaryColor`. */
module.exports = function withAndroidAccent(config) {
  return withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorPrimary',
    })
    return modConfig
  })
}
