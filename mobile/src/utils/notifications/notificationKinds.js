/** The appearance and destination of each `kind` of the API's notifications. */
export const NOTIFICATION_KINDS = {
  story: { icon: 'images', tone: 'accent', routeName: 'StoryPlayer' },
  reaction: { icon: 'heart', tone: 'danger', routeName: 'StoryPlayer' },
  guest_photos: { icon: 'camera', tone: 'accent', routeName: 'GuestPhotos' },
  device_alert: { icon: 'warning', tone: 'warning', routeName: 'DeviceStatus' },
  device_recovery: { icon: 'checkmark-circle', tone: 'success', routeName: 'DeviceStatus' },
  voice_reply: { icon: 'mic', tone: 'accent', routeName: 'Home' },
  call_request: { icon: 'call', tone: 'warning', routeName: 'Home' },
  routine_missed: { icon: 'alert', tone: 'warning', routeName: 'Routines' },
  routine_done: { icon: 'checkmark', tone: 'success', routeName: 'Routines' },
};

/** A newer server can send a kind that this version of the app cannot show. */
export function hasKnownKind({ kind }) {
  return kind in NOTIFICATION_KINDS;
}

/** Returns the `{routeName, params}` that a tap on a notification opens. */
export function getDestination({ kind, storyId }) {
  const { routeName } = NOTIFICATION_KINDS[kind];
  return { routeName, params: storyId ? { storyId, trigger: 'manual' } : {} };
}
