import { createFakeServer } from '../../support/fakeServer';
import { renderScreen } from '../../support/renderScreen';

/** Creates a family with the album "Summer". renderRoute opens a route for it as the owner. */
export function createAlbumFamily(albumFields) {
  const server = createFakeServer();
  const members = server.addFamily();
  const album = server.addAlbum(members.owner, albumFields);
  const renderRoute = (route, options) =>
    renderScreen({ server, user: members.owner, route, params: { albumId: album.id }, ...options });
  return { ...members, server, album, renderRoute };
}
