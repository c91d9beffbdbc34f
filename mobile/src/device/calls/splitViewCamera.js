import CallCapabilities from '../../../modules/call-capabilities';

/**
 * Calls openSession() with the camera allowed in an iPad's split view. When iOS interrupts the
 * capture, react-native-webrtc emits no event, so this calls session.setCameraInterrupted.
 */
export async function openWithSplitViewCamera(openSession) {
  if (!CallCapabilities) return openSession();
  let session = null;
  let wasInterrupted = false;
  CallCapabilities.enableMultitaskingCamera();
  // A call that starts in split view is interrupted before its session exists.
  const subscription = CallCapabilities.addListener('onCameraInterruption', ({ isInterrupted }) => {
    wasInterrupted = isInterrupted;
    session?.setCameraInterrupted(isInterrupted);
  });

  try {
    session = await openSession();
  } catch (error) {
    subscription.remove();
    throw error;
  }
  if (wasInterrupted) session.setCameraInterrupted(true);
  return {
    ...session,
    close() {
      subscription.remove();
      session.close();
    },
  };
}
