import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

// With any other values the picker re-encodes photos, which drops their capture date.
const ORIGINAL_FILE_OPTIONS = {
  quality: 1,
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
};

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
};
