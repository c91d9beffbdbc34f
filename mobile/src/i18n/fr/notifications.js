export default {
  title: 'Notifications',
  channelName: 'Histoires, rappels et appels',
  new: 'Nouveau',
  newCount: { one: '1 nouvelle', other: '{{count}} nouvelles' },
  minNewCount: '{{count}} nouvelles ou plus',
  storyDeleted: 'Histoire supprimée',
  offline: 'Vous êtes hors ligne. Les notifications arriveront au retour de la connexion.',
  pageFailed: 'Les notifications plus anciennes n’ont pas pu être chargées.',
  summary: {
    title: 'Des nouvelles de votre famille',
    body: 'Plusieurs notifications sont arrivées en votre absence.',
  },
  empty: {
    title: 'Aucune notification',
    message: 'Les nouvelles histoires, les cœurs et les alertes de l’appareil s’afficheront ici.',
  },
  permission: {
    title: 'Activer les notifications\u00A0?',
    purpose:
      'Sachez quand une histoire est ajoutée, quand on aime la vôtre ou quand un appareil est à recharger.',
    accept: 'Activer',
    dismiss: 'Plus tard',
    denied: 'Les notifications sont désactivées sur ce téléphone. Elles ne s’affichent qu’ici.',
  },
};
