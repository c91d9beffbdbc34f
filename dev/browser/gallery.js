import { buildItemFile, createPhotoSourceStandIn } from 'veranda-mobile/test/standIns';
import {
  FAMILY_PHOTOS,
  GARDEN_PHOTO,
  GARDEN_VIDEO,
  MOVING_PHOTOS,
  resolveSampleFile,
  TRAVEL_PHOTOS,
} from '../sampleMedia';

const ALL_PHOTOS = [...FAMILY_PHOTOS, GARDEN_PHOTO, ...MOVING_PHOTOS, ...TRAVEL_PHOTOS];

async function loadIntoMemory(photo) {
  const response = await fetch(photo.previewUri, { priority: 'low' });
  photo.previewUri = URL.createObjectURL(await response.blob());
}

function resolveFile(item) {
  const photo = ALL_PHOTOS.find(({ externalRef }) => externalRef === item.externalRef);
  return photo ? { ...buildItemFile(photo), uri: photo.previewUri } : resolveSampleFile(item);
}

/** Builds a sample gallery. Like a real one, its photos stay available when the network is cut. */
export function createBrowserGallery() {
  // A photo that fails to load keeps its HTTP address.
  Promise.allSettled(ALL_PHOTOS.map(loadIntoMemory));

  return createPhotoSourceStandIn({
    resolveFile,
    albums: [
      { externalRef: 'all', title: null, items: [...ALL_PHOTOS, GARDEN_VIDEO] },
      { externalRef: 'family', title: 'Family', items: [...FAMILY_PHOTOS, ...MOVING_PHOTOS] },
      { externalRef: 'moving-day', title: 'Moving day', items: MOVING_PHOTOS },
      { externalRef: 'city-trip', title: 'City trip', items: TRAVEL_PHOTOS },
      { externalRef: 'garden', title: 'Garden', items: [GARDEN_PHOTO, GARDEN_VIDEO] },
    ],
  });
}
