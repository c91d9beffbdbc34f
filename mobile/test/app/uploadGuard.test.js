import { act, waitFor } from '@testing-library/react-native';
import { useStoryActions } from '../../src/hooks/stories/useStoryActions';
import { buildSourceItems } from '../standIns/photos';
import { advanceTime } from '../support/dataRuntime';
import { setAppState } from '../support/playback';
import { renderApp } from '../support/renderApp';

/** Saves a story whose upload does not end until releaseResponse() is called. */
async function startStoryUpload() {
  let storyActions;
  function StoryActionsProbe() {
    storyActions = useStoryActions();
    return null;
  }
  const app = await renderApp({ element: <StoryActionsProbe /> });
  const releaseResponse = app.device.holdNextResponse('POST /albums/:id/media');
  const slides = buildSourceItems(1).map((sourceItem) => ({ sourceItem }));
  await act(() => storyActions.saveStory({ title: 'Lunch', mode: 'photo', slides }));
  await advanceTime();
  return { ...app, releaseResponse };
}

test('the screen stays on until a saved story has been sent', async () => {
  const { services, releaseResponse } = await startStoryUpload();
  expect(services.keepAwake.getActiveTags()).toEqual(['upload']);

  releaseResponse();

  await waitFor(() => expect(services.keepAwake.getActiveTags()).toEqual([]));
});

test('the screen may lock while the upload waits for a network', async () => {
  const { device, services } = await startStoryUpload();

  await act(async () => device.setOnline(false));

  expect(services.keepAwake.getActiveTags()).toEqual([]);
});

test('leaving the app during an upload shows a notification', async () => {
  const { services } = await startStoryUpload();

  await setAppState('background');

  expect(services.notifications.presentedNotifications).toMatchObject([
    { title: 'Not everything is sent yet' },
  ]);
});

test('the notification is dismissed when the upload ends in the background', async () => {
  const { services, releaseResponse } = await startStoryUpload();
  await setAppState('background');

  releaseResponse();

  await waitFor(() => expect(services.notifications.presentedNotifications).toEqual([]));
});
