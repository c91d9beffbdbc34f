import { startTemporaryServer } from '../../scripts/temporaryServer.mjs';
import { createCallActions, expectMediaToArrive, readCallStatistics } from '../support/calls.js';
import { test as baseTest, expect } from '../support/fixtures.js';
import { getTestServer } from '../support/server.js';
import { startTurnServer } from './turnServer.js';

const RELAY_ONLY_STAND_INS = { callMedia: { iceTransportPolicy: 'relay' } };

const test = baseTest.extend({
  /** Starts coturn, and points this worker at a server that issues credentials for it. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  turnServer: async ({}, use) => {
    const sharedServer = getTestServer();
    const turnServer = await startTurnServer();
    const { stopServer, ...server } = await startTemporaryServer(turnServer.environment);
    process.env.VERANDA_TEST_SERVER = JSON.stringify({ ...sharedServer, ...server });
    await use(turnServer);
    process.env.VERANDA_TEST_SERVER = JSON.stringify(sharedServer);
    await Promise.all([turnServer.stopServer(), stopServer()]);
  },
});

test('a call that needs TURN carries media, and ends on Home when the relay stops', async ({
  turnServer,
  createHousehold,
  openDevice,
  translate,
}) => {
  test.slow();
  const { answerCall, getButton, placeCall } = createCallActions(translate);
  const { claire, rose } = await createHousehold({ demoData: [] });
  const pages = await Promise.all(
    [rose, claire].map((account, apiIndex) =>
      openDevice({ account, apiIndex, standIns: RELAY_ONLY_STAND_INS }),
    ),
  );
  const [seniorPage, familyPage] = pages;
  await getButton(seniorPage, 'home.actions.call').tap();
  await placeCall(seniorPage, 'video', 'Claire');
  await answerCall(familyPage);

  for (const page of pages) {
    await expectMediaToArrive(page);
    expect((await readCallStatistics(page)).candidateType).toBe('relay');
  }

  await turnServer.stopServer();

  await expect(seniorPage.getByText(translate('calls.notices.reconnecting'))).toBeVisible();
  await expect(seniorPage.getByText(translate('calls.outcomes.connection_lost'))).toBeVisible({
    timeout: 45_000,
  });
  await expect(getButton(seniorPage, 'home.actions.call')).toBeVisible();
});
