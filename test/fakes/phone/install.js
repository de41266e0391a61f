import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { phone, resetPhone } from './state';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: jest.fn(),
  reloadAppAsync: jest.fn(),
}));
jest.mock('expo-image', () => require('./expoImage').expoImage);
jest.mock('expo-image-manipulator', () => require('./manipulator').manipulator);
jest.mock('expo-image-picker', () => require('./library').imagePicker);
jest.mock('expo-media-library', () => require('./library').mediaLibrary);
jest.mock('react-native-view-shot', () => require('./viewShot'));
jest.mock(
  '@react-native-async-storage/async-storage',
  () => require('./asyncStorage').asyncStorage,
);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-sharing', () => require('./sharing'));
jest.mock('expo-navigation-bar', () => ({ NavigationBar: { setStyle: jest.fn() } }));
jest.mock('expo-haptics', () => ({
  impactAsync: jest.fn(async () => {}),
  ImpactFeedbackStyle: { Medium: 'medium' },
}));

beforeEach(() => {
  resetPhone();
  jest.spyOn(Platform, 'Version', 'get').mockImplementation(() => phone.api);
  jest
    .spyOn(Paths, 'availableDiskSpace', 'get')
    .mockReturnValue(Platform.OS === 'ios' ? null : 1e10);
});
