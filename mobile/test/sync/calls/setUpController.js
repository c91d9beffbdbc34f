import { createApiSocket } from '../../../src/api/socket';
import { createCallController } from '../../../src/sync/calls/callController';
import { createFakeServer } from '../../support/fakeServer';

export const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

/** Runs the owner's call controller against the fake server, which acts as the senior. */
export async function setUpController(serviceOverrides) {
  const server = createFakeServer();
  const { owner, senior } = server.addFamily();
  const { services, setOnline } = server.createDevice({ services: serviceOverrides });
  const socket = createApiSocket(services, () => server.issueToken(owner));
  const controller = createCallController({ socket, services, userId: owner.id });
  const abortController = new AbortController();
  controller.listenForCalls(abortController.signal);
  socket.connect();
  await advanceTime();

  async function placeCall(overrides) {
    await controller.startCall({ calleeId: senior.id, kind: 'video', ...overrides });
    await advanceTime();
    return server.calls[0];
  }

  return {
    server,
    socket,
    controller,
    senior,
    placeCall,
    callMedia: services.callMedia,
    permissions: services.permissions,
    stopListening: () => abortController.abort(),

    async connectCall(overrides) {
      const call = server.answerCall(await placeCall(overrides));
      await advanceTime();
      return call;
    },

    async receiveCall(overrides) {
      const call = server.ringCall(senior, owner, overrides);
      await advanceTime();
      return call;
    },

    async setOnline(isOnline) {
      setOnline(isOnline);
      await advanceTime();
    },

    listPayloads: (name) =>
      socket.sentEvents.filter(({ eventName }) => eventName === name).map(({ payload }) => payload),
  };
}
