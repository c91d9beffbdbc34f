/** The photo library that Query, Album and Asset read. Assets are listed newest first. */
const library = { accessPrivileges: 'all', albumTitles: {}, assets: [] };

class Album {
  constructor(id) {
    this.id = id;
  }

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

export function buildPhotoModules() {
  return {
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
      launchImageLibraryAsync: jest.fn(),
      getCameraPermissionsAsync: jest.fn(),
      requestCameraPermissionsAsync: jest.fn(),
    },
  };
}
