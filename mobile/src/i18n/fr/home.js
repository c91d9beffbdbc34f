export default {
  featured: {
    byline: 'Par {{name}}',
    watch: 'Regarder',
    newStory: 'Nouvelle histoire',
    newStoryFrom: 'Nouveau, par {{name}}',
    showOthers: 'Afficher d’autres histoires',
    empty: 'Quelques photos suffisent pour une histoire. Elle apparaîtra ici.',
    addFirstStory: 'Ajoutez votre première histoire',
    noneFeatured: 'Aucune de vos histoires ne figure à l’accueil pour le moment.',
    openStories: 'Voir vos histoires',
  },
  events: {
    openHint: 'Ouvre l’agenda',
    add: 'Ajouter un événement',
    examples: 'Visites et anniversaires',
  },
  week: {
    title: 'Ma semaine',
    shortTitle: 'Semaine',
    openHint: 'Ouvre Ma semaine',
    read: 'Écouter',
    stopReading: 'Arrêter',
    emptyToday: 'Rien de prévu d’ici la fin de la journée',
    nothingElse: 'Rien d’autre n’est prévu pour les sept prochains jours.',
    empty: {
      title: 'Une semaine tranquille',
      message: 'Rien n’est prévu pour les sept prochains jours.',
    },
  },
  noticeboard: {
    openHint: 'Ouvre l’aide-mémoire',
    add: 'Remplir l’aide-mémoire',
    examples: 'Les numéros à retenir',
  },
  actions: {
    stories: 'Histoires',
    call: 'Appeler',
    missedCalls: { one: '1 appel manqué', other: '{{count}} appels manqués' },
    messages: 'Messages',
    unreadMessages: { one: '1 nouveau message', other: '{{count}} nouveaux messages' },
  },
};
