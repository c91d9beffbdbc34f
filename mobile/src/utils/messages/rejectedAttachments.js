const ICON_BY_KIND = {
  photo: 'image-outline',
  video: 'videocam-outline',
  audio: 'mic-outline',
  contact: 'person-outline',
  calendar: 'calendar-outline',
  document: 'document-text-outline',
};

/**
 * Returns `{icon, text}` for each kind of attachment that message left out, and one more for those
 * of an unknown kind. A message that release 1.1.0 cached has only their count.
 */
export function describeRejectedAttachments(message, translate) {
  const { rejectedPhotoCount, rejectedAttachmentKinds = [] } = message;
  const knownKinds = Object.entries(ICON_BY_KIND).map(([kind, icon]) => {
    const count = rejectedAttachmentKinds.filter((rejectedKind) => rejectedKind === kind).length;
    return { kind, icon, count };
  });
  const unknownCount = knownKinds.reduce((total, { count }) => total - count, rejectedPhotoCount);
  return [...knownKinds, { kind: 'unknown', icon: 'attach-outline', count: unknownCount }]
    .filter(({ count }) => count > 0)
    .map(({ kind, icon, count }) => ({
      icon,
      text: translate(`messages.rejected.${kind}`, { count }),
    }));
}
