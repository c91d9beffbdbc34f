import arrivals from './prompts/arrivals';
import notes from './prompts/notes';
import replies from './prompts/replies';

export default {
  arrivals,
  notes,
  replies,
  voiceHints: {
    yesNo: 'Dites «\u00A0oui\u00A0» ou «\u00A0non\u00A0»',
    acknowledge: 'Dites «\u00A0d’accord\u00A0»',
    call: 'Dites «\u00A0répondre\u00A0» ou «\u00A0refuser\u00A0»',
    doneLater: 'Dites «\u00A0c’est fait\u00A0» ou «\u00A0plus tard\u00A0»',
  },
  setup: {
    title: 'Réponses à voix haute',
    summaries: {
      untried: 'À essayer',
      working: 'Ça fonctionne',
      notWorking: 'Ne fonctionne pas encore',
    },
    introductions: {
      device:
        'Veranda n’écoute une réponse qu’après avoir posé une question. Ce son reste sur cet appareil.',
      server:
        'Veranda n’écoute une réponse qu’après avoir posé une question. L’analyse en ligne est autorisée.',
    },
    try: 'Essayer',
    tryAgain: 'Réessayer',
    hint: 'Dites «\u00A0oui\u00A0»',
    download: 'Télécharger',
    notices: {
      heard: 'Veranda vous entend. Les réponses à voix haute fonctionnent.',
      silent: 'Veranda n’a pas entendu de «\u00A0oui\u00A0». Vérifiez que rien ne couvre le micro.',
      denied: 'Autorisez le micro et la reconnaissance vocale dans les réglages de l’appareil.',
      offline:
        'Il faut une connexion à cet appareil pour reconnaître la parole. Les boutons fonctionnent toujours.',
      dictation:
        'Cet appareil ne reconnaît pas encore le français. Dans l’app Réglages, ouvrez Général, puis Clavier. Activez Dictée, avec le français parmi ses langues, et restez en Wi-Fi pendant le téléchargement. Certains appareils anciens n’y arrivent qu’en ligne.',
      download:
        'Cet appareil doit télécharger le français pour reconnaître seul la parole. Cela peut prendre quelques minutes en Wi-Fi.',
      onlineOnly:
        'Cet appareil ne peut pas reconnaître seul la parole. Autorisez l’analyse en ligne ci-dessous, ou répondez avec les boutons.',
      service:
        'La reconnaissance vocale n’a pas démarré. Dans les paramètres d’Android, cherchez «\u00A0saisie vocale\u00A0» et choisissez un service.',
      unsupported: 'Cet appareil ne reconnaît pas la parole. Répondez avec les boutons.',
    },
    online: {
      title: 'Autoriser l’analyse en ligne',
      disclosures: {
        apple:
          'Si vous l’autorisez et que l’appareil ne reconnaît pas seul une réponse, le son de la pièce est envoyé à Apple tant que Veranda attend cette réponse. Cela comprend toute personne qui parle à proximité.',
        android:
          'Si vous l’autorisez et que l’appareil ne reconnaît pas seul une réponse, le son de la pièce est envoyé à l’entreprise qui fournit son service vocal, souvent Google, tant que Veranda attend cette réponse. Cela comprend toute personne qui parle à proximité.',
      },
      confirmTitle: 'Envoyer le son de la pièce en ligne\u00A0?',
      confirm: 'J’accepte',
    },
  },
  story: {
    question: 'Regarder une histoire\u00A0?',
    author: 'Par {{name}}',
    summary: '{{title}}, par {{name}}.',
  },
};
