import { createCloudSourceStandIn } from 'veranda-mobile/test/standIns';
import { FAMILY_PHOTOS, MOVING_PHOTOS, resolveSampleFile, TRAVEL_PHOTOS } from './sampleMedia';

// Smaller than most of the albums, so that they need several pages.
const PAGE_SIZE = 5;

/** Builds two sample cloud photo services, whose link state is kept in `storage`. */
export function createCloudSources(storage) {
  const sharedOptions = { storage, pageSize: PAGE_SIZE, resolveFile: resolveSampleFile };
  return {
    cloud_a: createCloudSourceStandIn({
      ...sharedOptions,
      displayName: 'Cirrus Photos',
      albums: [
        { externalRef: 'grandchildren', title: 'The grandchildren', items: FAMILY_PHOTOS },
        { externalRef: 'new-home', title: 'Our new home', items: MOVING_PHOTOS },
        { externalRef: 'next-summer', title: 'Next summer', items: [] },
      ],
    }),
    cloud_b: createCloudSourceStandIn({
      ...sharedOptions,
      displayName: 'Juniper Albums',
      albums: [
        { externalRef: 'city-lights', title: 'City lights', items: TRAVEL_PHOTOS },
        { externalRef: 'old-scans', title: 'Old scans', items: MOVING_PHOTOS, isFailing: true },
      ],
    }),
  };
}
