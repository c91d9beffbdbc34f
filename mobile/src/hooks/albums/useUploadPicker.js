import { useCallback, useMemo, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { logWarning } from '../../utils/logWarning';
import { useAlbumUploads } from './useAlbumUploads';

/**
 * Extends useAlbumUploads with pickFiles(), which opens the system picker and queues the result.
 * A file that could not be copied is listed as a failed upload with a previewUri and no path.
 */
export function useUploadPicker(albumId) {
  const { mediaPicker, generateUuid } = useServices();
  const { uploads, uploadFiles, retryUpload, discardUpload } = useAlbumUploads(albumId);
  const [copyFailures, setCopyFailures] = useState([]);
  const [pickerStatus, setPickerStatus] = useState('idle');

  function buildCopyFailure({ file: { uri, kind, fileName, durationMs }, code }) {
    return {
      id: generateUuid(),
      albumId,
      kind,
      fileName,
      durationMs,
      previewUri: uri,
      uploadState: 'failed',
      failureCode: code,
    };
  }

  async function pickFiles() {
    setPickerStatus('pending');
    try {
      const files = await mediaPicker.pickMedia({ allowsMultiple: true, includesVideos: true });
      const newFailures = (await uploadFiles(files)).failures.map(buildCopyFailure);
      setCopyFailures((failures) => [...failures, ...newFailures]);
      setPickerStatus('idle');
    } catch (error) {
      // iOS rejects the whole selection when it cannot export one of its items.
      logWarning('pickMedia failed', error);
      setPickerStatus('failed');
    }
  }

  return {
    uploads: useMemo(
      () => [...uploads, ...copyFailures.filter((failure) => failure.albumId === albumId)],
      [uploads, copyFailures, albumId],
    ),
    pickerStatus,
    pickFiles,
    retryUpload,
    discardUpload: useCallback(
      (uploadId) => {
        setCopyFailures((failures) => failures.filter(({ id }) => id !== uploadId));
        return discardUpload(uploadId);
      },
      [discardUpload],
    ),
  };
}
