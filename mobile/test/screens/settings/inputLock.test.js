import { screen } from '@testing-library/react-native';
import { advanceTime } from '../../support/dataRuntime';
import { advanceSeconds, renderPlayer, renderWithStory, setActivity } from '../../support/playback';
import { renderApp } from '../../support/renderApp';

function queryInputLock() {
  return screen.queryByTestId('input-lock');
}

test('the senior’s touches are ignored for 600 ms after a screen opens', async () => {
  await renderPlayer({ render: renderApp });

  await advanceTime(599);
  expect(queryInputLock()).toBeOnTheScreen();
  await advanceTime(1);
  expect(queryInputLock()).toBeNull();
});

test.each(['call', 'reminder', 'prompt'])(
  'the senior’s touches are ignored after a %s closes',
  async (name) => {
    await renderWithStory({ render: renderApp });
    await setActivity(name);
    await advanceSeconds(1);

    await setActivity(null);

    expect(queryInputLock()).toBeOnTheScreen();
  },
);

test('a family phone ignores no touch', async () => {
  await renderPlayer({ render: renderApp, member: 'owner' });

  expect(queryInputLock()).toBeNull();
});
