import { refreshQueries } from '../../src/sync/cache/queries';
import {
  advanceTime,
  createHousehold,
  launchRuntime,
  setUpDataTests,
} from '../support/dataRuntime';

setUpDataTests();

test.each(['/stories', '/group', '/me'])(
  'a refetch aborts the request for %s that it supersedes',
  async (path) => {
    const { tablet } = createHousehold();
    const httpAdapter = jest.spyOn(tablet.services, 'httpAdapter');
    const { queryClient } = await launchRuntime(tablet);
    httpAdapter.mockClear();
    tablet.holdNextResponse(`GET ${path}`);
    refreshQueries(queryClient);
    await advanceTime();

    await refreshQueries(queryClient);

    const [heldRequest] = httpAdapter.mock.calls.find(([{ url }]) => url === path);
    expect(heldRequest.signal.aborted).toBe(true);
  },
);
