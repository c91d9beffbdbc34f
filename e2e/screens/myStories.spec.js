import { tapButton } from '../support/controls.js';
import { createPhotoStory } from '../support/photoFrame.js';
import { captureScreenVariants, captureSeniorScreen } from '../support/screenCapture.js';
import { expect, LONG_WORD_TITLE, SENIOR_TAG, test } from '../support/screenFixtures.js';

const LONGEST_TITLE =
  'The long weekend when all the grandchildren came to stay and nobody slept at all';

test('my stories', SENIOR_TAG, async ({ createHousehold, openDevice, translate }) => {
  const { claire, rose } = await createHousehold({ demoData: ['profiles', 'stories'] });
  await createPhotoStory(claire, 'Coffee', [{ photoName: 'senior-coffee', isPortrait: true }]);
  await createPhotoStory(claire, LONGEST_TITLE, [{ photoName: 'friends' }]);
  await createPhotoStory(claire, LONG_WORD_TITLE, [{ photoName: 'couple-moving-01' }]);
  const page = await openDevice({ account: rose, settings: { announcesArrivals: false } });
  await tapButton(page, translate('home.actions.stories'));
  await expect(page.getByRole('heading', { name: translate('myStories.title') })).toBeVisible();
  await captureSeniorScreen(page, 'my-stories');

  await tapButton(page, translate('myStories.older.long'));
  await captureScreenVariants(page, 'my-stories-older');
});
