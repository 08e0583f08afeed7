const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins')

/** The app is in English only. Android would mirror it on a phone set to a right-to-left language. */
module.exports = function withLeftToRightLayout(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults)
    application.$['android:supportsRtl'] = 'false'
    return manifestConfig
  })
}
