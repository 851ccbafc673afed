const { getDefaultConfig } = require('expo/metro-config')
const { withNativewind } = require('nativewind/metro')

function createMetroConfig(projectRoot) {
  return withNativewind(getDefaultConfig(projectRoot), {
    // Screens import their styled primitives explicitly, so Jest and Metro resolve the same modules.
    globalClassNamePolyfill: false,
    disableTypeScriptGeneration: true,
  })
}

module.exports = { createMetroConfig }
