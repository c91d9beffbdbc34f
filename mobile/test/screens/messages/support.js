import { renderWithStory } from '../../support/playback';

export const MESSAGING_GROUP = {
  plan: 'share_messaging',
  planStatus: 'active',
  phoneNumber: '+14385550100',
  country: 'CA',
};

/** Renders the app on Home at noon. messages are oldest first, each `{hasPhoto?, ...fields}`. */
export function renderWithMessages(messages, { group, ...options } = {}) {
  jest.setSystemTime(new Date(2027, 0, 12, 12));
  return renderWithStory({
    family: { group: { ...MESSAGING_GROUP, ...group } },
    prepareServer: ({ server, owner }) =>
      messages.forEach(({ hasPhoto, ...fields }) => {
        const photos = hasPhoto ? [server.readMediaItem(server.addMediaItem(owner).id)] : [];
        server.addMessage(owner.groupId, { photos, ...fields });
      }),
    ...options,
  });
}
