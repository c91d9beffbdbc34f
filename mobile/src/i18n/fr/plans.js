export default {
  title: 'Groupe et forfait',
  offline: 'Vous êtes hors ligne. Il faut une connexion pour continuer.',
  unsentChanges: {
    one: '{{count}} modification faite sur cet appareil n’a pas été envoyée et serait perdue.',
    other:
      '{{count}} modifications faites sur cet appareil n’ont pas été envoyées et seraient perdues.',
  },
  seePlans: 'Voir les forfaits',
  names: {
    none: 'Forfait gratuit',
    share: 'Forfait Partage',
    share_messaging: 'Partage + Messages',
  },
  statuses: { active: 'Actif', grace: 'Non renouvelé', expired: 'Terminé' },
  statusDescriptions: {
    none: 'Prenez un forfait pour appeler, regarder des histoires ensemble et inviter vos proches.',
    active: 'Tout le monde en profite jusqu’au {{date}}.',
    grace: 'Tout fonctionne jusqu’au {{date}}. Renouvelez-le d’ici là pour garder les appels.',
    expired: 'Les appels ont cessé le {{date}}. Vos histoires et vos proches sont toujours là.',
  },
  members: {
    title: 'Membres',
    open: 'Voir les membres',
    self: '{{name}} (vous)',
    roles: { owner: 'Responsable', family: 'Famille', senior: 'Personne aînée' },
  },
  transfer: {
    action: 'Nommer responsable',
    title: 'Confier le groupe à {{name}}\u00A0?',
    message:
      '{{name}} gérera les membres, l’appareil jumelé et le forfait. Vous restez dans le groupe. Un abonnement que vous payez continue jusqu’à sa résiliation dans votre boutique d’applications.',
    done: '{{name}} est maintenant responsable du groupe.',
  },
  removePhoto: {
    title: '{{name}}\u00A0: retirer sa photo\u00A0?',
    message: 'Ses initiales s’afficheront à la place.',
  },
  removeMember: {
    action: 'Retirer du groupe',
    title: 'Retirer {{name}}\u00A0?',
    message:
      '{{name}} perd tout de suite l’accès au groupe. Ses histoires restent dans la famille.',
    done: '{{name}} ne fait plus partie du groupe.',
  },
  removeSenior: {
    action: 'Retirer du groupe',
    title: 'Retirer {{name}}\u00A0?',
    message:
      '{{name}} ne recevra plus d’histoires, de rappels ni d’appels, et son appareil sera vidé tout de suite. Vos histoires restent ici.',
    messageWithEmail:
      'Son appareil sera vidé tout de suite, et son compte repartira de zéro. Les histoires, événements et fiches restent ici, y compris ceux apportés par {{name}}.',
    done: '{{name}} ne fait plus partie du groupe.',
  },
  leave: {
    title: 'Quitter le groupe',
    question: 'Quitter ce groupe\u00A0?',
    confirm: 'Quitter',
    done: 'Vous avez quitté le groupe.',
    effects: {
      access: {
        title: 'Vous perdez l’accès',
        description: 'Pour revenir, il faudra une nouvelle invitation.',
      },
      account: {
        title: 'Vous gardez votre compte',
        description: 'Il repart dans un groupe vide, bien à vous.',
      },
    },
  },
  country: {
    section: 'Lieu de vie',
    title: 'Pays',
    question: 'Où vit votre proche\u00A0?',
    questionWithName: 'Où vit {{name}}\u00A0?',
    search: 'Rechercher',
    noMatch: 'Aucun pays ne porte ce nom. Essayez ses premières lettres.',
  },
  invite: {
    title: 'Inviter un proche',
    introduction:
      'Cette personne verra vos histoires et votre agenda, pourra y contribuer et appeler.',
    email: 'Son adresse e-mail',
    language: 'Sa langue',
    lifetime: 'L’invitation est valable 7 jours, pour cette adresse seulement.',
    seniorNote:
      'La personne aînée n’en a pas besoin\u00A0: jumelez son appareil dans l’onglet Famille.',
    send: 'Envoyer l’invitation',
    sent: 'L’invitation est en route.',
    sentToSenior:
      'Cette adresse a un compte de personne aînée\u00A0: il lui faut un code de jumelage.',
  },
  sentInvites: {
    title: 'Invitations',
    pending: 'Jusqu’au {{date}}',
    expired: 'Expirée le {{date}}',
    senior: 'Ne peut pas accepter\u00A0: un compte de personne aînée demande un code de jumelage',
    resend: 'Renvoyer',
    revoke: 'Annuler l’invitation',
    revoked: 'L’invitation est annulée.',
    loadFailed: 'Impossible de charger vos invitations.',
  },
  receivedInvite: {
    title: 'Invitation',
    headline: '{{name}} vous invite à rejoindre la famille',
    open: 'Voir l’invitation',
    benefits: {
      stories: { title: 'Photos et histoires', description: 'Les leurs et les vôtres' },
      calendar: { title: 'Un seul agenda', description: 'Pour s’organiser ensemble' },
    },
    accept: 'Rejoindre la famille',
    acceptQuestion: 'Rejoindre {{name}} et son groupe\u00A0?',
    confirmAccept: 'Oui, rejoindre',
    accepted: 'Bienvenue dans la famille\u00A0!',
    decline: 'Non, merci',
    declineQuestion: 'Refuser l’invitation\u00A0?',
    declineMessage: 'Si vous changez d’avis, {{name}} devra vous inviter de nouveau.',
    confirmDecline: 'Refuser',
    declined: 'L’invitation est refusée.',
    consequences: {
      soleMember:
        'Vos histoires, photos, événements et fiches vous suivent, et tout le groupe les verra.',
      member:
        'Vous quittez votre groupe actuel. Les histoires et les photos que vous y avez ajoutées y restent.',
      ownerWithFamily:
        'Vous êtes responsable d’un groupe qui a d’autres membres. Confiez-le d’abord à l’un d’eux, puis revenez ici.',
      ownerWithSenior:
        'Vous veillez sur une personne aînée dans votre propre groupe. Confiez-le d’abord à un proche, ou retirez-en cette personne.',
    },
    seniorAccount:
      '{{name}} vous invite, mais un compte de personne aînée ne peut pas accepter d’invitation. Demandez un code de jumelage à {{name}}, puis saisissez-le dans les réglages.',
    familyOnly:
      'Ceci est réservé à la famille. L’appareil d’une personne aînée utilise un code de jumelage.',
    unavailableTitle: 'Aucune invitation ici',
    unavailable:
      'L’invitation a déjà servi, a été annulée, a expiré ou concerne une autre adresse. Vous utilisez {{email}}',
  },
  enrolment: {
    question: 'On vous invite\u00A0! Voulez-vous accepter\u00A0?',
    join: 'Rejoindre {{name}} et sa famille',
    ownGroup: 'Pas maintenant',
    required: 'Veuillez faire un choix.',
    seniorNote:
      'C’est l’appareil de la personne aînée\u00A0? Appuyez sur «\u00A0Changer d’adresse\u00A0», puis sur «\u00A0J’ai un code de jumelage\u00A0».',
    withdrawn:
      'L’invitation a été annulée ou a expiré. Vous pouvez continuer, et rejoindre la famille plus tard avec une nouvelle invitation.',
  },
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
    freeFeatures: 'Les histoires, l’agenda et l’aide-mémoire restent gratuits, sans publicité.',
    terms:
      'Votre boutique d’applications affiche le prix avant le paiement. Le forfait se renouvelle automatiquement et se résilie au même endroit.',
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
    already_member: 'Cette personne fait déjà partie de votre groupe.',
    invite_expired: 'Cette invitation a expiré. Demandez-en une nouvelle.',
    ownership_transfer_required: 'Confiez d’abord le groupe à un autre membre de la famille.',
    billing_unavailable:
      'L’achat n’est pas disponible dans l’application pour le moment. L’équipe qui gère Veranda pour vous peut activer un forfait.',
    invalid_receipt:
      'La boutique n’a pas confirmé cet achat. Essayez «\u00A0Restaurer un achat\u00A0».',
    receipt_in_use: 'Cet achat couvre déjà un autre groupe familial.',
  },
};
