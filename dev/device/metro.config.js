const { getDefaultConfig } = require('expo/metro-config');
const { withUniwindConfig } = require('uniwind/metro');

module.exports = withUniwindConfig(getDefaultConfig(__dirname), {
  cssEntryFile: '../../apps/mobile/global.css',
  dtsFile: '../../apps/mobile/uniwind.generated.d.ts',
});
