import { captureScreen, captureScreenVariants } from '../support/screenCapture.js';
import { expect, test } from '../support/screenFixtures.js';
import { createStoryEditor, GRANTED_PERMISSIONS } from '../support/storyEditor.js';

test('captions and the order of photos', async ({
  createHousehold,
  language,
  openDevice,
  translate,
}) => {
  const { claire, rose } = await createHousehold({ demoData: [] });
  const seniorLanguage = language === 'fr' ? 'en' : 'fr';
  const { data: profile } = await rose.api.get('/me');
  await rose.api.put('/me', { ...profile, country: 'CA', language: seniorLanguage });
  const page = await openDevice({ account: claire, standIns: GRANTED_PERMISSIONS });
  const editor = createStoryEditor(page, translate);
  await editor.composeStory({
    title: 'Sunday at home',
    captions: ['Léa would not let go of Dad, all the way home.'],
  });
  const notice = page.getByText(
    translate(`stories.details.readingLanguage.${seniorLanguage}`, { name: 'Rose' }),
  );
  await notice.scrollIntoViewIfNeeded();
  await captureScreen(page, 'story-editor-language');

  await editor.pressButton('stories.order.open');
  await expect(page.getByText(translate('stories.order.hint'))).toBeVisible();
  await captureScreenVariants(page, 'story-editor-order');
});
