import { randomUUID } from 'node:crypto';
import { signInByEmail } from '../support/account.js';
import { fillTextbox, openTab, tapButton, tapRadio } from '../support/controls.js';
import { disconnectNetwork, reconnectNetwork } from '../support/device.js';
import { expect, test } from '../support/fixtures.js';
import { listUtterances, waitForDownloads } from '../support/player.js';
import { completeSetup } from '../support/settings.js';
import { createStoryEditor, GRANTED_PERMISSIONS } from '../support/storyEditor.js';

const STORY_UPLOAD_TIMEOUT_MS = 60_000;
const STORY = {
  title: 'A weekend together',
  captions: ['Léa would not let go of Dad.', 'Theo opened your present.', 'One more chapter.'],
};

async function enrolNewUser(page, translate) {
  await signInByEmail(page, translate, `claire.${randomUUID()}@example.com`);
  await fillTextbox(page, 'Your name', 'Claire');
  await tapRadio(page, 'Family member');
  await tapButton(page, 'Continue');
}

async function pairDevice(familyPage, seniorPage) {
  await openTab(familyPage, 'Family');
  await familyPage.getByRole('button', { name: 'Pair a device' }).tap();
  await fillTextbox(familyPage, 'Their name', 'Rose');
  await tapButton(familyPage, 'Get a pairing code');
  const code = await familyPage.getByTestId('pairing-code').innerText();
  await tapButton(seniorPage, 'I have a pairing code');
  await fillTextbox(seniorPage, 'Pairing code', code);
  await tapButton(seniorPage, 'Continue');
  await tapButton(familyPage, 'Done');
}

function getFeaturedTile(page) {
  return page.getByRole('button', { name: `${STORY.title}, From Claire` });
}

function waitForStoryResponse(page) {
  return page.waitForResponse(
    (response) => response.url().includes('/stories/') && response.request().method() === 'PUT',
    { timeout: STORY_UPLOAD_TIMEOUT_MS },
  );
}

async function expectSlideToPlay(page, slideIndex) {
  const images = page.getByRole('img', { name: `Photo ${slideIndex + 1} of 12` }).locator('img');
  await expect
    .poll(() => images.evaluateAll((elements) => elements.map(({ naturalWidth }) => naturalWidth)))
    .toContain(1920);
  await expect
    .poll(async () => (await listUtterances(page)).at(-1))
    .toEqual({ text: STORY.captions[slideIndex], language: 'en' });
}

test('acceptance 1: a new user signs in, enrols and sees an empty Home', async ({
  openDevice,
  translate,
}) => {
  const page = await openDevice();

  await enrolNewUser(page, translate);

  await expect(page.getByRole('button', { name: 'Add your first story' })).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText(/^\d{1,2}:\d{2}/);
  await expect(page.getByText(/^[A-Z][a-z]+, [A-Z][a-z]+ \d{1,2}$/)).toBeVisible();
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
  await openTab(page, 'Home');
  await expect(getFeaturedTile(page)).toBeVisible();
});

test('a new family’s first story reaches the senior and plays aloud, offline too', async ({
  openDevice,
  translate,
}) => {
  const familyPage = await openDevice({ standIns: GRANTED_PERMISSIONS });
  const seniorPage = await openDevice({ apiIndex: 1 });
  await enrolNewUser(familyPage, translate);
  await pairDevice(familyPage, seniorPage);
  await completeSetup(seniorPage, translate);

  let lastUploadTimeMs;
  familyPage.on('response', (response) => {
    if (new URL(response.url()).pathname.endsWith('/media')) lastUploadTimeMs = Date.now();
  });
  const editor = createStoryEditor(familyPage, translate);
  await editor.composeStory(STORY);
  const storyResponse = waitForStoryResponse(familyPage);
  await editor.saveStory();
  const arrivalTime = await seniorPage.waitForFunction(
    (question) => document.body.textContent.includes(question) && Date.now(),
    'Claire sent you 12\u00A0photos. See them now?',
    { timeout: STORY_UPLOAD_TIMEOUT_MS },
  );
  console.info(
    `Last upload to the prompt: ${(await arrivalTime.jsonValue()) - lastUploadTimeMs} ms`,
  );

  await tapButton(seniorPage, 'Yes');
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
  await expect(page.getByText('Waiting to send').last()).toBeVisible();

  await page.reload();
  await editor.openList();
  await expect(page.getByText('Waiting to send').last()).toBeVisible();
  await reconnectNetwork(page);

  await expect
    .poll(() => listItems('/stories'))
    .toMatchObject([{ title: STORY.title, slideCount: 3 }]);
  const [{ albumId }] = await listItems('/stories');
  expect(await listItems(`/albums/${albumId}/media`)).toHaveLength(3);
  expect(await listItems('/notifications')).toHaveLength(1);
});
