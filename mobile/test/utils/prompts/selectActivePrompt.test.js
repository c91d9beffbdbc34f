import { selectActivePrompt } from '../../../src/utils/prompts/selectActivePrompt';

function buildCandidates(...priorities) {
  return priorities.map((priority, index) => ({ priority, index }));
}

function selectCandidate(candidates, overrides) {
  return selectActivePrompt({ candidates, activePrompt: null, hasPlayback: false, ...overrides });
}

test('nothing is active without a candidate', () => {
  expect(selectCandidate([])).toBeNull();
});

test.each([
  ['call', 'routine'],
  ['routine', 'reminder'],
  ['reminder', 'story'],
  ['story', 'note'],
  ['note', 'prompt'],
  ['prompt', 'idle'],
])('%s replaces an active %s', (higherPriority, lowerPriority) => {
  const [lower, higher] = buildCandidates(lowerPriority, higherPriority);

  expect(selectCandidate([lower, higher], { activePrompt: lower })).toBe(higher);
});

test('of two equal candidates the lower index opens, whichever was offered first', () => {
  const [first, second] = buildCandidates('prompt', 'prompt');

  expect(selectCandidate([second, first])).toBe(first);
});

test('an equal candidate does not replace the active prompt', () => {
  const [first, second] = buildCandidates('prompt', 'prompt');

  expect(selectCandidate([first, second], { activePrompt: second })).toBe(second);
});

test('a waiting candidate follows a withdrawn prompt', () => {
  const [withdrawn, waiting] = buildCandidates('call', 'note');

  expect(selectCandidate([waiting], { activePrompt: withdrawn })).toBe(waiting);
});

test.each(['note', 'prompt', 'idle'])('%s does not open during playback', (priority) => {
  expect(selectCandidate(buildCandidates(priority), { hasPlayback: true })).toBeNull();
});

test.each(['call', 'routine', 'reminder', 'story'])('%s opens during playback', (priority) => {
  const [candidate] = buildCandidates(priority);

  expect(selectCandidate([candidate], { hasPlayback: true })).toBe(candidate);
});

test('the active prompt stays during its own speech', () => {
  const [candidate] = buildCandidates('prompt');

  expect(selectCandidate([candidate], { activePrompt: candidate, hasPlayback: true })).toBe(
    candidate,
  );
});
