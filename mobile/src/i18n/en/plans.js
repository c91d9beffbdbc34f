export default {
  offline: 'You’re offline. Connect to make changes here.',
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
    billing_unavailable:
      'Buying is unavailable in this app for now. The people who run Veranda for you can switch a plan on.',
    invalid_receipt: 'The store did not confirm this purchase. Try “Restore a purchase”.',
    receipt_in_use: 'This purchase already covers another family group.',
  },
};
