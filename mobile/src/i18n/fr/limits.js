export default {
  row_limit_exceeded: {
    albums:
      'Un groupe peut avoir jusqu’à {{limit}} albums, dont un pour chaque histoire tirée d’une galerie.',
    events:
      'Un groupe peut avoir jusqu’à {{limit}} événements. Supprimez-en d’anciens, puis réessayez.',
    media_items:
      'Un groupe peut avoir jusqu’à {{limit}} photos, vidéos et enregistrements. Retirez-en, puis réessayez.',
    message_senders: 'Un groupe peut avoir jusqu’à {{limit}} expéditeurs.',
    notice_cards:
      'L’aide-mémoire peut avoir jusqu’à {{limit}} fiches. Supprimez-en une, puis réessayez.',
    routines: 'Un groupe peut avoir jusqu’à {{limit}} routines. Supprimez-en une, puis réessayez.',
    schedules:
      'Un groupe peut avoir jusqu’à {{limit}} heures d’histoire. Supprimez-en une, puis réessayez.',
    stories:
      'Un groupe peut avoir jusqu’à {{limit}} histoires. Supprimez-en une ancienne, puis réessayez.',
    story_slides:
      'Les histoires d’un groupe peuvent montrer jusqu’à {{limit}} photos en tout. Supprimez des histoires, puis réessayez.',
    unexpired_notes:
      'Un groupe peut afficher jusqu’à {{limit}} petits mots à la fois. Retirez-en, puis réessayez.',
    upload_links: 'Un groupe peut créer jusqu’à {{limit}} liens d’envoi.',
    users: 'Un groupe peut avoir jusqu’à {{limit}} membres.',
  },
  errors: {
    row_limit_exceeded: 'Un groupe peut en avoir jusqu’à {{limit}}.',
    text_limit_exceeded:
      'Un groupe peut garder jusqu’à {{limitMb}}\u00A0Mo de textes de ce type. Raccourcissez-en ou supprimez-en, puis réessayez.',
    deletion_limit_exceeded:
      'Ce groupe en a supprimé {{limit}} en un an\u00A0: il ne peut pas en ajouter pour le moment.',
    socket_limit_exceeded:
      'Votre compte est ouvert sur {{limit}} autres appareils, ce qui est la limite. Fermez Veranda sur l’un d’eux.',
    client_storage_exceeded:
      'L’espace que partage ce groupe gratuit est plein. Retirez des photos, ou prenez le forfait Partage.',
    sign_up_restricted:
      'Il faut une invitation pour cette adresse. Vérifiez son orthographe, ou demandez à votre famille de vous inviter.',
  },
};
