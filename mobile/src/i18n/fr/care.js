export default {
  status: {
    title: 'Chez {{name}}',
    online: 'En ligne',
    onlineWithBattery: 'En ligne · Batterie\u00A0{{percent}}\u00A0%',
    lastSeen: 'Dernier contact {{time}}',
    whenLastSeen: 'Au dernier contact',
    offlineAdvice:
      'Demandez à un proche de vérifier que l’appareil est branché, que le Wi-Fi fonctionne et que Veranda est à l’écran.',
    viewerOffline: 'Vous êtes hors ligne\u00A0: ces informations ne sont peut-être plus à jour.',
    noReportTitle: 'Pas encore de nouvelles',
    noReportMessage:
      'Ouvrez Veranda sur l’appareil jumelé, connecté à Internet, et il apparaîtra ici.',
    battery: {
      title: 'Batterie {{percent}}\u00A0%',
      charging: 'Appareil branché',
      discharging: 'Appareil débranché',
      low: 'Faible. Il faut brancher l’appareil.',
    },
    pinned: 'Activé. Veranda reste à l’écran.',
    notPinned: 'Désactivé. On peut fermer Veranda par erreur.',
    afterRestart: 'Au démarrage',
    homeApp: 'Veranda s’ouvre sans aide.',
    notHomeApp: 'Quelqu’un doit ouvrir Veranda.',
    spokenAnswers: {
      working: 'Ça fonctionne',
      untried: 'À essayer',
      not_working:
        'En panne. Les boutons fonctionnent. Les réglages de l’appareil disent pourquoi.',
      off: 'Désactivées',
    },
    permissions: 'Autorisations',
    allPermissions: 'Tout est autorisé',
    missingPermissions: 'À autoriser sur l’appareil\u00A0: {{names}}',
    permissionWarning: {
      one: 'Il manque une autorisation',
      other: 'Il manque {{count}} autorisations',
    },
    newestStory: 'Dernière histoire',
    downloaded: 'Téléchargée',
    notDownloaded: 'Pas encore téléchargée',
  },
  remote: {
    title: 'Réglages à distance',
    description: 'Taille du texte, langue, heures calmes…',
    upToDate: 'Appareil à jour',
    waiting: 'En attente…',
    waitingOffline: 'En attente de sa reconnexion',
    applied: 'Appliqué {{time}}',
    failed: 'Modification non envoyée',
    viewerOffline: 'Vous êtes hors ligne. Il faut une connexion pour modifier ces réglages.',
    deviceOnlyNote:
      'Le PIN, le mode épinglé et la réponse automatique se règlent uniquement sur l’appareil.',
  },
  quietHours: {
    title: 'Heures calmes',
    description: 'Une horloge tamisée, sans histoire proposée',
    start: 'À partir de',
    end: 'Jusqu’à',
    sameTime: 'Choisissez deux heures différentes. Ce changement n’est pas enregistré.',
  },
  errors: {
    invalid_quiet_hours:
      'Quelqu’un vient de modifier les heures calmes. Vérifiez-les et réessayez.',
  },
  night: {
    titles: {
      beforeDawn: 'C’est la nuit',
      morning: 'C’est le matin',
      afternoon: 'C’est l’après-midi',
      evening: 'C’est le soir',
      night: 'C’est la nuit',
    },
    hint: 'Touchez l’écran pour le rallumer',
  },
  autoAnswer: {
    title: 'Réponse automatique',
    off: 'Désactivée',
    introduction:
      'L’appareil répond seul aux proches choisis, après un décompte vocal de 10\u00A0secondes. On peut toujours refuser.',
    members: 'Répondre à',
    note: 'Jamais pendant les heures calmes.',
    empty: 'Une fois cet appareil jumelé avec votre famille, vous pourrez choisir à qui il répond.',
    confirmTitle: 'Toujours répondre à {{name}}\u00A0?',
    confirmMessage:
      '{{name}} pourra voir et entendre cette pièce sans que personne n’appuie sur Répondre. Demandez d’abord l’accord de la personne qui vit ici.',
    confirm: 'Activer',
  },
};
