/**
 * The photo library that Query, Album and Asset read. Assets are listed newest first. A video that
 * was edited in Photos has `editedUri`.
 */
const library = { accessPrivileges: 'all', albumTitles: {}, assets: [] };

class Album {
  constructor(id) {
    this.id = id;
  }

  // Lists only the user's albums, so never Favourites.
  static async getAll() {
    if (library.accessPrivileges !== 'all') {
      throw new Error('Album.getAll requires full access');
    }
    return Object.keys(library.albumTitles).map((id) => new Album(id));
  }

  async getTitle() {
    const title = library.albumTitles[this.id];
    if (title === null) {
      throw new Error(`Album with ID=${this.id} does not exist in MediaStore`);
    }
    return title;
  }
}

class Asset {
  constructor(id) {
    this.id = id;
  }

  async getMediaSubtypes() {
    return library.assets.find(({ id }) => id === this.id).subtypes ?? [];
  }

  // UriExtractor.swift requests a video with `version = .original`.
  async getUri() {
    const { uri } = library.assets.find(({ id }) => id === this.id);
    if (!uri) {
      throw new Error('Missing content editing input for image');
    }
    return uri;
  }
}

class Query {
  assets = library.assets;

  within(field, values) {
    this.assets = this.assets.filter((asset) => values.includes(asset[field]));
    return this;
  }

  eq(field, value) {
    return this.within(field, [value]);
  }

  album({ id }) {
    return this.within('albumId', [id]);
  }

  orderBy() {
    return this;
  }

  offset(startIndex) {
    return Object.assign(this, { startIndex });
  }

  limit(maxCount) {
    return Object.assign(this, { maxCount });
  }

  async exeForMetadata() {
    return this.assets.slice(this.startIndex, this.startIndex + this.maxCount);
  }
}

// MediaLibraryModule.swift takes an id without `ph://`, and requests a video's current version.
async function getAssetInfoAsync(localIdentifier) {
  const asset = library.assets.find(({ id }) => id === `ph://${localIdentifier}`);
  return asset ? { localUri: asset.editedUri ?? asset.uri ?? null } : null;
}

/** `payloads` are raw. Resolving adds each one's `resolution`, and requests a link. */
function buildSharingModule() {
  const share = { payloads: [] };
  return {
    share,
    getSharedPayloads: () => share.payloads.map(({ resolution, ...payload }) => payload),
    getResolvedSharedPayloadsAsync: async () =>
      share.payloads.map(({ resolution, ...payload }) => {
        if (payload.shareType === 'url') throw new Error(`Requesting ${payload.value} failed`);
        return { ...payload, ...resolution };
      }),
    clearSharedPayloads() {
      share.payloads = [];
    },
  };
}

export function buildPhotoModules() {
  return {
    ExpoMediaLibrary: { getAssetInfoAsync },
    ExpoSharing: buildSharingModule(),
    ExpoMediaLibraryNext: {
      library,
      Album,
      Asset,
      Query,
      getPermissionsAsync: jest.fn(async () => ({
        status: 'granted',
        accessPrivileges: library.accessPrivileges,
      })),
      requestPermissionsAsync: jest.fn(),
    },
    ExponentImagePicker: {
      launchCameraAsync: jest.fn(),
      launchImageLibraryAsync: jest.fn(),
      getCameraPermissionsAsync: jest.fn(),
      requestCameraPermissionsAsync: jest.fn(),
    },
  };
}
