export default {
  open: 'Depuis l’agenda du téléphone',
  title: 'Agenda du téléphone',
  permissionTitle: 'Copier depuis votre agenda',
  permissionMessage:
    'Cochez ce que vous voulez partager. Seuls les titres et les dates quittent ce téléphone.',
  deniedTitle: 'L’accès à l’agenda est désactivé',
  deniedMessage: 'Autorisez Veranda à lire votre agenda dans les réglages de ce téléphone.',
  categories: { events: 'Événements', birthdays: 'Anniversaires' },
  empty: {
    events: 'L’agenda de ce téléphone n’a aucun événement dans l’année à venir.',
    birthdays: 'L’agenda de ce téléphone n’a aucun anniversaire.',
  },
  statuses: {
    copied: 'Déjà dans Veranda.',
    changed: 'Diffère de celui de Veranda. Cochez pour le mettre à jour.',
  },
  truncated: 'Veranda peut suivre ses dates jusqu’au {{date}}.',
  unsupported: 'Copie impossible\u00A0: Veranda ne gère pas cette répétition ({{rule}}).',
  rules: {
    daily: { one: 'certains jours', other: 'tous les {{count}} jours' },
    weekly: { one: 'certains jours de la semaine', other: 'toutes les {{count}} semaines' },
    monthly: { one: 'certains jours du mois', other: 'tous les {{count}} mois' },
    yearly: { one: 'certaines dates de l’année', other: 'tous les {{count}} ans' },
    other: 'plusieurs fois par jour',
  },
  copy: {
    zero: 'Faites votre choix',
    one: 'Copier 1 événement',
    other: 'Copier {{count}} événements',
  },
  copied: { one: '1 événement copié', other: '{{count}} événements copiés' },
  errors: {
    phone_calendar_unavailable: 'Impossible de lire l’agenda de ce téléphone. Veuillez réessayer.',
  },
};
