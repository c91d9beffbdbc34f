export default {
  title: 'Your data',
  stories: {
    title: 'Your stories',
    note: 'Photos that you added to shared albums stay either way, as do events and cards.',
    keep: {
      title: 'Leave them with the family',
      description: 'They keep your name.',
      outcome: 'Your stories stay with the family.',
    },
    remove: {
      title: 'Remove them',
      description: 'Your recordings go too.',
      outcome: 'Your stories are deleted for everyone.',
    },
  },
  export: {
    title: 'Export everything',
    headline: 'Your memories are yours',
    introduction: 'Keep a copy of it all, in one ZIP file.',
    contents: {
      originals: { title: 'Photos and videos', description: 'The originals, by album' },
      recordings: { title: 'Voice recordings', description: 'Sorted by story' },
      text: { title: 'Everything written', description: 'Stories, events and cards' },
    },
    action: 'Download',
    sizeNote: 'The file can be large, so use Wi-Fi.',
    started: 'The download continues in your browser.',
  },
  deletion: {
    title: 'Delete my account',
    effects: {
      account: {
        title: 'Your account',
        description: 'Your profile, photo and e-mail address are erased.',
      },
      content: {
        title: 'The whole group',
        description: 'Every story, photo, event and message is erased.',
      },
      device: { title: '{{name}}’s device', description: 'It is emptied and signed out.' },
    },
    member: { action: 'Delete the account', question: 'Delete your account?' },
    group: {
      introduction: 'No other family member is in your group, so it is deleted too.',
      subscriptionWarning: 'This does not stop a subscription. Cancel it in your app store.',
      exportFirst: 'Export a copy first',
      action: 'Delete everything',
      question: 'Delete your account and the group?',
      contentWarning: 'Every story, photo and recording is erased from Veranda.',
      deviceWarning: '{{name}} will no longer see them, or get reminders or calls.',
    },
    irreversible: 'This can’t be undone.',
    confirm: 'Delete for good',
    done: 'Your account has been deleted.',
    transferTitle: 'Hand over the group first',
    transferMessage:
      'Your family still uses it. Press a member’s name and choose “Make owner”, then come back here.',
  },
  errors: {
    media_unavailable:
      'Veranda can’t reach your family’s photos right now. Please try again later.',
  },
};
