export default {
  title: 'Mes histoires',
  page: 'Page {{number}} sur {{total}}',
  newer: { short: 'Récentes', long: 'Plus récentes' },
  older: { short: 'Anciennes', long: 'Plus anciennes' },
  empty: {
    title: 'Pas encore d’histoires',
    message: 'Les photos envoyées par votre famille seront ici.',
  },
};
