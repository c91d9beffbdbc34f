export default {
  title: 'Statistiques',
  playsToday: { one: 'Lecture aujourd’hui', other: 'Lectures aujourd’hui' },
  playsInPeriod: 'En 30 jours',
  playCount: { zero: 'Aucune lecture', one: '1 lecture', other: '{{count}} lectures' },
  senior: {
    today: 'Lectures par {{name}} aujourd’hui',
    period: 'Lectures par {{name}} en 30 jours',
    playCount: {
      zero: 'Aucune lecture par {{name}}',
      one: '1 lecture par {{name}}',
      other: '{{count}} lectures par {{name}}',
    },
  },
  family: {
    legend: 'La famille',
    playCount: '{{count}} par la famille',
    extraCount: '+{{count}} par la famille',
  },
  topStories: 'Les plus regardées',
  offline: 'Vous êtes hors ligne. Il peut manquer des lectures récentes.',
  chart: {
    title: 'Lectures par jour',
    summary:
      'Lectures par jour. Aujourd’hui\u00A0: {{todayCount}}. Maximum\u00A0: {{peakCount}}, le {{peakDate}}. Afficher chaque jour.',
  },
  empty: {
    title: 'Aucune lecture en 30 jours',
    message: 'Chaque histoire regardée sera comptée ici.',
    action: 'Voir les histoires',
  },
};
