import { expect, test } from '../support/fixtures.js';
import { createStoryEditor, GRANTED_PERMISSIONS } from '../support/storyEditor.js';

const DRAG_STEP_COUNT = 12;
const HOLD_DURATION_MS = 700;

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** react-native-sortables ignores touches until it positions its cells, 100 ms after measuring them. */
async function waitUntilDraggable(tile) {
  await expect(tile.locator('../..')).toHaveCSS('position', 'absolute');
}

async function holdAndDrag(page, from, to) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await sendTouch('touchStart', [from]);
  // The hold is part of the gesture.
  await page.waitForTimeout(HOLD_DURATION_MS);
  for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
    const interpolate = (axis) => from[axis] + ((to[axis] - from[axis]) * step) / DRAG_STEP_COUNT;
    await sendTouch('touchMove', [{ x: interpolate('x'), y: interpolate('y') }]);
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await page.waitForTimeout(HOLD_DURATION_MS);
  await sendTouch('touchEnd', []);
}

test('one drag moves a photo, with its caption, across the story', async ({
  createHousehold,
  openDevice,
  translate,
}) => {
  const { claire } = await createHousehold({ demoData: [] });
  const page = await openDevice({ account: claire, standIns: GRANTED_PERMISSIONS });
  const editor = createStoryEditor(page, translate);
  const getTile = (number) => editor.getControl('button', 'stories.slides.menu', { number });
  await editor.composeStory({ title: 'Sunday', captions: ['Moved', 'Now first'] });
  await editor.pressButton('stories.order.open');
  await waitUntilDraggable(getTile(1));

  await holdAndDrag(page, await getCenter(getTile(1)), await getCenter(getTile(10)));
  await editor.pressButton('common.done');
  await editor.saveStory();

  const readCaptions = async () => {
    const [story] = (await claire.api.get('/stories')).data.items;
    const slides = story ? (await claire.api.get(`/stories/${story.id}`)).data.slides : [];
    return slides.map(({ caption }) => caption);
  };
  await expect.poll(readCaptions).toEqual(['Now first', ...Array(8).fill(''), 'Moved', '', '']);
});
