export default {
  title: 'Messages',
  readAloud: 'Read aloud',
  stopReading: 'Stop',
  unknownSender: 'Unknown sender',
  unknownSenderAdvice: 'Ask your family before doing what it says.',
  rejected: {
    photo: {
      one: 'This message has a photo that can’t be shown.',
      other: 'This message has {{count}} photos that can’t be shown.',
    },
    video: {
      one: 'This message has a video that can’t be played here.',
      other: 'This message has {{count}} videos that can’t be played here.',
    },
    audio: {
      one: 'This message has an audio recording that can’t be played here.',
      other: 'This message has {{count}} audio recordings that can’t be played here.',
    },
    contact: {
      one: 'This message has a contact card that can’t be shown.',
      other: 'This message has {{count}} contact cards that can’t be shown.',
    },
    calendar: {
      one: 'This message has a calendar event that can’t be shown.',
      other: 'This message has {{count}} calendar events that can’t be shown.',
    },
    document: {
      one: 'This message has a document that can’t be shown.',
      other: 'This message has {{count}} documents that can’t be shown.',
    },
    unknown: {
      one: 'One attachment can’t be shown.',
      other: '{{count}} attachments can’t be shown.',
    },
  },
  offline: 'You’re offline. Changes here need a connection.',
  empty: {
    title: 'No messages yet',
    message: 'Texts and photos that people send you will appear here.',
  },
  removed: { title: 'This message was removed', action: 'See my other messages' },
  speech: {
    link: 'A web link.',
    namedSender: 'A message from {{name}}.',
    unknownSender: 'A message from an unknown sender.',
    photos: { one: 'It has a photo.', other: 'It has {{count}} photos.' },
  },
  prompt: { subject: 'sent you a message', question: 'Read it now?' },
  inbox: {
    read: 'Read',
    unread: 'Not read yet',
    nameOrBlock: 'Name or block',
    empty: 'Share the number with family and friends. They need no app.',
  },
  deletion: {
    label: 'Delete the message from {{name}}',
    question: 'Delete this message?',
    message:
      'The message from {{name}} will be removed for everyone. This doesn’t block the number.',
    done: 'Message deleted',
  },
  number: {
    title: 'Number for texts',
    get: 'Get a phone number',
    keep: 'Keep this number',
    share: 'Share the number',
    shareText:
      'Send your texts and photos to {{number}}. They will appear in large type on Veranda.',
    paused: 'Messages are paused, because the plan no longer includes them.',
    release: 'Messages are paused. This number will be released on {{date}}.',
    notes: {
      assigned: 'It receives texts and photos, but not calls.',
      available: 'Let anyone send texts and photos from an ordinary phone.',
      countries: 'Phone numbers are available only in Canada, the UK and the USA.',
      none: 'This group has no number.',
      ownerRequired: 'The group’s owner can get a number for texts and photos.',
      planRequired:
        'With Share + Messaging, anyone can send texts and photos from an ordinary phone.',
      unavailable: 'This will appear when the connection is back.',
    },
  },
  senders: {
    title: 'Senders',
    add: 'Add a sender',
    blocked: 'Blocked',
    namedOnly: 'Named senders only',
    namedOnlyNote: 'When this is on, other people’s messages wait until you name them.',
    empty: 'Add the people you know, so that their messages arrive with a name.',
  },
  editor: {
    title: 'Sender',
    latest: 'Latest message',
    number: 'Phone number',
    numberHint: 'For another country, start with + and its code.',
    name: 'Name',
    nameHint: 'Shown and spoken with each message.',
    nameRequired: 'Give a name, or block the number.',
    block: 'Block this number',
    blockNote: 'Its earlier messages are hidden, and new ones are not kept.',
    saved: 'Sender saved',
    delete: 'Delete this sender',
    deleteQuestion: 'Delete this sender?',
  },
  errors: {
    country_not_supported: 'There are no phone numbers for this group’s country.',
    sender_exists:
      'This number is already in your list, as “{{name}}”. Open it there to change it.',
    invalid_phone_number: 'Check the number and its area code. For another country, start with +.',
    no_number_available: 'No number is free in your country right now. Please try again later.',
  },
};
