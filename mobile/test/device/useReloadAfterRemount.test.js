import './native';
import { renderHook } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { useReloadAfterRemount } from '../../src/device/system/useReloadAfterRemount';
import { setAppState } from '../support/playback';

beforeEach(() => {
  renderHook(useReloadAfterRemount).unmount();
  reloadAppAsync.mockClear();
});

test('a second mount reloads the app', () => {
  renderHook(useReloadAfterRemount);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('a second mount in the background reloads only in the foreground', async () => {
  await setAppState('background');
  renderHook(useReloadAfterRemount);
  expect(reloadAppAsync).not.toHaveBeenCalled();

  await setAppState('active');
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
