export default {
  status: {
    title: '{{name}}’s device',
    online: 'Online',
    onlineWithBattery: 'Online · Battery {{percent}}%',
    lastSeen: 'Last seen {{time}}',
    whenLastSeen: 'When it was last seen',
    offlineAdvice:
      'Ask someone nearby to check that it is plugged in, that the Wi-Fi works and that Veranda is open.',
    viewerOffline: 'You’re offline, so this may be out of date.',
    noReportTitle: 'No news yet',
    noReportMessage:
      'Open Veranda on the paired device while it is online, and it will appear here.',
    battery: {
      title: 'Battery {{percent}}%',
      charging: 'Plugged in',
      discharging: 'Not plugged in',
      low: 'Low. It needs plugging in.',
    },
    pinned: 'On. Veranda stays open.',
    notPinned: 'Off. Veranda can be closed by accident.',
    afterRestart: 'After a restart',
    homeApp: 'Veranda opens by itself.',
    notHomeApp: 'Someone has to open Veranda.',
    spokenAnswers: {
      working: 'Working',
      untried: 'Not tried yet',
      not_working: 'Not working. The buttons still do. Open Settings on the device to see why.',
      off: 'Off',
    },
    permissions: 'Permissions',
    allPermissions: 'Everything is allowed',
    missingPermissions: 'To allow on the device: {{names}}',
    permissionWarning: {
      one: 'A permission is missing',
      other: '{{count}} permissions are missing',
    },
    newestStory: 'Newest story',
    downloaded: 'Downloaded',
    notDownloaded: 'Not downloaded yet',
  },
  remote: {
    title: 'Remote settings',
    description: 'Text size, language, quiet hours and more',
    upToDate: 'The device is up to date',
    waiting: 'Waiting for the device…',
    waitingOffline: 'Waiting for the device to reconnect',
    applied: 'Applied {{time}}',
    failed: 'That change was not sent',
    viewerOffline: 'You’re offline. Changes here need a connection.',
    deviceOnlyNote:
      'The PIN, pinned mode and auto-answer can only be changed on the device itself.',
  },
  quietHours: {
    title: 'Quiet hours',
    description: 'A dim clock, and no story prompts',
    start: 'From',
    end: 'Until',
    sameTime: 'Choose two different times. This change is not saved.',
  },
  errors: {
    invalid_quiet_hours: 'Someone else just changed the quiet hours. Check them and try again.',
  },
  night: {
    titles: {
      beforeDawn: 'It’s night-time',
      morning: 'It’s morning',
      afternoon: 'It’s afternoon',
      evening: 'It’s evening',
      night: 'It’s night-time',
    },
    hint: 'Touch the screen to wake it',
  },
  autoAnswer: {
    title: 'Auto-answer',
    off: 'Off',
    introduction:
      'A call from someone you choose is answered by itself, after a spoken 10-second countdown. It can still be declined.',
    members: 'Answer calls from',
    note: 'Never during quiet hours.',
    empty: 'Once this device is paired with your family, you can choose whose calls are answered.',
    confirmTitle: 'Answer {{name}}’s calls automatically?',
    confirmMessage:
      '{{name}} will see and hear this room without anyone pressing Answer. Only turn this on if the person who lives here agrees.',
    confirm: 'Turn on',
  },
};
