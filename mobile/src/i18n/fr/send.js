export default {
  title: 'Envoyer à {{name}}',
  untitled: 'Faire un envoi',
  camera: 'Caméra',
  allPhotos: 'Photos',
  voice: 'Voix',
  voiceMessage: 'Message vocal',
  message: 'Message',
  tooLong: 'Trop long\u00A0: {{length}} caractères sur {{maxLength}}.',
  placeholders: { note: 'Écrire un mot…', story: 'Quelques mots…' },
  submit: {
    empty: 'Envoyer',
    note: 'Envoyer le mot',
    voice: 'Envoyer le message',
    photo: { one: 'Envoyer 1 photo', other: 'Envoyer {{count}} photos' },
    video: { one: 'Envoyer 1 vidéo', other: 'Envoyer {{count}} vidéos' },
    mixed: 'Envoyer les {{count}}',
  },
  recorder: {
    hint: 'Parlez naturellement, comme au téléphone.',
    removeMessage: 'Votre message partira sans votre voix.',
  },
  cameraDenied: 'Pour prendre une photo, autorisez la caméra dans les réglages de cet appareil.',
  cameraFailed: 'La caméra ne s’est pas ouverte. Veuillez réessayer.',
  shareFailed: 'Veranda n’a pas pu ouvrir ce que vous avez partagé. Partagez-le de nouveau.',
  leftOut: {
    one: 'Un fichier a été laissé de côté. {{reason}}',
    other: '{{count}} fichiers ont été laissés de côté. {{reason}}',
  },
  gallery: {
    favorites: 'Favoris',
    undetermined:
      'Vos photos récentes peuvent s’afficher ici. Seules celles que vous choisissez sont envoyées.',
    allow: 'Afficher mes photos',
    denied:
      'Veranda ne peut pas afficher vos photos récentes. Choisissez-en avec «\u00A0Photos\u00A0», ou autorisez-les dans les réglages de cet appareil.',
    limited:
      'Voici les photos que vous avez autorisées. Les autres sont dans «\u00A0Photos\u00A0».',
    empty: 'Il n’y a pas encore de photo sur cet appareil. Prenez-en une, ou envoyez un mot.',
  },
  duration: {
    title: 'Afficher ce mot',
    options: {
      1: 'Jusqu’à ce soir',
      2: 'Jusqu’à demain soir',
      3: 'Pendant 3 jours',
      7: 'Pendant une semaine',
    },
    summaries: {
      1: 'Affiché jusqu’à ce soir',
      2: 'Affiché jusqu’à demain soir',
      3: 'Affiché pendant 3 jours',
      7: 'Affiché pendant une semaine',
    },
    late: 'Il est {{time}} là-bas, et ce mot s’efface à minuit. Le prolonger\u00A0?',
  },
  states: {
    sending: 'Envoi en cours…',
    offline: 'Partira au retour de la connexion',
    sent: 'Envoyé, {{name}} ne l’a pas encore reçu',
    noDevice: 'Enregistré. Aucun appareil n’est encore jumelé.',
    delivered: 'Arrivé chez {{name}}',
    expired: 'Expiré sans confirmation de lecture',
    seenToday: 'Vu à {{time}}',
    seenYesterday: 'Vu hier à {{time}}',
    seniorTime: '{{time}}, heure locale chez {{name}}',
    seenOn: 'Vu le {{date}}',
  },
  sent: {
    title: 'Vos envois',
    latestStory: 'Votre dernier envoi',
    latestNote: 'Votre dernier mot',
    empty: 'Vos photos et vos mots s’affichent ici, avec l’heure où ils ont été vus.',
  },
  note: {
    listTitle: 'Petits mots',
    cardsTitle: 'Fiches',
    until: 'Jusqu’au {{date}}',
    withdraw: 'Retirer',
    withdrawTitle: 'Retirer ce mot\u00A0?',
    withdrawMessage: 'Il disparaîtra de chaque appareil dès que celui-ci sera connecté.',
    withdrawSeen: 'Il a déjà été vu. Il ne sera plus affiché.',
    withdrawConfirm: 'Retirer le mot',
    withdrawn: 'Mot retiré',
  },
  album: {
    offer: '{{name}} voit les photos d’un album une fois qu’elles sont dans une histoire.',
    show: 'Montrer cet album à {{name}}',
    shown:
      'L’histoire «\u00A0{{title}}\u00A0» montre cet album, ainsi que les photos ajoutées plus tard.',
  },
  fallbackTitle: 'Envoyé le {{date}}',
  suggestedTitle: 'Utiliser «\u00A0{{title}}\u00A0»',
  errors: {
    slow_motion_video:
      'Pour envoyer un ralenti, choisissez-le avec «\u00A0Photos\u00A0» sur l’écran d’envoi, ou ajoutez-le à un album.',
  },
};
