import { act, screen } from '@testing-library/react-native';
import { useState, useImperativeHandle, createRef } from 'react';
import { AppState } from 'react-native';
import { useActivity } from '../../src/context/ActivityContext';
import { createAudioPlayerStandIn, createSpeechStandIn } from '../standIns';
import { openRoute, pressControl } from './controls';
import { advanceTime } from './dataRuntime';
import { createFakeServer } from './fakeServer';
import { renderApp } from './renderApp';
import { renderScreen } from './renderScreen';

const activityRef = createRef();

function ActivityProbe() {
  const [name, setName] = useState(null);
  useImperativeHandle(activityRef, () => ({ setName }));
  useActivity(name, name !== null);
  return null;
}

/** Registers an activity such as a call in an app from renderWithStory. null ends it. */
export function setActivity(name) {
  return act(async () => activityRef.current.setName(name));
}

/** Advances fake timers one second at a time, so that effects can start the next timer. */
export async function advanceSeconds(secondCount) {
  for (let second = 0; second < secondCount; second += 1) {
    await advanceTime(1000);
  }
}

export function setAppState(appState) {
  AppState.currentState = appState;
  return act(async () => {
    const { calls, results } = AppState.addEventListener.mock;
    calls
      .filter((_call, index) => results[index].value.remove.mock.calls.length === 0)
      .forEach(([, listener]) => listener(appState));
  });
}

/** Presses a button, and waits out its repeat guard. */
export async function pressAndWait(name) {
  await pressControl(name);
  await advanceSeconds(1);
}

export function emitVideoEvent(eventName, payload) {
  return act(async () => getVideoPlayer().emit(eventName, payload));
}

export function getVideoPlayer() {
  return screen.getByTestId('video-view').props.player;
}

/** Each of slides is `{caption?, hasRecording?, ...mediaItemFields}`. */
function addStory(server, author, { slides, hasRecording, ...storyFields }) {
  const addRecording = () => server.addMediaItem(author, { kind: 'audio', durationMs: 60_000 }).id;
  return server.addStory(author, {
    recordingId: hasRecording ? addRecording() : null,
    slides: slides.map(({ caption = '', hasRecording: hasSlideRecording, ...itemFields }) => ({
      mediaItemId: server.addMediaItem(author, itemFields).id,
      caption,
      recordingId: hasSlideRecording ? addRecording() : null,
    })),
    ...storyFields,
  });
}

const DEFAULT_SLIDES = [{ caption: 'First' }, { caption: 'Second' }, { caption: 'Third' }];

/**
 * Calls render for a family with one synchronized story. Speech and recordings end only when the
 * test finishes them. prepareServer({server, owner, story}) runs before the launch.
 */
export async function renderWithStory({
  story: storyFields,
  member = 'senior',
  family,
  services: serviceOverrides,
  element,
  prepareServer,
  render = renderApp,
  ...options
} = {}) {
  const server = createFakeServer();
  const members = server.addFamily(family);
  const story = addStory(server, members.owner, { slides: DEFAULT_SLIDES, ...storyFields });
  prepareServer?.({ server, story, ...members });
  const speech = createSpeechStandIn({ finishesImmediately: false });
  const audioPlayer = createAudioPlayerStandIn({ finishesImmediately: false });
  const app = await render({
    ...options,
    server,
    user: members[member],
    services: { speech, audioPlayer, ...serviceOverrides },
    element: (
      <>
        <ActivityProbe />
        {element}
      </>
    ),
  });
  await advanceSeconds(2);
  return {
    ...app,
    ...members,
    story,
    listSpokenTexts: () => speech.utterances.map(({ text }) => text),
    finishSpeaking: () => act(async () => speech.finishSpeaking()),
    listPlayLogs: () => server.getRequests('PUT /play-logs/:id').map(({ body }) => body),
  };
}

/** renderWithStory, with the story open. options.params adds route params. */
export async function renderPlayer({ params, ...options } = {}) {
  const app = await renderWithStory({ render: renderScreen, ...options });
  await openRoute('StoryPlayer', { storyId: app.story.id, trigger: 'featured', ...params });
  return app;
}
