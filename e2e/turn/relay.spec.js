import { startTemporaryServer } from '../../scripts/temporaryServer.mjs';
import { createCallActions, expectMediaToArrive, readCallStatistics } from '../support/calls.js';
import { test as baseTest, expect } from '../support/fixtures.js';
import { getTestServer } from '../support/server.js';
import { startTurnServer } from './turnServer.js';

const RELAY_ONLY_STAND_INS = { callMedia: { iceTransportPolicy: 'relay' } };

const test = baseTest.extend({
  transport: ['udp', { option: true }],

  /** Starts coturn, and points this worker at a server that issues credentials for it. */
  turnServer: async ({ transport }, use) => {
    const sharedServer = getTestServer();
    const turnServer = await startTurnServer(transport);
    const { stopServer, ...server } = await startTemporaryServer(turnServer.environment);
    process.env.VERANDA_TEST_SERVER = JSON.stringify({ ...sharedServer, ...server });
    await use(turnServer);
    process.env.VERANDA_TEST_SERVER = JSON.stringify(sharedServer);
    await Promise.all([turnServer.stopServer(), stopServer()]);
  },
});

/** Connects a video call through the relay, and returns the senior's page. */
async function expectRelayedCall({ createHousehold, openDevice, translate }) {
  const { answerCall, getButton, pressContactCard } = createCallActions(translate);
  const { claire, rose } = await createHousehold({ demoData: [] });
  const pages = await Promise.all(
    [rose, claire].map((account, apiIndex) =>
      openDevice({ account, apiIndex, standIns: RELAY_ONLY_STAND_INS }),
    ),
  );
  const [seniorPage, familyPage] = pages;
  await getButton(seniorPage, 'home.actions.call').tap();
  await pressContactCard(seniorPage, 'Claire');
  await answerCall(familyPage);

  for (const page of pages) {
    await expectMediaToArrive(page);
    expect((await readCallStatistics(page)).candidateType).toBe('relay');
  }
  return seniorPage;
}

test('a call that needs TURN carries media, and ends on Home when the relay stops', async ({
  turnServer,
  createHousehold,
  openDevice,
  translate,
}) => {
  test.slow();
  const { getButton } = createCallActions(translate);
  const seniorPage = await expectRelayedCall({ createHousehold, openDevice, translate });

  await turnServer.stopServer();

  await expect(seniorPage.getByText(translate('calls.notices.reconnecting'))).toBeVisible();
  await expect(seniorPage.getByText(translate('calls.outcomes.connection_lost'))).toBeVisible({
    timeout: 45_000,
  });
  await expect(getButton(seniorPage, 'home.actions.call')).toBeVisible();
});

test.describe('with the plain TCP address alone', () => {
  test.use({ transport: 'tcp' });

  test('a call carries media', async ({ turnServer, createHousehold, openDevice, translate }) => {
    expect(turnServer.environment.TURN_URL).toMatch(/transport=tcp$/);

    await expectRelayedCall({ createHousehold, openDevice, translate });
  });
});
