export default {
  title: 'Routines',
  add: 'Ajouter une routine',
  all: 'Toutes les routines',
  paused: 'En pause',
  markDone: 'Marquer comme fait',
  disclaimer:
    'Veranda note qui a marqué une routine comme faite, mais ne peut pas confirmer une dose.',
  empty: {
    title: 'Aucune routine',
    message:
      'Pour les pilules, les repas ou une promenade. Veranda pose la question à voix haute à l’heure choisie, et vous prévient si ce n’est pas marqué comme fait.',
  },
  prompt: {
    done: 'C’est fait',
    later: 'Plus tard',
    notification: 'Prévu à {{time}} · Ouvrez Veranda pour le marquer comme fait',
  },
  line: {
    done: '{{title}} : fait à {{time}}',
    upcoming: '{{title}} à {{time}}',
    due: '{{title}} : prévu à {{time}}',
    missed: '{{title}} : pas marqué comme fait',
    hint: 'Ouvre la routine pour la marquer comme faite',
  },
  status: {
    done: 'Marqué comme fait à {{time}}',
    doneBy: 'Marqué comme fait à {{time}} par {{name}}',
    forDay: 'Pour {{day}}',
    upcoming: 'À {{time}}',
    due: '{{time}} · Pas encore marqué comme fait',
    missed: '{{time}} · Pas marqué comme fait',
  },
  missReasons: {
    no_answer: 'Pas marqué comme fait',
    device_offline: 'Appareil hors ligne, impossible de savoir',
  },
  day: {
    count: { one: '{{count}} routine', other: '{{count}} routines' },
    twoTimes: '{{start}} et {{end}}',
    examples: 'Pilules, repas ou promenade',
    doneCount: {
      one: '{{count}}\u00A0marquée comme faite',
      other: '{{count}}\u00A0marquées comme faites',
    },
  },
  undo: {
    action: 'Annuler',
    question: '« {{title}} » : marqué comme fait par erreur ?',
    message:
      'Si l’heure est à venir, ou passée de moins de deux heures, Veranda peut reposer la question.',
    confirm: 'Oui, c’est une erreur',
  },
  editor: {
    newTitle: 'Nouvelle routine',
    editTitle: 'Modifier la routine',
    title: 'Titre',
    titleExample: 'Pilules du matin',
    note: 'Note',
    noteHint: 'Facultative. Elle est affichée et lue à voix haute.',
    pastTime:
      'Cette heure est déjà passée aujourd’hui. Veranda commencera au prochain jour choisi.',
    enabled: { title: 'Demander à cette heure', subtitle: 'Désactivez pour faire une pause' },
    alertsWhenMissed: {
      title: 'Prévenir la famille en cas d’oubli',
      subtitle: 'Un avis et un e-mail, une heure plus tard',
    },
    duplicate: 'Dupliquer',
    duplicating: 'Ceci est une copie. Changez son titre et son heure, puis enregistrez-la.',
    save: 'Enregistrer',
    saved: 'Routine enregistrée',
    delete: 'Supprimer la routine',
    deleteQuestion: 'Supprimer cette routine ?',
    deleteMessage: 'Veranda ne demandera plus « {{title}} », qui disparaît aussi de l’historique.',
  },
  offer: {
    title: 'Pour des pilules, préférez une routine',
    message:
      'Une routine repose la question pendant une heure, et prévient la famille si ce n’est pas marqué comme fait.',
    action: 'En faire une routine',
    question: 'Faire de « {{title}} » une routine ?',
    schedule: 'Désormais, Veranda posera la question à {{time}} tous les jours, sans date de fin.',
    removal: 'L’événement quitte l’agenda, avec toutes ses dates.',
    confirm: 'Créer la routine',
  },
};
