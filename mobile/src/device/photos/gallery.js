import { File } from 'expo-file-system';
import { Album, Asset, AssetField, MediaSubtype, MediaType, Query } from 'expo-media-library';
import { getAssetInfoAsync } from 'expo-media-library/legacy';
import { Platform } from 'react-native';
import { permissions } from '../permissions';

const ALL_PHOTOS_REF = 'all';
const FAVORITES_REF = 'favorites';
const PAGE_SIZE = 120;

function filterByAlbum(query, externalRef) {
  if (externalRef === ALL_PHOTOS_REF) return query;
  if (externalRef === FAVORITES_REF) return query.eq(AssetField.IS_FAVORITE, true);
  return query.album(new Album(externalRef));
}

function queryAssets(externalRef, offset, limit) {
  const query = new Query()
    .within(AssetField.MEDIA_TYPE, [MediaType.IMAGE, MediaType.VIDEO])
    .orderBy({ key: AssetField.CREATION_TIME, ascending: false })
    // Android has no creation time for downloads and scans; the second key orders those.
    .orderBy({ key: AssetField.MODIFICATION_TIME, ascending: false })
    .offset(offset)
    .limit(limit);
  return filterByAlbum(query, externalRef).exeForMetadata();
}

// The library has no count query, and counting would load every asset, so itemCount is null.
async function describeAlbum(externalRef, title) {
  const [cover] = await queryAssets(externalRef, 0, 1);
  return { externalRef, title, itemCount: null, coverUri: cover?.id ?? null };
}

// getTitle rejects for the root of Android's storage, whose items are still in "All photos".
function describeTitledAlbum(album) {
  return album.getTitle().then(
    (title) => describeAlbum(album.id, title),
    () => null,
  );
}

// An asset id is a ph:// or content:// URI, which expo-image renders, for a video too.
function buildItem({ id, mediaType, width, height, duration }) {
  const kind = mediaType === MediaType.VIDEO ? 'video' : 'photo';
  return { externalRef: id, kind, previewUri: id, width, height, durationMs: duration };
}

// Asset.getUri gives a video's original, with the parts that were trimmed in Photos.
async function getEditedVideoUri(assetId) {
  // The legacy call exports slow motion to a URL without a scheme, which AVFoundation cannot write.
  if ((await new Asset(assetId).getMediaSubtypes()).includes(MediaSubtype.HIGH_FRAME_RATE)) {
    const error = new Error(`The edited version of slow-motion asset ${assetId} is not readable`);
    throw Object.assign(error, { code: 'slow_motion_video' });
  }
  return (await getAssetInfoAsync(assetId.replace('ph://', ''))).localUri;
}

async function getAssetFile({ externalRef, kind }) {
  const isIosVideo = Platform.OS === 'ios' && kind === 'video';
  const assetUri = await (isIosVideo
    ? getEditedVideoUri(externalRef)
    : new Asset(externalRef).getUri());
  // iOS appends a fragment to the URI of a video, which is not part of its path.
  const [uri] = assetUri.split('#');
  const file = new File(uri);
  if (!file.exists) {
    throw new Error(`No file exists at uri ${uri}`);
  }
  return file;
}

/** The PhotoSource for the device's own library. It needs the `photos` permission. */
export const gallery = {
  /** Lists the albums that hold a photo or video. The title is null for `all` and `favorites`. */
  async listAlbums() {
    // Album.getAll rejects on iOS when access is limited to selected photos.
    const hasFullAccess = (await permissions.getStatus('photos')) === 'granted';
    const albums = hasFullAccess ? await Album.getAll() : [];
    const descriptions = await Promise.all([
      describeAlbum(ALL_PHOTOS_REF, null),
      // Album.getAll omits iOS's smart albums. Android has no favourites before version 11.
      Platform.OS === 'ios' ? describeAlbum(FAVORITES_REF, null) : null,
      ...albums.map(describeTitledAlbum),
    ]);
    return descriptions.filter((description) => description?.coverUri);
  },

  /** Resolves with one page, newest first. `cursor` is the previous page's `nextCursor`. */
  async listItems(externalRef, cursor) {
    const offset = Number(cursor ?? 0);
    const assets = await queryAssets(externalRef, offset, PAGE_SIZE + 1);
    return {
      items: assets.slice(0, PAGE_SIZE).map(buildItem),
      nextCursor: assets.length > PAGE_SIZE ? String(offset + PAGE_SIZE) : null,
    };
  },

  /**
   * Resolves with the file as edited, which iOS first downloads from iCloud if necessary. Rejects
   * with the code `not_on_device` when that fails or the item has been deleted, and on iOS with
   * `slow_motion_video`.
   */
  async resolveItemFile(item) {
    try {
      const file = await getAssetFile(item);
      const mimeType = file.type || 'application/octet-stream';
      return { uri: file.uri, fileName: file.name, mimeType };
    } catch (cause) {
      if (cause.code === 'slow_motion_video') throw cause;
      const message = `No local file exists for externalRef ${item.externalRef}`;
      throw Object.assign(new Error(message, { cause }), { code: 'not_on_device' });
    }
  },
};
