import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import {
  computeTransform,
  INITIAL_VIEWPORT,
  MIN_INTENDED_ZOOM,
  panViewport,
  TOGGLE_ZOOM,
  zoomViewport,
} from '../../utils/player/viewport';

// These thresholds are wider than the platform's, so that a slow or shaking hand is understood.
const MIN_PAN_DISTANCE = 16;
const MAX_TAP_DISTANCE = 48;
const MIN_SWIPE_DISTANCE = 64;
const TAP_TIMEOUT_MS = 600;
const SWIPE_FEEDBACK_RATIO = 0.4;

/**
 * Pinch, double tap, pan and swipe for one slide, all on the UI thread. A drag pans a zoomed photo,
 * and otherwise calls onSwipe(step) with 1 or -1.
 */
export function useSlideGestures({ viewport, geometry, isEnabled, onSwipe }) {
  const isSwiping = useSharedValue(false);
  const swipeOffset = useSharedValue(0);

  function toggleZoomAt(focalPoint) {
    'worklet';
    const target =
      viewport.get().zoom >= MIN_INTENDED_ZOOM
        ? INITIAL_VIEWPORT
        : zoomViewport(viewport.get(), TOGGLE_ZOOM, focalPoint, geometry);
    viewport.set(withTiming(target));
  }

  const pinch = Gesture.Pinch()
    .enabled(isEnabled)
    .onStart(() => isSwiping.set(false))
    .onChange(({ scaleChange, focalX, focalY }) => {
      const zoom = viewport.get().zoom * scaleChange;
      viewport.set(zoomViewport(viewport.get(), zoom, { x: focalX, y: focalY }, geometry));
    })
    .onEnd(() => {
      if (viewport.get().zoom < MIN_INTENDED_ZOOM) viewport.set(withTiming(INITIAL_VIEWPORT));
    });

  const doubleTap = Gesture.Tap()
    .enabled(isEnabled)
    .numberOfTaps(2)
    .maxDuration(TAP_TIMEOUT_MS)
    .maxDelay(TAP_TIMEOUT_MS)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => toggleZoomAt({ x, y }));

  const pan = Gesture.Pan()
    .enabled(isEnabled)
    .minDistance(MIN_PAN_DISTANCE)
    .averageTouches(true)
    .onStart(({ numberOfPointers }) => {
      isSwiping.set(numberOfPointers === 1 && viewport.get().zoom < MIN_INTENDED_ZOOM);
    })
    .onChange(({ changeX, changeY, translationX }) => {
      if (isSwiping.get()) {
        swipeOffset.set(translationX * SWIPE_FEEDBACK_RATIO);
      } else {
        viewport.set(panViewport(viewport.get(), { x: changeX, y: changeY }, geometry));
      }
    })
    .onEnd(({ translationX, translationY }, isSuccessful) => {
      swipeOffset.set(withTiming(0));
      const minDistance = Math.max(MIN_SWIPE_DISTANCE, Math.abs(translationY));
      if (isSuccessful && isSwiping.get() && Math.abs(translationX) >= minDistance) {
        scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
      }
    });

  const transformStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: swipeOffset.get() }, ...computeTransform(viewport.get(), geometry)],
  }));

  const { width, height } = geometry.frame;
  return {
    gesture: Gesture.Simultaneous(pan, Gesture.Race(pinch, doubleTap)),
    transformStyle,
    toggleZoom: () => scheduleOnUI(toggleZoomAt, { x: width / 2, y: height / 2 }),
  };
}
