import './native';
import { addEventListener, configure } from '@react-native-community/netinfo';
import { BatteryState } from 'expo-battery';
import { Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { getCurrentPositionAsync, getLastKnownPositionAsync } from 'expo-location';
import { Platform } from 'react-native';
import { createDeviceServices } from '../../src/device';
import { createStandInServices } from '../standIns';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

const { BackupExclusion, ExpoBattery, ExpoSecureStore } = globalThis.expo.modules;
const buildServices = () => createDeviceServices('https://veranda.test');

function listMemberPaths(value, prefix = []) {
  return typeof value === 'object'
    ? Object.entries(value).flatMap(([key, member]) => listMemberPaths(member, [...prefix, key]))
    : [prefix];
}

test('the stand-ins implement every member of the device services', () => {
  const { httpAdapter, createSocket, ...services } = buildServices();
  const standIns = createStandInServices();
  listMemberPaths(services).forEach((memberPath) => expect(standIns).toHaveProperty(memberPath));
});

describe('serverUrl', () => {
  test('loses surrounding spaces and a trailing slash', () => {
    expect(createDeviceServices(' https://veranda.test/ ').serverUrl).toBe('https://veranda.test');
  });

  test.each([undefined, 'veranda.test'])('%s is refused with the name of the setting', (url) => {
    expect(() => createDeviceServices(url)).toThrow('EXPO_PUBLIC_API_URL');
  });
});

describe('network', () => {
  test('disables the reachability request to a third party', () => {
    buildServices();
    expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });

  test.each([
    [false, false],
    [null, true],
  ])('reports isConnected %s as %s', (isConnected, expected) => {
    const listener = jest.fn();
    buildServices().network.subscribe(listener);
    addEventListener.mock.lastCall[0]({ isConnected });
    expect(listener).toHaveBeenCalledWith(expected);
  });
});

describe('battery', () => {
  test.each([
    ['UNPLUGGED', false],
    ['CHARGING', true],
    ['FULL', true],
    ['NOT_CHARGING', true],
  ])('a change to %s is reported as isCharging %s', async (stateName, isCharging) => {
    ExpoBattery.getBatteryStateAsync.mockResolvedValue(BatteryState[stateName]);
    const state = new Promise((resolve) => buildServices().battery.subscribe(resolve));
    ExpoBattery.emit('Expo.batteryStateDidChange');
    expect(await state).toEqual({ level: 0.5, isCharging });
  });

  test('an unknown level is null', async () => {
    ExpoBattery.getBatteryLevelAsync.mockResolvedValueOnce(-1);
    expect(await buildServices().battery.getState()).toMatchObject({ level: null });
  });
});

describe('localization', () => {
  test('selects the first supported language', () => {
    getLocales.mockReturnValue([{ languageCode: 'de', regionCode: 'CH' }, { languageCode: 'fr' }]);
    expect(buildServices().localization.getLocaleInfo()).toMatchObject({
      language: 'fr',
      region: 'CH',
    });
  });

  test('falls back to English and no region for es-419', () => {
    getLocales.mockReturnValue([{ languageCode: 'es', regionCode: '419' }]);
    expect(buildServices().localization.getLocaleInfo()).toMatchObject({
      language: 'en',
      region: null,
    });
  });
});

test('location requests a position when no recent one is known', async () => {
  getLastKnownPositionAsync.mockResolvedValue(null);
  getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 45, longitude: -73, speed: 0 } });
  expect(await buildServices().location.getCoordinates()).toEqual({ latitude: 45, longitude: -73 });
});

test('secureStorage binds a secret to this device', async () => {
  await buildServices().secureStorage.setItem('sessionToken', 'secret');
  expect(ExpoSecureStore.setValueWithKeyAsync).toHaveBeenCalledWith('secret', 'sessionToken', {
    keychainAccessible: ExpoSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

if (Platform.OS === 'ios') {
  test('the document directory is excluded from backups', () => {
    buildServices();
    expect(BackupExclusion.excludeDirectory).toHaveBeenCalledWith(Paths.document.uri);
  });
}

test('billing refuses a purchase because no store is connected', async () => {
  const { billing } = buildServices();
  expect(billing.isAvailable).toBe(false);
  await expect(billing.purchasePlan('share')).rejects.toMatchObject({
    code: 'billing_unavailable',
  });
});
