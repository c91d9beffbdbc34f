export default {
  channelName: 'Histoires, rappels et appels',
  summary: {
    title: 'Des nouvelles de votre famille',
    body: 'Plusieurs notifications sont arrivées en votre absence.',
  },
  permission: {
    title: 'Activer les notifications\u00A0?',
    purpose:
      'Sachez quand on vous répond, quand une histoire est ajoutée ou quand un appareil est à recharger.',
    accept: 'Activer',
    dismiss: 'Plus tard',
    denied:
      'Les notifications sont désactivées sur ce téléphone. Les nouvelles ne s’affichent que dans Veranda.',
  },
};
