export default {
  offline: 'Vous êtes hors ligne. Reconnectez-vous pour faire des changements ici.',
  offer: {
    title: 'Forfaits',
    headline: 'Soyez là, même de loin',
    headlineWithName: 'Soyez là pour {{name}}',
    tagline: 'Un forfait pour toute la famille.',
    tabs: { share: 'Partage', share_messaging: '+ Messages' },
    buy: { share: 'Choisir Partage', share_messaging: 'Choisir Partage + Messages' },
    currentPlan: 'Votre forfait actuel',
    restore: 'Restaurer un achat',
    askOwner: '{{name}} est responsable du groupe et peut prendre un forfait pour tout le monde.',
    freeFeatures: 'Les histoires, le calendrier et les mémos restent gratuits, sans publicité.',
    terms:
      'Votre boutique d’applications affiche le prix avant le paiement. Le forfait se renouvelle jusqu’à ce que vous l’y résiliiez.',
  },
  benefits: {
    calls: { title: 'Appels audio et vidéo', description: 'Sans limite de durée' },
    guidedSessions: { title: 'Regarder ensemble', description: 'Vous tournez les pages' },
    invites: { title: 'Famille et amis', description: 'Invitez tous vos proches' },
    cloudStories: { title: 'Albums en ligne', description: 'Racontez-les à distance' },
    messages: {
      title: 'Un numéro pour les textos',
      description: 'Textos et photos en grand. Canada, Royaume-Uni et États-Unis seulement.',
    },
  },
  purchaseResults: {
    none: 'Aucun forfait Veranda à restaurer pour ce compte.',
    active: 'Votre forfait est actif pour toute la famille.',
    grace: 'Votre forfait fonctionne, mais son renouvellement a échoué.',
    expired: 'Ce forfait a pris fin. Prenez-en un nouveau pour continuer.',
  },
  errors: {
    billing_unavailable:
      'L’achat n’est pas disponible dans l’application pour le moment. L’équipe qui gère Veranda pour vous peut activer un forfait.',
    invalid_receipt:
      'La boutique n’a pas confirmé cet achat. Essayez «\u00A0Restaurer un achat\u00A0».',
    receipt_in_use: 'Cet achat couvre déjà un autre groupe familial.',
  },
};
