import { useCallback } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useDataRuntime } from '../../context/SessionContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { importMediaFile } from '../../sync/media/uploadWrites';

/**
 * Returns importFiles(files), which copies them into private storage and resolves with their media
 * items. A file that fails is left out, and a snackbar gives the reason.
 */
export function useFileImport() {
  const runtime = useDataRuntime();
  const showSnackbar = useSnackbar();
  const { translate, describeError } = useLocale();

  return useCallback(
    async (files) => {
      const mediaItems = [];
      const errors = [];
      for (const file of files) {
        try {
          mediaItems.push(await importMediaFile(runtime, file));
        } catch (error) {
          errors.push(error);
        }
      }
      if (errors.length > 0) {
        const values = { count: errors.length, reason: describeError(errors[0]) };
        showSnackbar({ tone: 'danger', message: translate('send.leftOut', values) });
      }
      return mediaItems;
    },
    [runtime, showSnackbar, translate, describeError],
  );
}
