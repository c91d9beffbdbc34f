import { randomUUID } from 'node:crypto';
import { disconnectNetwork, reconnectNetwork } from '../support/device.js';
import { expect, test } from '../support/fixtures.js';
import { waitForDownloads } from '../support/player.js';
import { waitForSignInCode } from '../support/server.js';
import { completeSetup } from '../support/settings.js';
import { createStoryEditor, GRANTED_PERMISSIONS } from '../support/storyEditor.js';

const STORY = {
  title: 'A weekend together',
  captions: ['Léa would not let go of Dad.', 'Theo opened your present.', 'One more chapter.'],
};

async function enrolNewUser(page) {
  const email = `claire.${randomUUID()}@example.com`;
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).tap();
  await page.getByRole('textbox', { name: '6-digit code' }).fill(await waitForSignInCode(email));
  await page.getByRole('button', { name: 'Continue' }).tap();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Claire');
  await page.getByRole('radio', { name: 'Family member' }).tap();
  await page.getByRole('button', { name: 'Continue' }).tap();
}

async function pairDevice(familyPage, seniorPage) {
  await familyPage.getByRole('tab', { name: 'Family' }).tap();
  await familyPage.getByRole('button', { name: 'Pair a device' }).tap();
  await familyPage.getByRole('textbox', { name: 'Their name' }).fill('Rose');
  await familyPage.getByRole('button', { name: 'Get a pairing code' }).tap();
  const code = await familyPage.getByTestId('pairing-code').innerText();
  await seniorPage.getByRole('button', { name: 'I have a pairing code' }).tap();
  await seniorPage.getByRole('textbox', { name: 'Pairing code' }).fill(code);
  await seniorPage.getByRole('button', { name: 'Continue' }).tap();
  await familyPage.getByRole('button', { name: 'Done' }).tap();
}

function getFeaturedTile(page) {
  return page.getByRole('button', { name: `${STORY.title}, From Claire` });
}

function waitForStoryResponse(page) {
  return page.waitForResponse(
    (response) => response.url().includes('/stories/') && response.request().method() === 'PUT',
  );
}

async function expectSlideToPlay(page, slideIndex) {
  const images = page.getByRole('img', { name: `Photo ${slideIndex + 1} of 12` }).locator('img');
  await expect
    .poll(() => images.evaluateAll((elements) => elements.map(({ naturalWidth }) => naturalWidth)))
    .toContain(1920);
  await expect
    .poll(() => page.evaluate(() => globalThis.verandaStandIns.speech.utterances.at(-1)))
    .toEqual({ text: STORY.captions[slideIndex], language: 'en' });
}

test('acceptance 1: a new user signs in, enrols and sees an empty Home', async ({ openDevice }) => {
  const page = await openDevice();

  await enrolNewUser(page);

  await expect(page.getByRole('button', { name: 'Add your first story' })).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText(/^\d{1,2}:\d{2}/);
  await expect(page.getByText(/^[A-Z][a-z]+ \d{1,2}, \d{4}$/)).toBeVisible();
});

test('acceptance 2: a per-photo story is listed and featured', async ({
  createHousehold,
  openDevice,
  translate,
}) => {
  const { claire } = await createHousehold({ demoData: [], plan: 'none' });
  const page = await openDevice({ account: claire, standIns: GRANTED_PERMISSIONS });
  const editor = createStoryEditor(page, translate);
  await editor.composeStory(STORY);

  const storyResponse = waitForStoryResponse(page);
  await editor.saveStory();

  await expect(page.getByRole('heading', { name: STORY.title })).toBeVisible();
  await expect(page.getByText('Claire · just now')).toBeVisible();
  const { slides } = await (await storyResponse).json();
  expect(slides.map(({ caption }) => caption)).toEqual([...STORY.captions, ...Array(9).fill('')]);
  await page.getByRole('tab', { name: 'Home' }).tap();
  await expect(getFeaturedTile(page)).toBeVisible();
});

test('a new family’s first story reaches the senior and plays aloud, offline too', async ({
  openDevice,
  translate,
}) => {
  const familyPage = await openDevice({ standIns: GRANTED_PERMISSIONS });
  const seniorPage = await openDevice({ apiIndex: 1 });
  await enrolNewUser(familyPage);
  await pairDevice(familyPage, seniorPage);
  await completeSetup(seniorPage, translate);

  let lastUploadTimeMs;
  familyPage.on('response', (response) => {
    if (response.url().endsWith('/media')) lastUploadTimeMs = Date.now();
  });
  const editor = createStoryEditor(familyPage, translate);
  await editor.composeStory(STORY);
  const storyResponse = waitForStoryResponse(familyPage);
  await editor.saveStory();
  const arrivalTime = await seniorPage.waitForFunction(
    (title) => document.body.textContent.includes(title) && Date.now(),
    STORY.title,
  );
  console.info(`Last upload to Home: ${(await arrivalTime.jsonValue()) - lastUploadTimeMs} ms`);

  await getFeaturedTile(seniorPage).tap();
  await expectSlideToPlay(seniorPage, 0);

  const { slides } = await (await storyResponse).json();
  await waitForDownloads(
    seniorPage,
    slides.map(({ mediaItemId }) => mediaItemId),
  );
  await disconnectNetwork(seniorPage);
  await seniorPage.reload();
  await getFeaturedTile(seniorPage).tap();
  await expectSlideToPlay(seniorPage, 0);
  await seniorPage.getByRole('button', { name: 'Next' }).tap();
  await expectSlideToPlay(seniorPage, 1);
});

test('a story made offline survives a restart and arrives exactly once', async ({
  createHousehold,
  openDevice,
  translate,
}) => {
  const { claire, rose } = await createHousehold({ demoData: [] });
  const page = await openDevice({ account: claire, standIns: GRANTED_PERMISSIONS });
  const editor = createStoryEditor(page, translate);
  const listItems = async (path) => (await rose.api.get(path)).data.items;
  await expect(page.getByRole('button', { name: 'Add your first story' })).toBeVisible();
  // The sample gallery loads its photos at launch.
  await page.waitForLoadState('networkidle');
  await disconnectNetwork(page);
  await editor.composeStory({ albumTitle: 'Moving day', ...STORY });
  await editor.saveStory();
  await expect(page.getByText('Waiting to send')).toBeVisible();

  await page.reload();
  await editor.openList();
  await expect(page.getByText('Waiting to send')).toBeVisible();
  await reconnectNetwork(page);
  // Chromium denies loopback requests to a document that page.route served, so launch it online.
  await page.context().unrouteAll();
  await page.reload();

  await expect
    .poll(() => listItems('/stories'))
    .toMatchObject([{ title: STORY.title, slideCount: 3 }]);
  const [{ albumId }] = await listItems('/stories');
  expect(await listItems(`/albums/${albumId}/media`)).toHaveLength(3);
  expect(await listItems('/notifications')).toHaveLength(1);
});
