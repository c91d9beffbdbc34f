import './native';
import { render } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { withReloadAfterRemount } from '../../src/device/system/withReloadAfterRemount';
import { setAppState } from '../support/playback';

function mountRoot(mountCount) {
  const Root = withReloadAfterRemount(() => null);
  for (let index = 1; index < mountCount; index += 1) render(<Root />).unmount();
  render(<Root />);
}

test('the first mount never reloads the app', async () => {
  mountRoot(1);
  await setAppState('background');
  await setAppState('active');
  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('a second mount reloads the app', () => {
  mountRoot(2);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('a second mount in the background reloads only in the foreground', async () => {
  await setAppState('background');
  mountRoot(2);
  expect(reloadAppAsync).not.toHaveBeenCalled();

  await setAppState('active');
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
