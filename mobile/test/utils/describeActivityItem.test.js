import { REMOTE_SETTING_KEYS } from '../../src/api/seniorDevice';
import { createLocale } from '../../src/i18n';
import { describeActivityItem, isKnownItem } from '../../src/utils/activity/describeActivityItem';

const STORIES_BY_ID = {
  picnic: { title: 'Picnic', slideCount: 3 },
  tooth: { title: 'Tooth', slideCount: 1 },
};
const CONTEXT = {
  ...createLocale('en'),
  userId: 'claire',
  findMember: (id) => (id === 'marc' ? { displayName: 'Marc' } : null),
  findStory: (id) => STORIES_BY_ID[id],
  areStoriesLoaded: true,
};

function describeAsText(fields) {
  const item = { memberId: 'marc', storyId: null, count: 1, ...fields };
  const { title, details } = describeActivityItem(item, CONTEXT);
  return [title, ...details].join(' | ').replaceAll('\u00A0', ' ');
}

test.each([
  [{ kind: 'acknowledgement', noteText: 'Late\nagain' }, 'Read Marc’s note | “Late again”'],
  [
    { kind: 'acknowledgement', noteText: '😀'.repeat(61) },
    `Read Marc’s note | “${'😀'.repeat(60)}…”`,
  ],
  [{ kind: 'voice' }, 'Answered Marc | Voice message'],
  [
    { kind: 'voice', memberId: null, recording: { durationMs: 12_000 } },
    'Answered the family | Voice 0:12',
  ],
  [{ kind: 'call_request', count: 3 }, 'Asked Marc to call | 3 times'],
  [{ kind: 'call_request', memberId: null, isOpen: true }, 'Asks for a call'],
  [{ kind: 'call_request', memberId: 'removed' }, 'Asked a former member to call'],
  [
    { kind: 'story_view', storyId: 'picnic', hasReaction: true, count: 2 },
    'Loved “Picnic” | twice',
  ],
  [{ kind: 'story_view', storyId: 'deleted', isCompleted: true }, 'Watched a story | To the end'],
  [{ kind: 'story_view', storyId: 'tooth', isCompleted: true }, 'Watched “Tooth”'],
  [
    { kind: 'settings_change', details: { settingNames: ['fontScale', 'quietHours'] } },
    'Marc changed the settings | Text size, Quiet hours',
  ],
  [
    { kind: 'settings_change', memberId: null, details: { settingNames: ['future'] } },
    'A former member changed the settings',
  ],
])('%j is described as %s', (fields, expectedText) => {
  expect(describeAsText(fields)).toBe(expectedText);
});

test.each([
  ['rose', { state: 'missed', endReason: 'no_answer' }, 'Called Marc | Missed'],
  ['rose', { state: 'declined', endReason: 'declined' }, 'Called Marc | Declined'],
  ['marc', { state: 'missed', endReason: 'no_answer' }, 'Marc called | No answer'],
  ['marc', { state: 'missed', endReason: 'busy' }, 'Marc called | On another call'],
  ['marc', { state: 'missed', endReason: 'connection_lost' }, 'Marc called | Couldn’t connect'],
  [
    'marc',
    { answeredAt: '2027-01-12T15:00:00Z', endedAt: '2027-01-12T15:24:00Z' },
    'Talked with Marc | 24 min',
  ],
])('a call from %s with %j is described as %s', (callerId, fields, expectedText) => {
  const call = { callerId, calleeId: callerId === 'rose' ? 'marc' : 'rose', ...fields };

  expect(describeAsText({ kind: 'call', call })).toBe(expectedText);
});

test.each(REMOTE_SETTING_KEYS)('the remote setting %s has a name', (name) => {
  const item = { kind: 'settings_change', details: { settingNames: [name] } };

  expect(describeActivityItem(item, CONTEXT).details).toHaveLength(1);
});

test.each([{ kind: 'future' }, { kind: 'notification', notification: { kind: 'future' } }])(
  '%j is not a known item',
  (item) => {
    expect(isKnownItem(item)).toBe(false);
  },
);
