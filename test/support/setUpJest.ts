import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-audio', () => ({
  RecordingPresets: {},
  useAudioRecorder: () => ({}),
  getRecordingPermissionsAsync: async () => ({ status: 'granted' }),
}));
jest.mock('expo-camera', () => ({ Camera: { getCameraPermissionsAsync: async () => ({ status: 'granted' }) } }));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove: jest.fn() }) }));
// expo-router's testing library installs Reanimated's own mock, which lacks this hook.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
