import {
  launchCameraAsync,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

// With any other values the picker re-encodes photos, which drops their capture date.
const ORIGINAL_FILE_OPTIONS = {
  quality: 1,
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
};

// The server's limit for a video.
const MAX_VIDEO_DURATION_SEC = 10 * 60;

function buildPickedFile({ uri, fileName, fileSize, mimeType, type, width, height, duration }) {
  return {
    uri,
    fileName: fileName ?? uri.split('/').pop(),
    mimeType: mimeType ?? 'application/octet-stream',
    byteSize: fileSize,
    kind: type === 'video' ? 'video' : 'photo',
    width,
    height,
    durationMs: duration ? Math.round(duration) : null,
  };
}

export const mediaPicker = {
  /**
   * Opens the system picker, which needs no permission. Resolves with copies in the cache
   * directory, or with an empty list when the user cancels. An unreadable size is 0 by 0.
   */
  async pickMedia({ allowsMultiple = false, includesVideos = false }) {
    const { assets } = await launchImageLibraryAsync({
      ...ORIGINAL_FILE_OPTIONS,
      mediaTypes: includesVideos ? ['images', 'videos'] : ['images'],
      allowsMultipleSelection: allowsMultiple,
      orderedSelection: allowsMultiple,
      shouldDownloadFromNetwork: true,
    });
    return (assets ?? []).map(buildPickedFile);
  },

  /**
   * Opens the camera, which needs the `camera` permission, and resolves as pickMedia does. Only the
   * iOS camera can switch to video.
   */
  async captureMedia() {
    const { assets } = await launchCameraAsync({
      mediaTypes: ['images', 'videos'],
      videoMaxDuration: MAX_VIDEO_DURATION_SEC,
    });
    return (assets ?? []).map(buildPickedFile);
  },
};
