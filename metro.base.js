const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')

/** Builds the Metro configuration shared by the release root and the dev root. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot)
  config.watchFolders = [__dirname]
  // Metro's default leaves one of two cores idle.
  config.maxWorkers = Math.max(config.maxWorkers, 2)
  // Inline requires defer each screen and catalog table until its first use.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  })
  return withNativeWind(config, {
    input: `${__dirname}/global.css`,
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  })
}
