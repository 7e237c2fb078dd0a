const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// expo-sqlite runs as WebAssembly on web.
config.resolver.assetExts.push('wasm');

// NativeWind's rem is 14 on phones and 16 on web unless it is pinned.
module.exports = withNativeWind(config, { input: './src/theme/global.css', inlineRem: 16 });
