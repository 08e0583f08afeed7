const { AndroidConfig, withDangerousMod } = require('expo/config-plugins')
const { cp } = require('node:fs/promises')
const { join } = require('node:path')

const ICON_FILE_NAME = 'ic_notification.xml'

/** Android draws a status bar icon from its alpha channel, so the launcher icon would be a blob. */
async function copyIcon(config) {
  const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(
    config.modRequest.projectRoot,
  )
  await cp(join(__dirname, ICON_FILE_NAME), join(resourceDirectory, 'drawable', ICON_FILE_NAME))
  return config
}

module.exports = function withNotifications(config) {
  return AndroidConfig.Permissions.withPermissions(
    withDangerousMod(config, ['android', copyIcon]),
    ['android.permission.POST_NOTIFICATIONS'],
  )
}
