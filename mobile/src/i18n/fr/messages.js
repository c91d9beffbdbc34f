export default {
  title: 'Messages',
  readAloud: 'Écouter',
  stopReading: 'Arrêter',
  unknownSender: 'Expéditeur inconnu',
  unknownSenderAdvice: 'Parlez-en à vos proches avant d’y donner suite.',
  rejected: {
    photo: {
      one: 'Ce message contient une photo impossible à afficher.',
      other: 'Ce message contient {{count}} photos impossibles à afficher.',
    },
    video: {
      one: 'Ce message contient une vidéo impossible à lire ici.',
      other: 'Ce message contient {{count}} vidéos impossibles à lire ici.',
    },
    audio: {
      one: 'Ce message contient un fichier audio impossible à écouter ici.',
      other: 'Ce message contient {{count}} fichiers audio impossibles à écouter ici.',
    },
    contact: {
      one: 'Ce message contient une fiche de contact impossible à afficher.',
      other: 'Ce message contient {{count}} fiches de contact impossibles à afficher.',
    },
    calendar: {
      one: 'Ce message contient un rendez-vous impossible à afficher.',
      other: 'Ce message contient {{count}} rendez-vous impossibles à afficher.',
    },
    document: {
      one: 'Ce message contient un document impossible à afficher.',
      other: 'Ce message contient {{count}} documents impossibles à afficher.',
    },
    unknown: {
      one: 'Une pièce jointe ne peut pas être affichée.',
      other: '{{count}} pièces jointes ne peuvent pas être affichées.',
    },
  },
  offline: 'Vous êtes hors ligne. Il faut une connexion pour modifier ces réglages.',
  empty: {
    title: 'Aucun message',
    message: 'Les messages et les photos qu’on vous envoie apparaîtront ici.',
  },
  removed: { title: 'Ce message a été retiré', action: 'Voir mes autres messages' },
  speech: {
    link: 'Un lien Internet.',
    namedSender: '{{name}} vous a envoyé un message.',
    unknownSender: 'Un message d’un expéditeur inconnu.',
    photos: { one: 'Il contient une photo.', other: 'Il contient {{count}} photos.' },
  },
  prompt: { subject: 'vous a écrit', question: 'Lire le message\u00A0?' },
  inbox: {
    read: 'Lu',
    unread: 'Pas encore lu',
    nameOrBlock: 'Nommer ou bloquer',
    empty: 'Donnez le numéro à la famille et aux amis. Ils n’ont rien à installer.',
  },
  deletion: {
    label: 'Supprimer le message envoyé par {{name}}',
    question: 'Supprimer ce message\u00A0?',
    message:
      'Le message envoyé par {{name}} disparaîtra pour toute la famille. Le numéro ne sera pas bloqué.',
    done: 'Message supprimé',
  },
  number: {
    title: 'Numéro pour les textos',
    get: 'Obtenir un numéro',
    keep: 'Garder ce numéro',
    share: 'Partager le numéro',
    shareText:
      'Envoyez vos textos et vos photos au {{number}}. Ils s’afficheront en grand sur Veranda.',
    paused: 'Les messages sont suspendus, car le forfait ne les comprend plus.',
    release: 'Les messages sont suspendus. Ce numéro sera libéré le {{date}}.',
    notes: {
      assigned: 'Il reçoit les textos et les photos, mais pas les appels.',
      available: 'Recevez des textos et des photos de n’importe quel téléphone.',
      countries:
        'Les numéros sont proposés uniquement au Canada, au Royaume-Uni et aux États-Unis.',
      none: 'Ce groupe n’a pas de numéro.',
      ownerRequired: 'La personne responsable du groupe peut obtenir un numéro.',
      planRequired:
        'Avec Partage + Messages, recevez des textos et des photos de n’importe quel téléphone.',
      unavailable: 'Cette information s’affichera au retour de la connexion.',
    },
  },
  senders: {
    title: 'Expéditeurs',
    add: 'Ajouter un numéro',
    blocked: 'Bloqué',
    namedOnly: 'Numéros nommés seulement',
    namedOnlyNote:
      'Avec cette option, les autres messages attendent que vous nommiez leur expéditeur.',
    empty: 'Ajoutez vos proches pour que leurs messages arrivent avec un nom.',
  },
  editor: {
    title: 'Expéditeur',
    latest: 'Dernier message',
    number: 'Numéro de téléphone',
    numberHint: 'Pour un autre pays, commencez par + et son indicatif.',
    name: 'Nom',
    nameHint: 'Affiché et prononcé avec chaque message.',
    nameRequired: 'Indiquez un nom ou bloquez le numéro.',
    block: 'Bloquer ce numéro',
    blockNote: 'Ses anciens messages sont masqués et les nouveaux ne sont pas conservés.',
    saved: 'Expéditeur enregistré',
    delete: 'Supprimer ce numéro',
    deleteQuestion: 'Supprimer ce numéro\u00A0?',
  },
  errors: {
    country_not_supported: 'Aucun numéro n’est proposé dans le pays de ce groupe.',
    sender_exists:
      'Ce numéro est déjà dans votre liste, sous «\u00A0{{name}}\u00A0». Ouvrez-le pour le modifier.',
    invalid_phone_number:
      'Vérifiez le numéro et son indicatif. Pour un autre pays, commencez par +.',
    no_number_available:
      'Aucun numéro n’est libre dans votre pays pour le moment. Réessayez plus tard.',
  },
};
