import './native';
import { AppState, Platform } from 'react-native';
import { createBacklight, DIM_LEVEL } from '../../src/device/system/backlight';
import { createStorageStandIn } from '../standIns';

const USER_LEVEL = 0.7;
const { display } = globalThis.expo.modules.ExpoBrightness;
const getVisibleLevel = () => display.windowLevel ?? display.systemLevel;

beforeEach(() => Object.assign(display, { systemLevel: USER_LEVEL, windowLevel: null }));

async function launchBacklight(storage = createStorageStandIn()) {
  const backlight = createBacklight(storage);
  await jest.advanceTimersByTimeAsync(0);
  return { ...backlight, storage };
}

function setAppState(appState) {
  AppState.currentState = appState;
  return AppState.addEventListener.mock.lastCall[1](appState);
}

test('the backlight dims and returns to the user’s level', async () => {
  const { setDimmed } = await launchBacklight();

  await setDimmed(true);
  expect(getVisibleLevel()).toBe(DIM_LEVEL);

  await setDimmed(false);
  expect(display).toEqual({ systemLevel: USER_LEVEL, windowLevel: null });
});

test('changes in quick succession never store the dim level as the user’s', async () => {
  const { setDimmed } = await launchBacklight();
  await setDimmed(true);

  await Promise.all([false, true].map(setDimmed));
  await setDimmed(false);

  expect(getVisibleLevel()).toBe(USER_LEVEL);
});

test('leaving the app restores the level, and returning dims again', async () => {
  const { setDimmed } = await launchBacklight();
  await setDimmed(true);

  await setAppState(Platform.OS === 'ios' ? 'inactive' : 'background');
  expect(getVisibleLevel()).toBe(USER_LEVEL);

  await setAppState('active');
  expect(getVisibleLevel()).toBe(DIM_LEVEL);
});

test('quiet hours that end in the background leave the user’s level on the return', async () => {
  const { setDimmed } = await launchBacklight();
  await setDimmed(true);
  await setAppState('background');
  await setDimmed(false);

  await setAppState('active');

  expect(getVisibleLevel()).toBe(USER_LEVEL);
});

test('the launch after a crash or a reload restores the level', async () => {
  const { setDimmed, storage } = await launchBacklight();
  await setDimmed(true);

  await launchBacklight(storage);

  expect(getVisibleLevel()).toBe(USER_LEVEL);
});

test('a level that someone raised after a crash is kept', async () => {
  const { setDimmed, storage } = await launchBacklight();
  await setDimmed(true);
  display.systemLevel = 0.9;

  await launchBacklight(storage);

  expect(getVisibleLevel()).toBe(0.9);
});

if (Platform.OS === 'ios') {
  test('the backlight stays bright when its level cannot be stored', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { setDimmed, storage } = await launchBacklight();
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Storage is full'));

    await setDimmed(true);

    expect(getVisibleLevel()).toBe(USER_LEVEL);
  });
}
