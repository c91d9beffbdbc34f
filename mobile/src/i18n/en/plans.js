export default {
  title: 'Group & Plan',
  offline: 'You’re offline. This needs a connection.',
  unsentChanges: {
    one: '{{count}} change on this device has not been sent, and would be lost.',
    other: '{{count}} changes on this device have not been sent, and would be lost.',
  },
  seePlans: 'See the plans',
  names: { none: 'Free plan', share: 'Share Plan', share_messaging: 'Share + Messaging' },
  statuses: { active: 'Active', grace: 'Not renewed', expired: 'Ended' },
  statusDescriptions: {
    none: 'Add a plan to call, watch stories together and invite more family.',
    active: 'Everyone is covered until {{date}}.',
    grace: 'Everything works until {{date}}. Renew before then to keep your calls.',
    expired: 'Calls stopped on {{date}}. Your stories and your family are all still here.',
  },
  members: {
    title: 'Members',
    open: 'See the members',
    self: '{{name}} (you)',
    roles: { owner: 'Owner', family: 'Family', senior: 'Senior' },
  },
  transfer: {
    action: 'Make owner',
    title: 'Make {{name}} the owner?',
    message:
      '{{name}} will manage the members, the paired device and the plan. You stay in the group. A subscription that you pay for runs until you cancel it in your app store.',
    done: '{{name}} now owns the group.',
  },
  removePhoto: { title: 'Remove {{name}}’s photo?', message: 'Initials are shown instead.' },
  removeMember: {
    action: 'Remove from the group',
    title: 'Remove {{name}}?',
    message:
      '{{name}} is signed out at once and no longer sees anything here. Their stories stay with the family.',
    done: '{{name}} is no longer in the group.',
  },
  removeSenior: {
    action: 'Remove from the group',
    title: 'Remove {{name}}?',
    message:
      '{{name}}’s device is emptied at once, and gets no more stories, reminders or calls. Your stories stay here.',
    messageWithEmail:
      '{{name}}’s device is emptied at once, and their account starts over, empty. All stories, events and cards stay here, including those that {{name}} brought.',
    done: '{{name}} is no longer in the group.',
  },
  leave: {
    title: 'Leave the group',
    question: 'Leave this group?',
    confirm: 'Leave',
    done: 'You have left the group.',
    effects: {
      access: { title: 'You lose access', description: 'Coming back takes a new invitation.' },
      account: {
        title: 'You keep your account',
        description: 'It starts over in an empty group of your own.',
      },
    },
  },
  country: {
    section: 'Location',
    title: 'Country',
    question: 'Where does the senior live?',
    questionWithName: 'Where does {{name}} live?',
    search: 'Search',
    noMatch: 'No country has that name. Try its first few letters.',
  },
  invite: {
    title: 'Invite someone',
    introduction: 'They will see your family’s stories and calendar, add their own, and call.',
    email: 'Their e-mail address',
    language: 'Their language',
    lifetime: 'The invitation lasts 7 days and works only for this address.',
    seniorNote: 'The senior needs no invitation: pair their device from the Family tab.',
    send: 'Send the invitation',
    sent: 'The invitation is on its way.',
    sentToSenior: 'This address has a senior’s account, which needs a pairing code to join.',
  },
  sentInvites: {
    title: 'Invited',
    pending: 'Can join until {{date}}',
    expired: 'Expired on {{date}}',
    senior: 'Can’t accept: a senior’s account needs a pairing code',
    resend: 'Send again',
    revoke: 'Cancel the invitation',
    revoked: 'The invitation is cancelled.',
    loadFailed: 'Your invitations didn’t load.',
  },
  receivedInvite: {
    title: 'Invitation',
    headline: '{{name}} invites you to join the family',
    open: 'See the invitation',
    benefits: {
      stories: { title: 'Photos and stories', description: 'See theirs, add yours' },
      calendar: { title: 'One calendar', description: 'Plan the days together' },
    },
    accept: 'Join the family',
    acceptQuestion: 'Join {{name}}’s group?',
    confirmAccept: 'Yes, join',
    accepted: 'Welcome to the family!',
    decline: 'No, thank you',
    declineQuestion: 'Decline the invitation?',
    declineMessage: 'To join later, you would need a new one from {{name}}.',
    confirmDecline: 'Decline',
    declined: 'The invitation is declined.',
    consequences: {
      soleMember:
        'Your stories, photos, events and cards come with you, and everyone in the group will see them.',
      member: 'You leave your current group. The stories and photos that you added stay there.',
      ownerWithFamily:
        'You own a group with other members. Make one of them the owner first, then come back to join.',
      ownerWithSenior:
        'You look after a senior in your own group. First make another family member its owner, or remove the senior from it.',
    },
    seniorAccount:
      '{{name}} has invited you, but a senior’s account can’t accept an invitation. Ask {{name}} for a pairing code, and enter it in Settings.',
    familyOnly: 'This is for family members. A senior’s device joins with a pairing code.',
    unavailableTitle: 'No invitation here',
    unavailable:
      'The invitation was used, was cancelled, has expired or is for another address. You are signed in as {{email}}',
  },
  enrolment: {
    question: 'You’re invited! Would you like to join?',
    join: 'Join {{name}}’s family',
    ownGroup: 'Not now',
    required: 'Please choose one.',
    seniorNote:
      'Is this the senior’s device? Press “Use another e-mail”, then “I\u00A0have a pairing code”.',
    withdrawn:
      'The invitation was cancelled or has expired. You can still go on, and join later with a new one.',
  },
  offer: {
    title: 'Plans',
    headline: 'Be there, from anywhere',
    headlineWithName: 'Be there with {{name}}',
    tagline: 'One plan for the whole family.',
    tabs: { share: 'Share', share_messaging: '+ Messaging' },
    buy: { share: 'Get the Share Plan', share_messaging: 'Get Share + Messaging' },
    currentPlan: 'Your current plan',
    restore: 'Restore a purchase',
    askOwner: '{{name}} owns your group and can get a plan for everyone.',
    freeFeatures: 'Stories, the calendar and the noticeboard stay free, with no ads.',
    terms:
      'Your app store shows the price before you pay. The plan renews until you cancel it there.',
  },
  benefits: {
    calls: { title: 'Voice and video calls', description: 'With no time limit' },
    guidedSessions: { title: 'Watch together', description: 'You swipe, they just enjoy' },
    invites: { title: 'Family and friends', description: 'Invite everyone to join in' },
    cloudStories: { title: 'Online albums', description: 'Tell their stories from afar' },
    messages: {
      title: 'A number for texts',
      description: 'Texts and photos in large type. Canada, the UK and the USA only.',
    },
  },
  purchaseResults: {
    none: 'Your store account has no Veranda plan to restore.',
    active: 'Your plan is active for the whole family.',
    grace: 'Your plan is on, but its renewal has not gone through.',
    expired: 'That plan has ended. Get a new one to start again.',
  },
  errors: {
    already_member: 'This person is already in your group.',
    invite_expired: 'This invitation has expired. Ask for a new one.',
    ownership_transfer_required: 'Make another family member the group’s owner first.',
    billing_unavailable:
      'Buying is unavailable in this app for now. The people who run Veranda for you can switch a plan on.',
    invalid_receipt: 'The store did not confirm this purchase. Try “Restore a purchase”.',
    receipt_in_use: 'This purchase already covers another family group.',
  },
};
