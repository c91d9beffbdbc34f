export default {
  title: 'Cadre photo',
  description: 'Les photos remplissent l’écran après deux minutes d’inactivité',
  close: 'Retour à l’accueil',
};
