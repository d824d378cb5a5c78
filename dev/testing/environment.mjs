import SkiaEnvironment from '@shopify/react-native-skia/jestEnv.js';

export default class ScreenTestEnvironment extends SkiaEnvironment {
  customExportConditions = ['require', 'react-native'];
}
