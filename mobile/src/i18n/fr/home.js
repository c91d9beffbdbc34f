export default {
  featured: {
    byline: 'Par {{name}}',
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
  noticeboard: {
    openHint: 'Ouvre l’aide-mémoire',
    add: 'Remplir l’aide-mémoire',
    examples: 'Les numéros à retenir',
  },
  actions: {
    call: 'Appeler',
    missedCalls: { one: '1 appel manqué', other: '{{count}} appels manqués' },
    messages: 'Messages',
    unreadMessages: { one: '1 nouveau message', other: '{{count}} nouveaux messages' },
  },
};
