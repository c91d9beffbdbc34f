import { Asset } from 'expo-asset';
import { buildItemFile } from 'veranda-mobile/test/standIns';

const assetsByRef = new Map();

/** Builds a PhotoSource item for a bundled file, and registers it for `resolveSampleFile`. */
function registerSample(assetModule, width, height) {
  const asset = Asset.fromModule(assetModule);
  const externalRef = `IMG_${1001 + assetsByRef.size}`;
  assetsByRef.set(externalRef, asset);
  return { externalRef, kind: 'photo', previewUri: asset.uri, width, height, durationMs: null };
}

export const FAMILY_PHOTOS = [
  registerSample(require('@solid-design-system/placeholders/images/family.jpg'), 2048, 1366),
  registerSample(
    require('@solid-design-system/placeholders/images/family-play-02.jpg'),
    2000,
    1334,
  ),
  registerSample(
    require('@solid-design-system/placeholders/images/family-reading.jpg'),
    2000,
    1334,
  ),
  registerSample(
    require('@solid-design-system/placeholders/images/family-play-03.jpg'),
    2000,
    1484,
  ),
  registerSample(require('@solid-design-system/placeholders/images/senior-coffee.jpg'), 2000, 1334),
  registerSample(
    require('@solid-design-system/placeholders/images/family-play-01.jpg'),
    2000,
    1334,
  ),
  registerSample(
    require('@solid-design-system/placeholders/images/working-from-home.jpg'),
    2000,
    1334,
  ),
  registerSample(require('@solid-design-system/placeholders/images/friends.jpg'), 2047, 1365),
  registerSample(require('@solid-design-system/placeholders/images/coffeeshop.jpg'), 2048, 1366),
];

export const MOVING_PHOTOS = [
  registerSample(
    require('@solid-design-system/placeholders/images/couple-moving-01.jpg'),
    2000,
    1334,
  ),
  registerSample(
    require('@solid-design-system/placeholders/images/couple-moving-02.jpg'),
    2000,
    1334,
  ),
  registerSample(
    require('@solid-design-system/placeholders/images/couple-moving-03.jpg'),
    2000,
    1334,
  ),
];

export const TRAVEL_PHOTOS = [
  registerSample(require('@solid-design-system/placeholders/images/city-night-01.jpg'), 2000, 1334),
  registerSample(require('@solid-design-system/placeholders/images/city-day-01.jpg'), 2000, 1336),
  registerSample(require('@solid-design-system/placeholders/images/city-day-02.jpg'), 2000, 1334),
  registerSample(require('@solid-design-system/placeholders/images/city-night-02.jpg'), 2000, 1334),
  registerSample(require('@solid-design-system/placeholders/images/skyline.jpg'), 2047, 1365),
  registerSample(require('@solid-design-system/placeholders/images/architecture.jpg'), 2047, 1365),
  registerSample(
    require('@solid-design-system/placeholders/images/architecture-interior.jpg'),
    2000,
    1500,
  ),
];

export const GARDEN_PHOTO = registerSample(
  require('@solid-design-system/placeholders/images/senior-yoga.jpg'),
  2000,
  1334,
);

export const GARDEN_VIDEO = {
  ...registerSample(require('@solid-design-system/placeholders/videos/gardening.mp4'), 1920, 1080),
  kind: 'video',
  durationMs: 27_294,
  // The package has no poster for this video.
  previewUri: GARDEN_PHOTO.previewUri,
};

/** Implements `PhotoSource.resolveItemFile` for the items of this module. */
export async function resolveSampleFile(item) {
  const { localUri } = await assetsByRef.get(item.externalRef).downloadAsync();
  return { ...buildItemFile(item), uri: localUri };
}
