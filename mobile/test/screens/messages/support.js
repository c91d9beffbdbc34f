import { renderWithStory } from '../../support/playback';
import { renderScreen } from '../../support/renderScreen';

export const MESSAGING_GROUP = {
  plan: 'share_messaging',
  planStatus: 'active',
  phoneNumber: '+14385550100',
  country: 'CA',
};

/** renderWithStory at noon. messages are oldest first, each `{hasPhoto?, ...fields}`. */
export function renderWithMessages(messages, { group, ...options } = {}) {
  jest.setSystemTime(new Date('2027-01-12T12:00:00-05:00'));
  return renderWithStory({
    render: renderScreen,
    family: { group: { ...MESSAGING_GROUP, ...group } },
    prepareServer: ({ server, owner }) =>
      messages.forEach(({ hasPhoto, ...fields }) => {
        const photos = hasPhoto ? [server.readMediaItem(server.addMediaItem(owner).id)] : [];
        server.addMessage(owner.groupId, { photos, ...fields });
      }),
    ...options,
  });
}
