export default { title: 'Réglages' };
