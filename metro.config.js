const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')

// NativeWind defaults to 14 points per rem; 16 makes `h-12` the 48-point minimum touch target.
module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './src/global.css',
  inlineRem: 16
})
