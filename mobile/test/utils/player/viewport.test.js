import {
  computeGeometry,
  computeTransform,
  INITIAL_VIEWPORT,
  MAX_ZOOM,
  panViewport,
  zoomViewport,
} from '../../../src/utils/player/viewport';

const PHOTO_SIZE = { width: 4000, height: 3000 };
const phone = computeGeometry(PHOTO_SIZE, { width: 400, height: 450 });
const tablet = computeGeometry(PHOTO_SIZE, { width: 1180, height: 820 });

/** Returns the photo point, in fractions, that the transform draws at framePoint. */
function findPhotoPoint(viewport, geometry, framePoint) {
  const { frame, photo } = geometry;
  const { translateX, translateY, scale } = Object.assign(
    {},
    ...computeTransform(viewport, geometry),
  );
  return {
    x: 0.5 + (framePoint.x - frame.width / 2 - translateX) / (photo.width * scale),
    y: 0.5 + (framePoint.y - frame.height / 2 - translateY) / (photo.height * scale),
  };
}

test.each([
  ['phone', phone],
  ['tablet', tablet],
])('panX and panY are the photo point at the centre of a %s', (_device, geometry) => {
  const center = { x: geometry.frame.width / 2, y: geometry.frame.height / 2 };
  expect(findPhotoPoint({ zoom: 3, panX: 0.3, panY: 0.7 }, geometry, center)).toEqual({
    x: expect.closeTo(0.3),
    y: expect.closeTo(0.7),
  });
});

test('zooming keeps the photo point under the fingers', () => {
  const focalPoint = { x: 120, y: 260 };
  const { x, y } = findPhotoPoint(INITIAL_VIEWPORT, phone, focalPoint);
  const viewport = zoomViewport(INITIAL_VIEWPORT, 3, focalPoint, phone);
  expect(findPhotoPoint(viewport, phone, focalPoint)).toEqual({
    x: expect.closeTo(x),
    y: expect.closeTo(y),
  });
});

test.each([
  [0.2, 1],
  [50, MAX_ZOOM],
])('a requested zoom of %d becomes %d', (requestedZoom, expectedZoom) => {
  expect(zoomViewport(INITIAL_VIEWPORT, requestedZoom, { x: 0, y: 0 }, phone).zoom).toBe(
    expectedZoom,
  );
});

test('panning stops at the edges of the photo', () => {
  const viewport = panViewport({ ...INITIAL_VIEWPORT, zoom: 2 }, { x: 9000, y: 9000 }, phone);
  expect(findPhotoPoint(viewport, phone, { x: 0, y: 0 })).toEqual({
    x: expect.closeTo(0),
    y: expect.closeTo(0),
  });
});

test('an axis on which the photo is smaller than the frame stays centred', () => {
  expect(panViewport({ ...INITIAL_VIEWPORT, zoom: 1.2 }, { x: 0, y: 90 }, phone).panY).toBe(0.5);
});

test('an unknown photo size in an unmeasured frame gives the identity transform', () => {
  const geometry = computeGeometry({ width: null, height: null }, { width: 0, height: 0 });
  expect(computeTransform(INITIAL_VIEWPORT, geometry)).toEqual([
    { translateX: 0 },
    { translateY: 0 },
    { scale: 1 },
  ]);
});
