/** What the senior's device must be allowed to use, with the system permissions that each needs. */
export const DEVICE_PERMISSIONS = {
  microphone: ['microphone', 'speechRecognition'],
  camera: ['camera'],
  notifications: ['notifications'],
};
