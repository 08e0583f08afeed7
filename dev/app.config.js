const { name, slug, scheme, version, userInterfaceStyle, experiments } = require('../app.json').expo

module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  experiments,
  platforms: ['ios', 'android', 'web'],
}
