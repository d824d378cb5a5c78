const { getDefaultConfig } = require('expo/metro-config');
const { withUniwindConfig } = require('uniwind/metro');

const config = getDefaultConfig(__dirname);
config.resolver.resolveRequest = require('../../apps/mobile/metro.resolver');

module.exports = withUniwindConfig(config, {
  cssEntryFile: '../../apps/mobile/global.css',
  dtsFile: '../../apps/mobile/uniwind.generated.d.ts',
});
