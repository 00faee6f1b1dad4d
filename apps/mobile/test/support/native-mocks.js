require('react-native-gesture-handler/jestSetup');

Object.assign(globalThis, globalThis.nodeGlobals);

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@rnmapbox/maps', () => ({
  __esModule: true,
  default: {
    setAccessToken: jest.fn(async () => null),
    setTelemetryEnabled: jest.fn(),
    StyleURL: {},
  },
  MapView: jest.fn(() => null),
  Camera: 'Camera',
  LineLayer: 'LineLayer',
  MarkerView: 'MarkerView',
  ShapeSource: 'ShapeSource',
}));

// FlashList renders only the items that fit its measured size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));

jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  require('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

jest.mock('expo-crypto', () => {
  const { randomFillSync, randomUUID } = require('node:crypto');
  return {
    randomUUID,
    getRandomValues: randomFillSync,
  };
});

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

jest.mock('expo-localization', () => {
  const getLocales = jest.fn(() => [{ languageTag: 'en-US' }]);
  return { getLocales, useLocales: getLocales };
});

// require.context exists only in Metro. This equivalent loads a route when it is first shown.
jest.mock('../../src/routes', () => {
  const { requireContext } = require('expo-router/internal/testing');
  return { routeContext: requireContext(require('node:path').resolve(__dirname, '../../app')) };
});

jest.mock('expo-splash-screen', () => ({
  preventAutoHideAsync: async () => true,
  hide: jest.fn(),
}));

// createURL needs the scheme from a native build's manifest.
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `foyer://${path}`,
  addEventListener: (type, listener) =>
    require('react-native').DeviceEventEmitter.addListener(type, listener),
  getLinkingURL: jest.fn(() => null),
}));

// The Android picker throws on import without its native modules.
jest.mock('@react-native-community/datetimepicker', () =>
  require('react-native').Platform.OS === 'android'
    ? { DateTimePickerAndroid: { open: jest.fn() } }
    : jest.requireActual('@react-native-community/datetimepicker'),
);

// An icon whose font is not loaded yet sets state asynchronously, outside act().
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));
