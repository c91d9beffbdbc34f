export default {
  featured: {
    byline: 'Par {{name}}',
    empty: 'Quelques photos suffisent pour une histoire. Elle apparaîtra ici.',
    addFirstStory: 'Ajoutez votre première histoire',
    noneFeatured: 'Aucune de vos histoires ne figure à l’accueil pour le moment.',
    openStories: 'Voir vos histoires',
  },
};
