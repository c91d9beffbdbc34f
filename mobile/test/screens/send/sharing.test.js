import { act, screen } from '@testing-library/react-native';
import { buildPickedFiles, createIncomingSharesStandIn } from '../../standIns';
import { fillField, getCurrentRoute, pressControl } from '../../support/controls';
import { renderApp } from '../../support/renderApp';
import { waitForStoredStory } from '../stories/editorSteps';

const emitShare = ({ incomingShares }, share) => act(async () => incomingShares.emitShare(share));

test('a share that launched the app opens Send with its photos and text', async () => {
  const share = { text: 'At the lake', files: buildPickedFiles(2) };
  const incomingShares = createIncomingSharesStandIn({ share });
  const { server } = await renderApp({ services: { incomingShares } });

  await pressControl('Send 2 photos');

  await waitForStoredStory(server, { title: 'At the lake', slides: [{}, {}] });
  expect(incomingShares.share).toBeNull();
});

test('a share is appended to the text on the Send screen', async () => {
  const { services } = await renderApp({ route: 'Send' });
  await fillField('Message', 'Look');

  await emitShare(services, { text: 'at this' });

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Look\nat this');
});

test('a share that is reported twice is added once', async () => {
  const { services } = await renderApp();

  await act(async () => {
    const share = { files: buildPickedFiles(1) };
    services.incomingShares.emitShare(share);
    services.incomingShares.emitShare(share);
  });

  expect(await screen.findByRole('button', { name: 'Send 1 photo' })).toBeOnTheScreen();
});

test('a share that arrives during the import of another is added too', async () => {
  const { services } = await renderApp();
  const [firstFile, secondFile] = buildPickedFiles(2);
  const { importFile } = services.files;
  jest.spyOn(services.files, 'importFile').mockImplementationOnce((uri, path) => {
    services.incomingShares.emitShare({ files: [secondFile] });
    return importFile(uri, path);
  });

  await emitShare(services, { files: [firstFile] });

  expect(await screen.findByRole('button', { name: 'Send 2 photos' })).toBeOnTheScreen();
  expect(services.incomingShares.share).toBeNull();
});

test('a shared file over the limit is left out with its reason', async () => {
  const { services } = await renderApp();
  const [smallFile, largeFile] = buildPickedFiles(2);

  await emitShare(services, { files: [smallFile, { ...largeFile, byteSize: 2e9 }] });

  await screen.findByText(/^One file was left out\. This file is too large/);
  expect(screen.getByRole('button', { name: 'Send 1 photo' })).toBeOnTheScreen();
});

test("the senior's device discards a share and stays on Home", async () => {
  const { services } = await renderApp({ member: 'senior', settings: { isSetupComplete: true } });

  await emitShare(services, { text: 'Hello' });

  expect(getCurrentRoute().name).toBe('Home');
  expect(services.incomingShares.share).toBeNull();
});
