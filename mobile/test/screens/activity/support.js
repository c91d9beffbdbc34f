import { randomUUID } from 'node:crypto';
import { act } from '@testing-library/react-native';
import { advanceTime } from '../../support/dataRuntime';
import { renderScreen } from '../../support/renderScreen';

/** 10:24 a.m. on a Tuesday, in the group's zone. */
export const START_TIME = '2027-01-12T15:24:00Z';

/** Renders route for the owner. addItem(fields) and addVoiceReply(fields) address the owner. */
export async function renderActivity(route, { render = renderScreen, ...options } = {}) {
  jest.setSystemTime(new Date(START_TIME));
  const context = await render({ route, ...options });
  const { server, owner, senior, group } = context;
  await advanceTime();

  async function addItem(fields) {
    await act(async () => server.addActivityItem(group.id, { memberId: owner.id, ...fields }));
    await advanceTime();
  }

  function addVoiceReply(fields) {
    const recording = server.addMediaItem(senior, { kind: 'audio', durationMs: 12_000 });
    return addItem({ kind: 'voice', isOpen: true, recording, ...fields });
  }

  return { ...context, addItem, addVoiceReply };
}

export function buildCall(caller, callee, fields) {
  return {
    id: randomUUID(),
    roomName: 'room',
    callerId: caller.id,
    calleeId: callee.id,
    kind: 'voice',
    storyId: null,
    state: 'missed',
    startedAt: START_TIME,
    answeredAt: null,
    endedAt: START_TIME,
    endReason: 'no_answer',
    ...fields,
  };
}
