import { screen } from '@testing-library/react-native';
import { getCurrentRoute } from '../../support/controls';
import { advanceSeconds, pressAndWait, renderPlayer, setActivity } from '../../support/playback';
import { renderApp } from '../../support/renderApp';

const SILENT_STORY = { slides: [{}, {}, {}] };

function renderAutoplay(story = SILENT_STORY, options = {}) {
  return renderPlayer({ story, params: { autoplay: true }, ...options });
}

function expectSlideNumber(slideNumber) {
  expect(screen.getByText(`${slideNumber} of 3`)).toBeOnTheScreen();
}

test('a story that was opened by a tap does not advance by itself', async () => {
  await renderPlayer({ story: SILENT_STORY });
  await advanceSeconds(20);
  expectSlideNumber(1);
});

test('Play starts autoplay', async () => {
  await renderPlayer({ story: SILENT_STORY });
  await pressAndWait('Play');
  await advanceSeconds(7);
  expectSlideNumber(2);
});

test('simple mode starts autoplay', async () => {
  await renderPlayer({ story: SILENT_STORY, settings: { simpleMode: true } });
  await advanceSeconds(8);
  expectSlideNumber(2);
});

test('a slide stays for 8 seconds', async () => {
  await renderAutoplay();
  await advanceSeconds(7);
  expectSlideNumber(1);
  await advanceSeconds(1);
  expectSlideNumber(2);
});

test('a slide stays until its narration ends', async () => {
  const { finishSpeaking } = await renderAutoplay({
    slides: [{ caption: 'A long day. '.repeat(30) }, {}, {}],
  });
  await advanceSeconds(25);
  expectSlideNumber(1);
  await finishSpeaking();
  await advanceSeconds(1);
  expectSlideNumber(2);
});

test('a timeout advances when the speech engine never reports its end', async () => {
  await renderAutoplay({ slides: [{ caption: 'x'.repeat(50) }, {}, {}] });
  await advanceSeconds(13);
  expectSlideNumber(2);
});

test('the slides of an album story are spread over its recording', async () => {
  await renderAutoplay({ ...SILENT_STORY, mode: 'album', hasRecording: true });
  await advanceSeconds(39);
  expectSlideNumber(2);
});

describe('autoplay of five slides with a 30-second auto-return', () => {
  beforeEach(async () => {
    await renderAutoplay(
      { slides: Array(5).fill({}) },
      { render: renderApp, settings: { autoReturnSec: 30 } },
    );
    await advanceSeconds(43);
  });

  test('outlasts the auto-return delay', () => {
    expect(screen.getByText('5 of 5')).toBeOnTheScreen();
  });

  test('ends with the answer page', async () => {
    await advanceSeconds(1);
    expect(screen.getByText('Answer Claire?')).toBeOnTheScreen();
  });

  test('returns to Home when the answer page is left untouched', async () => {
    await advanceSeconds(25);
    expect(getCurrentRoute().name).toBe('Home');
  });
});

test('Pause holds the slide', async () => {
  await renderAutoplay();
  await pressAndWait('Pause');
  await advanceSeconds(20);
  expectSlideNumber(1);
});

test('a zoomed photo holds the slide', async () => {
  await renderAutoplay();
  await pressAndWait('Zoom in');
  await advanceSeconds(20);
  expectSlideNumber(1);
});

test('a call holds the slide until it ends', async () => {
  await renderAutoplay();
  await setActivity('call');
  await advanceSeconds(20);
  await setActivity(null);
  await advanceSeconds(8);
  expectSlideNumber(2);
});

test('the screen stays awake until the story is paused', async () => {
  const { services } = await renderAutoplay();
  expect(services.keepAwake.getActiveTags()).toContain('story-player');
  await pressAndWait('Pause');
  expect(services.keepAwake.getActiveTags()).not.toContain('story-player');
});
