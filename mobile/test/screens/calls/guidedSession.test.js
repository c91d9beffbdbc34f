import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { RECONNECT_TIMEOUT_MS } from '../../../src/sync/calls/mediaConnection';
import { INITIAL_VIEWPORT } from '../../../src/utils/player/viewport';
import { advanceTime } from '../../support/dataRuntime';
import { advanceSeconds, getVideoPlayer, renderWithStory } from '../../support/playback';
import { getCurrentRoute, openRoute, pressControl } from '../../support/renderApp';
import { FAMILY_WITH_PLAN, runAndFlush } from './callScenarios';

const VIDEO_STORY = { slides: [{ kind: 'video', durationMs: 5000 }] };

/** Renders the senior's device in an answered session. story is renderWithStory's option. */
async function renderGuidedSession({ story, route = 'Home' } = {}) {
  const app = await renderWithStory({ family: FAMILY_WITH_PLAN, story });
  const { server, owner, senior } = app;
  await openRoute(route);
  const call = await runAndFlush(() =>
    server.ringCall(owner, senior, { kind: 'guided', storyId: app.story.id }),
  );
  await pressControl('Answer');
  await screen.findByLabelText(/^(Photo|Video) 1 of/);

  function showSlide(slideIndex) {
    const state = { callId: call.id, sequenceNumber: 1, slideIndex, ...INITIAL_VIEWPORT };
    return runAndFlush(() => server.emitToUser(senior, 'guided:state', state));
  }

  return { ...app, call, showSlide };
}

test('the senior’s device follows the host’s slide', async () => {
  const { showSlide } = await renderGuidedSession();

  await showSlide(2);

  expect(await screen.findByText('3 of 3')).toBeOnTheScreen();
});

test('the senior has no controls for the slides', async () => {
  await renderGuidedSession();

  expect(screen.queryByRole('button', { name: /^(Back|Next|Zoom)/ })).toBeNull();
});

test('the caption of the host’s slide is shown', async () => {
  const { showSlide } = await renderGuidedSession();

  await showSlide(1);

  expect(await screen.findByText('Second')).toBeOnTheScreen();
});

test('captions are not spoken', async () => {
  const { showSlide, listSpokenTexts } = await renderGuidedSession();

  await showSlide(1);

  expect(listSpokenTexts()).toEqual([]);
});

if (Platform.OS === 'android') {
  test('a video loops without sound', async () => {
    await renderGuidedSession({ story: VIDEO_STORY });

    await advanceTime(40_000);

    expect(getVideoPlayer()).toMatchObject({
      playing: true,
      loop: true,
      muted: true,
      audioMixingMode: 'mixWithOthers',
    });
  });
} else {
  test('a video gets no player, which would take the call’s microphone', async () => {
    await renderGuidedSession({ story: VIDEO_STORY });

    expect(screen.queryByTestId('video-view')).toBeNull();
  });

  test('a video says when it can be watched', async () => {
    await renderGuidedSession({ story: VIDEO_STORY });

    expect(screen.getByText('This video can be watched after the call')).toBeOnTheScreen();
  });
}

test('a session logs one guided play', async () => {
  const { server, call } = await renderGuidedSession();
  await advanceTime(15_000);

  await runAndFlush(() => server.endCall(call, 'hung_up'));
  await advanceSeconds(2);

  expect(server.getRequests('PUT /play-logs/:id')).toMatchObject([
    { body: { storyId: call.storyId, trigger: 'guided' } },
  ]);
});

test('the senior’s device returns to Home after losing the host', async () => {
  const { services } = await renderGuidedSession({ route: 'Contacts' });

  act(() => services.callMedia.session.updateState({ isConnected: false }));
  expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
  await advanceTime(RECONNECT_TIMEOUT_MS);
  expect(screen.getByText('The call was cut off')).toBeOnTheScreen();
  await advanceTime(12_000);

  expect(getCurrentRoute().name).toBe('Home');
});
