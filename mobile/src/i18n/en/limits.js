export default {
  // By the `resource` of a row_limit_exceeded error. Any other resource gets the general sentence.
  row_limit_exceeded: {
    albums: 'A group can have up to {{limit}} albums, counting one for each story from a gallery.',
    events: 'A group can have up to {{limit}} events. Delete some old ones, then try again.',
    media_items:
      'A group can have up to {{limit}} photos, videos and recordings. Remove some, then try again.',
    message_senders: 'A group can have up to {{limit}} senders.',
    notice_cards: 'The noticeboard can have up to {{limit}} cards. Delete one, then try again.',
    routines: 'A group can have up to {{limit}} routines. Delete one, then try again.',
    schedules: 'A group can have up to {{limit}} story times. Delete one, then try again.',
    stories: 'A group can have up to {{limit}} stories. Delete an old one, then try again.',
    story_slides:
      'A group’s stories can show up to {{limit}} photos in all. Delete some stories, then try again.',
    unexpired_notes:
      'A group can show up to {{limit}} notes at a time. Withdraw some, then try again.',
    upload_links: 'A group can make up to {{limit}} upload links.',
    users: 'A group can have up to {{limit}} members.',
  },
  errors: {
    row_limit_exceeded: 'A group can have up to {{limit}} of these.',
    text_limit_exceeded:
      'A group can keep up to {{limitMb}} MB of this kind of text. Shorten or delete some, then try again.',
    deletion_limit_exceeded:
      'This group has deleted {{limit}} of these within a year, so it can’t add more for now.',
    socket_limit_exceeded:
      'Your account is open on {{limit}} other devices, which is the limit. Close Veranda on one of them.',
    client_storage_exceeded:
      'The storage that this free group shares is full. Remove some photos, or get the Share Plan.',
    sign_up_restricted:
      'This address needs an invitation. Check its spelling, or ask your family to invite you.',
  },
};
