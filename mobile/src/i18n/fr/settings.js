export default {
  title: 'Réglages',
  percent: '{{percent}}\u00A0%',
  sections: {
    home: 'Écran d’accueil',
    organizer: 'Pour un proche en visite',
    protection: 'Protection',
    device: 'Cet appareil',
    permissions: 'Reste à autoriser',
  },
  textSize: { title: 'Taille du texte', preview: 'Aperçu', sample: 'Thé au jardin' },
  theme: { title: 'Mode sombre', system: 'Comme l’appareil', light: 'Désactivé', dark: 'Activé' },
  simpleMode: {
    title: 'Mode simple',
    description: 'L’heure, le prochain événement et une histoire',
  },
  weather: {
    title: 'Ville pour la météo',
    none: 'À choisir',
  },
  autoReturn: { title: 'Retour à l’accueil après' },
  voice: {
    title: 'Commandes vocales',
    description: 'Répondre en disant «\u00A0oui\u00A0» ou «\u00A0non\u00A0»',
  },
  permissions: {
    granted: 'Accès autorisé',
    denied: 'Accès bloqué. Appuyez pour l’autoriser dans les réglages de l’appareil.',
    microphone: { title: 'Micro', purpose: 'Appels, réponses à voix haute' },
    camera: { title: 'Caméra', purpose: 'Appels vidéo' },
    notifications: { title: 'Notifications', purpose: 'Rappels, heures d’histoire' },
  },
  setup: {
    title: 'Préparer cet appareil',
    note: 'Pour y revenir, gardez le doigt 2\u00A0secondes en haut à gauche de l’accueil.',
    progress: 'Étapes terminées\u00A0: {{completedCount}} sur {{segmentCount}}',
    pinRequired: 'Obligatoire',
    pinChosen: 'Choisi',
    finish: 'Terminer',
  },
  pin: {
    title: 'Code PIN',
    unlockTitle: 'Saisissez le PIN',
    unlockHint: 'Les réglages sont protégés contre les fausses manœuvres.',
    checkHint: 'Cette action est protégée contre les fausses manœuvres.',
    chooseTitle: 'Choisir un PIN',
    chooseHint: 'Choisissez 4\u00A0chiffres que la famille retiendra.',
    confirmTitle: 'Répétez le PIN',
    confirmHint: 'Saisissez encore une fois les mêmes 4\u00A0chiffres.',
    mismatch: 'Les deux PIN sont différents. Veuillez recommencer.',
    wrong: {
      one: 'PIN incorrect. Il reste un essai.',
      other: 'PIN incorrect. Il reste {{count}}\u00A0essais.',
    },
    lockedTitle: 'Trop d’essais',
    lockedMessage: 'Réessayez dans',
    progress: 'Chiffres saisis\u00A0: {{enteredCount}} sur {{length}}',
    deleteDigit: 'Effacer le dernier chiffre',
    change: 'Changer le PIN',
    changed: 'Le PIN a été changé.',
    remove: 'Retirer le PIN',
    removeTitle: 'Retirer le PIN\u00A0?',
    removeMessage: 'Toute personne qui a cet appareil en main pourra ouvrir les réglages.',
  },
  pinReset: {
    title: 'PIN oublié',
    unknownOwner: 'votre famille',
    introduction: {
      owner: '{{name}} recevra par e-mail un code pour choisir un nouveau PIN.',
      self: 'Vous recevrez par e-mail un code pour choisir un nouveau PIN.',
    },
    codeHint: {
      owner: 'Demandez à {{name}} le code à 6\u00A0chiffres reçu par e-mail.',
      self: 'Saisissez le code à 6\u00A0chiffres reçu par e-mail.',
    },
    sendCode: 'Envoyer le code',
    haveCode: 'J’ai déjà un code',
  },
  homeApp: {
    title: 'Ouvrir au démarrage',
    shortTitle: 'Appli d’accueil',
    on: 'Activé',
    off: 'Désactivé',
    introduction:
      'Faites de Veranda l’application d’accueil. Elle s’ouvrira seule après un redémarrage ou une mise à jour, et le bouton d’accueil y ramènera. Dans la liste d’Android, choisissez Veranda.',
    choose: 'Choisir l’appli',
    confirmation:
      'Veranda est l’application d’accueil. Elle s’ouvre au démarrage et avec le bouton d’accueil.',
    openSystemSettings: 'Ouvrir les paramètres d’Android',
    screenLockNote:
      'Réglez le verrouillage d’Android sur «\u00A0Aucun\u00A0», sinon l’appareil redémarre sur son écran verrouillé.',
    release: 'Remettre l’accueil habituel',
  },
  pinnedMode: {
    title: 'Mode épinglé',
    switch: 'Garder Veranda à l’écran',
    description: 'L’écran reste allumé. Il faut le PIN pour quitter ce mode.',
    statuses: {
      off: 'Désactivé',
      pinned: 'Activé',
      notPinned: 'Encore une étape',
      systemOnly: 'Désactivé, mais l’écran reste épinglé',
    },
    pinNow: 'Épingler l’écran',
    stepsTitle: 'Marche à suivre',
    screenPinning: {
      pinned: 'L’écran est épinglé. Impossible de fermer Veranda par erreur.',
      notPinned: 'Android n’a pas épinglé l’écran\u00A0: on peut encore fermer Veranda.',
      systemOnly:
        'Android épingle encore l’écran. Pour le libérer, balayez vers le haut et maintenez.',
      enable: 'Dans les paramètres d’Android, cherchez et activez l’épinglage d’application.',
      start: 'Activez l’option ci-dessus, puis acceptez la demande d’Android.',
      secure: 'Après un redémarrage, ouvrez Veranda et acceptez de nouveau.',
    },
    guidedAccess: {
      pinned: 'L’accès guidé est actif. Impossible de fermer Veranda par erreur.',
      notPinned:
        'L’accès guidé est inactif\u00A0: on peut encore fermer Veranda. Suivez les étapes ci-dessous.',
      systemOnly:
        'L’accès guidé est encore actif. Pour l’arrêter, appuyez trois fois sur le bouton latéral ou principal.',
      enable: 'Dans l’app Réglages, ouvrez Accessibilité et activez Accès guidé.',
      start: 'Revenez ici, appuyez trois fois sur le bouton latéral ou principal, puis sur Début.',
      secure: 'Choisissez un code d’accès guidé et confiez-le à la famille.',
    },
  },
  pairing: {
    title: 'Saisir un code de jumelage',
    rejected: 'Cet appareil ne reçoit plus les nouvelles de la famille. Jumelez-le de nouveau.',
    confirmTitle: 'Rejoindre le groupe que gère {{ownerName}}\u00A0?',
    confirmMessage: '{{ownerName}} veillera sur cet appareil pour {{seniorName}}.',
    contentMessage:
      'Ses histoires, ses événements et ses fiches passent dans le groupe, où tout le monde les verra.',
    unsentWarning: {
      one: '{{count}} modification n’a pas été envoyée et risque d’être perdue.',
      other: '{{count}} modifications n’ont pas été envoyées et risquent d’être perdues.',
    },
    confirm: 'Jumeler cet appareil',
    success: 'Cet appareil est jumelé.',
  },
  errors: {
    code_of_other_group:
      'Ce code vient d’une autre famille. Sans le PIN, seul un code de la famille de cet appareil fonctionne.',
  },
};
