export default {
  yourName: 'Votre nom',
  language: 'Langue',
  pairingCode: 'Code de jumelage',
  incompleteCode: 'Saisissez les {{length}} caractères du code.',
  signIn: {
    tagline: 'Votre famille, toujours tout près',
    title: 'Connexion',
    email: 'Adresse e-mail',
    emailHint: 'Aucun mot de passe à retenir.',
    sendCode: 'Recevoir un code',
    havePairingCode: 'J’ai un code de jumelage',
    codeTitle: 'Consultez vos e-mails',
    codeSent: 'Code à 6 chiffres envoyé à',
    code: 'Code à 6 chiffres',
    resendCode: 'Renvoyer un code',
    codeResent: 'Un nouveau code est en route.',
    changeEmail: 'Changer d’adresse',
  },
  codeEntry: {
    title: 'Saisissez le code',
    hint: 'Votre famille obtient ce code dans Veranda, sur son téléphone.',
    linkHint: 'Le code est déjà saisi. Appuyez sur Continuer pour préparer cet appareil.',
    useEmail: 'Se connecter par e-mail',
  },
  enrol: {
    title: 'Bienvenue',
    introduction: 'Quelques questions, et c’est prêt.',
    role: 'Qui utilise cet appareil\u00A0?',
    roles: {
      family: {
        title: 'Un proche',
        description: 'Je partage des photos et j’organise les journées.',
      },
      senior: {
        title: 'Une personne aînée',
        description: 'Un seul écran, avec les histoires et la journée.',
      },
    },
  },
  profile: {
    title: 'Votre profil',
    addPhoto: 'Ajouter une photo',
    changePhoto: 'Changer de photo',
    removePhoto: 'Retirer la photo',
    removePhotoTitle: 'Retirer votre photo\u00A0?',
    removePhotoMessage: 'Votre famille verra vos initiales à la place.',
    relationship: 'Lien de parenté',
    relationshipHint: 'Un petit rappel de qui vous êtes, affiché avec votre nom.',
    relationshipPreview: 'Affiché avec votre nom\u00A0: «\u00A0{{relationship}}\u00A0».',
  },
  signOut: {
    action: 'Se déconnecter',
    anyway: 'Se déconnecter quand même',
    title: 'Déconnecter cet appareil\u00A0?',
    message: {
      zero: 'Vos histoires et vos photos restent à votre famille. Vous pourrez revenir à tout moment.',
      one: '{{count}} modification n’a pas été envoyée. Elle sera perdue si vous vous déconnectez.',
      other:
        '{{count}} modifications n’ont pas été envoyées. Elles seront perdues si vous vous déconnectez.',
    },
  },
  signOutOthers: {
    action: 'Déconnecter mes autres appareils',
    hint: 'En cas de téléphone perdu',
    title: 'Déconnecter vos autres appareils\u00A0?',
    message:
      'Leurs modifications non envoyées seront perdues. Ils seront vidés dès qu’ils seront en ligne. Celui-ci reste connecté.',
    confirm: 'Les déconnecter',
    done: 'Vos autres appareils sont déconnectés.',
  },
  signOutReasons: {
    removed:
      'Vous ne faites plus partie du groupe, sur décision de son responsable. Pour revenir, demandez une invitation ou un code de jumelage.',
    signed_out_remotely: 'Cet appareil a été déconnecté depuis un autre de vos appareils.',
    unpaired: 'Votre famille a dissocié cet appareil. Demandez-lui un nouveau code de jumelage.',
    replaced:
      'Un autre appareil a remplacé celui-ci. Pour le réutiliser, demandez un nouveau code de jumelage à votre famille.',
    account_deleted: 'Votre compte a été supprimé.',
    group_deleted: 'Le groupe de votre famille a été supprimé.',
    token_rejected: 'Veuillez vous reconnecter. Vos modifications non envoyées sont conservées.',
  },
  pairing: {
    title: 'Jumeler un appareil',
    ownerOnly: 'Le proche responsable du groupe peut jumeler un appareil depuis son téléphone.',
    introduction: 'Pour qui est l’appareil\u00A0? Il ne lui faut ni e-mail ni mot de passe.',
    replaceIntroduction: 'L’ancien appareil sera déconnecté dès que le nouveau sera jumelé.',
    seniorName: 'Son nom',
    seniorLanguage: 'Sa langue',
    createCode: 'Obtenir un code',
    qrCode: 'Code QR du lien de jumelage',
    expiry: 'Valable une fois, jusqu’à {{time}}',
    stepsTitle: 'Sur l’appareil destiné à {{name}}',
    typeStep: 'Ouvrez Veranda, puis «\u00A0J’ai un code de jumelage\u00A0».',
    scanStep: 'Ou scannez le carré avec sa caméra.',
    shareLink: 'Partager le lien',
    shareMessage:
      'Sur l’appareil destiné à {{name}}, saisissez le code {{code}} dans Veranda ou ouvrez ce lien\u00A0: {{link}}',
    expired: 'Ce code a expiré.',
    renewCode: 'Obtenir un nouveau code',
    waitingTitle: 'En attente de l’appareil destiné à {{name}}',
    waitingMessage:
      'Le code a été accepté, mais l’appareil ne s’est pas encore connecté. S’il affiche une erreur, vérifiez son Wi-Fi et saisissez de nouveau le même code.',
    successTitle: 'Tout est prêt pour {{name}}',
    successMessage:
      'Vos histoires, événements et fiches arrivent désormais tout seuls sur cet appareil.',
    pairedTitle: 'Appareil jumelé',
    pairedSince: 'Appareil jumelé le {{date}}',
    replace: 'Remplacer l’appareil',
    replaceHint: 'Les histoires et l’historique sont conservés.',
    unpair: 'Dissocier',
    unpairTitle: 'Dissocier l’appareil\u00A0?',
    unpairMessage:
      '{{name}} n’y verra plus rien tant qu’un nouveau code n’y sera pas saisi. Vos histoires sont conservées.',
    unpairMessageWithEmail:
      'L’appareil sera vidé. Les histoires, les fiches et les cœurs restent dans le groupe\u00A0: {{name}} les retrouvera en se connectant par e-mail ou avec un nouveau code. Pour couper aussi cet accès, retirez {{name}} du groupe.',
    unpaired: 'L’appareil est dissocié.',
  },
};
