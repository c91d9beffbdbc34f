/**
 * zoom is relative to the whole photo. panX and panY are the photo point at the centre of the
 * frame, as fractions of the photo, so a viewport shows the same part in a frame of any shape.
 * @typedef {{zoom: number, panX: number, panY: number}} Viewport
 * @typedef {{width: number, height: number}} Size
 * @typedef {{frame: Size, photo: Size}} Geometry photo is the displayed size at zoom 1.
 */

export const INITIAL_VIEWPORT = { zoom: 1, panX: 0.5, panY: 0.5 };
export const MAX_ZOOM = 5;
export const TOGGLE_ZOOM = 2.5;
// A smaller zoom comes from a tremor, and is reset when the fingers lift.
export const MIN_INTENDED_ZOOM = 1.15;

/** @returns {Geometry} Media of unknown size is treated as filling the frame. */
export function computeGeometry({ width, height }, frameSize) {
  // frameSize is 0 × 0 before the first layout.
  const frame = { width: Math.max(1, frameSize.width), height: Math.max(1, frameSize.height) };
  if (!width || !height) return { frame, photo: frame };
  const scale = Math.min(frame.width / width, frame.height / height);
  return { frame, photo: { width: width * scale, height: height * scale } };
}

export function isSameViewport(first, second) {
  'worklet';
  return first.zoom === second.zoom && first.panX === second.panX && first.panY === second.panY;
}

function clampValue(value, minValue, maxValue) {
  'worklet';
  return Math.min(maxValue, Math.max(minValue, value));
}

function clampPan(pan, frameLength, photoLength) {
  'worklet';
  const margin = Math.min(0.5, frameLength / photoLength / 2);
  return clampValue(pan, margin, 1 - margin);
}

/** Keeps the photo's edges outside the frame, and centres it on an axis where it is smaller. */
function clampViewport(viewport, { frame, photo }) {
  'worklet';
  const zoom = clampValue(viewport.zoom, 1, MAX_ZOOM);
  return {
    zoom,
    panX: clampPan(viewport.panX, frame.width, photo.width * zoom),
    panY: clampPan(viewport.panY, frame.height, photo.height * zoom),
  };
}

/** Moves the photo by offset, in points. */
export function panViewport({ zoom, panX, panY }, offset, geometry) {
  'worklet';
  const { width, height } = geometry.photo;
  return clampViewport(
    { zoom, panX: panX - offset.x / (width * zoom), panY: panY - offset.y / (height * zoom) },
    geometry,
  );
}

/** Changes the zoom, and keeps the photo point under focalPoint, in frame coordinates, fixed. */
export function zoomViewport(viewport, requestedZoom, focalPoint, geometry) {
  'worklet';
  const zoom = clampValue(requestedZoom, 1, MAX_ZOOM);
  const shiftRatio = 1 - zoom / viewport.zoom;
  const offset = {
    x: (focalPoint.x - geometry.frame.width / 2) * shiftRatio,
    y: (focalPoint.y - geometry.frame.height / 2) * shiftRatio,
  };
  return panViewport({ zoom, panX: viewport.panX, panY: viewport.panY }, offset, geometry);
}

/** Returns the `transform` style that shows viewport. */
export function computeTransform(viewport, geometry) {
  'worklet';
  const { zoom, panX, panY } = clampViewport(viewport, geometry);
  return [
    { translateX: (0.5 - panX) * geometry.photo.width * zoom },
    { translateY: (0.5 - panY) * geometry.photo.height * zoom },
    { scale: zoom },
  ];
}
