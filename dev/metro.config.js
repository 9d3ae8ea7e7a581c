const path = require('node:path')

const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')

const repositoryRoot = path.dirname(__dirname)
const config = getDefaultConfig(__dirname)
config.watchFolders = [repositoryRoot]
config.resolver.nodeModulesPaths = [path.join(repositoryRoot, 'node_modules')]

module.exports = withNativeWind(config, {
  input: '../src/global.css',
  disableTypeScriptGeneration: true
})
