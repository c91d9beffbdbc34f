export default {
  title: 'Vos données',
  stories: {
    title: 'Vos histoires',
    note: 'Les photos ajoutées aux albums partagés restent dans tous les cas, comme les événements et les fiches.',
    keep: {
      title: 'Les laisser à la famille',
      description: 'Elles gardent votre nom.',
      outcome: 'Vos histoires restent dans la famille.',
    },
    remove: {
      title: 'Les supprimer',
      description: 'Vos enregistrements aussi.',
      outcome: 'Vos histoires sont supprimées pour tout le monde.',
    },
  },
  export: {
    title: 'Tout exporter',
    headline: 'Vos souvenirs sont à vous',
    introduction: 'Gardez-en une copie, en un seul fichier ZIP.',
    contents: {
      originals: { title: 'Photos et vidéos', description: 'Les originaux, par album' },
      recordings: { title: 'Voix enregistrées', description: 'Classées par histoire' },
      text: { title: 'Tous les textes', description: 'Histoires, événements et fiches' },
    },
    action: 'Télécharger',
    sizeNote: 'Le fichier peut être lourd\u00A0: préférez le Wi-Fi.',
    started: 'Le téléchargement continue dans votre navigateur.',
  },
  deletion: {
    title: 'Supprimer mon compte',
    effects: {
      account: {
        title: 'Votre compte',
        description: 'Votre profil, votre photo et votre adresse e-mail sont effacés.',
      },
      content: {
        title: 'Tout le groupe',
        description: 'Histoires, photos, événements et messages sont effacés.',
      },
      device: {
        title: 'L’appareil qu’utilise {{name}}',
        description: 'Il est vidé et déconnecté.',
      },
    },
    member: { action: 'Supprimer le compte', question: 'Supprimer votre compte\u00A0?' },
    group: {
      introduction:
        'Votre groupe ne compte aucun autre membre de la famille\u00A0: il sera supprimé aussi.',
      subscriptionWarning:
        'Cela n’arrête pas un abonnement. Résiliez-le dans votre boutique d’applications.',
      exportFirst: 'Exporter d’abord',
      action: 'Tout supprimer',
      question: 'Supprimer votre compte et le groupe\u00A0?',
      contentWarning: 'Toutes les histoires, les photos et les voix sont effacées de Veranda.',
      deviceWarning: '{{name}} ne les verra plus, et ne recevra plus ni rappels ni appels.',
    },
    irreversible: 'C’est définitif.',
    confirm: 'Oui, supprimer',
    done: 'Votre compte a été supprimé.',
    transferTitle: 'Confiez d’abord le groupe',
    transferMessage:
      'Votre famille s’en sert encore. Appuyez sur le nom d’un membre, choisissez «\u00A0Nommer responsable\u00A0», puis revenez ici.',
  },
  errors: {
    media_unavailable:
      'Veranda n’a pas accès aux photos de votre famille pour le moment. Réessayez plus tard.',
  },
};
