import { startTemporaryServer, startWebServer } from '../../scripts/temporaryServer.mjs';

/** Starts the servers and passes their addresses to the workers in VERANDA_TEST_SERVER. */
export default async function startServers() {
  const { stopServer, ...server } = await startTemporaryServer();
  const { stopServer: stopWebServer, appUrl } = await startWebServer();
  process.env.VERANDA_TEST_SERVER = JSON.stringify({ ...server, appUrl });

  return async () => {
    stopWebServer();
    await stopServer();
  };
}
