import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import { createNativeServices } from '../nativeServices';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-clipboard', () => ({ getStringAsync: () => Promise.resolve('Maya Okafor') }));
jest.mock('expo-crypto', () => ({ randomUUID: () => '7b1e6c0a-52d3-4f7e-9a41-0c8d2e5f6a19' }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('react-native-ble-plx', () => ({}));
jest.mock('react-native-mmkv', () => ({}));

const API_URL = 'https://api.airmark.test';

it('names the missing setting when there is no API URL', () => {
  expect(() => createNativeServices('')).toThrow('EXPO_PUBLIC_API_URL is not set');
});

it('reads the system clipboard', async () => {
  expect(await createNativeServices(API_URL).clipboard.readText()).toBe('Maya Okafor');
});

it('opens the system settings of the app', async () => {
  await createNativeServices(API_URL).systemSettings.openAppSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});

it('reads the system clock', () => {
  const { clock } = createNativeServices(API_URL);

  jest.setSystemTime(1_800_000_000_000);

  expect(clock.now()).toBe(1_800_000_000_000);
});

it('takes ids from the system generator', () => {
  expect(createNativeServices(API_URL).generateId()).toBe('7b1e6c0a-52d3-4f7e-9a41-0c8d2e5f6a19');
});

it('uses the date picker of the platform', () => {
  const expectedName = Platform.select({ ios: 'IosDatePicker', android: 'AndroidDatePicker' });

  expect(createNativeServices(API_URL).DatePicker.name).toBe(expectedName);
});
