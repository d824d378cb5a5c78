require('react-native-gesture-handler/jestSetup');
require('@shopify/react-native-skia/jestSetup');
require('react-native-reanimated').setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// The setup file mocks layout measurement, but also replaces FlashList with a missing export.
require('@shopify/flash-list/jestSetup');
jest.dontMock('@shopify/flash-list');

// Without layout a real sheet never finishes closing. The library's mock lacks only the portal.
jest.mock('@gorhom/bottom-sheet', () => {
  const { createElement } = require('react');
  const { Portal, PortalProvider } = require('@gorhom/portal');
  const libraryMock = require('@gorhom/bottom-sheet/mock');
  class BottomSheetModal extends libraryMock.BottomSheetModal {
    render() {
      return createElement(Portal, null, this.props.children);
    }
  }
  return { ...libraryMock, BottomSheetModal, BottomSheetModalProvider: PortalProvider };
});

// Uniwind compiles the theme in Metro, so under Jest every color token would be undefined.
jest.mock('uniwind', () => {
  const { useMemo } = require('react');
  const getColor = () => '#000000';
  return {
    ...jest.requireActual('uniwind'),
    useCSSVariable: names =>
      useMemo(() => (Array.isArray(names) ? names.map(getColor) : getColor()), [names]),
  };
});

// React captures a stack trace for each element, and Jest raises Node's limit to 100 frames.
Error.stackTraceLimit = 10;

// On a cold cache, the first test also waits for Babel to transform the lazily imported modules.
jest.setTimeout(120_000);

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2026-03-16T15:30:00-04:00') });
});
