export default {
  title: 'Stats',
  playsToday: { one: 'Play today', other: 'Plays today' },
  playsInPeriod: 'In 30 days',
  playCount: { zero: 'No plays', one: '1 play', other: '{{count}} plays' },
  senior: {
    today: '{{name}}’s plays today',
    period: '{{name}}’s plays in 30 days',
    playCount: {
      zero: 'No plays by {{name}}',
      one: '1 play by {{name}}',
      other: '{{count}} plays by {{name}}',
    },
  },
  family: {
    legend: 'The family',
    playCount: '{{count}} by the family',
    extraCount: '+{{count}} by the family',
  },
  topStories: 'Top stories',
  offline: 'You’re offline. Recent plays may be missing.',
  chart: {
    title: 'Plays per day',
    summary:
      'Plays per day. Today: {{todayCount}}. Highest: {{peakCount}}, on {{peakDate}}. Show every day.',
  },
  empty: {
    title: 'No plays in 30 days',
    message: 'Each time a story is watched, you’ll see it here.',
    action: 'Go to Stories',
  },
};
