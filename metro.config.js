// A release build blocks cleartext traffic, so any other address would leave the app offline.
if (!process.env.EXPO_PUBLIC_SERVER_URL?.startsWith('https://')) {
  throw new Error(
    'A release bundle needs an https:// address in EXPO_PUBLIC_SERVER_URL. For development, run `npm run dev`.',
  )
}

module.exports = require('./metro.base')(__dirname)
