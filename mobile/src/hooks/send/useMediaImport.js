import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { logWarning } from '../../utils/logWarning';
import { useSystemSettingsAction } from '../permissions/useSystemSettingsAction';
import { useAsyncAction } from '../ui/useAsyncAction';
import { useFileImport } from './useFileImport';

/** Opens the camera or the system picker, and passes the imported result to onImported. */
export function useMediaImport(onImported) {
  const { mediaPicker, permissions } = useServices();
  const { translate } = useLocale();
  const showSnackbar = useSnackbar();
  const settingsAction = useSystemSettingsAction();
  const importFiles = useFileImport();

  async function importFrom(selectFiles, failureKey) {
    try {
      onImported({ mediaItems: await importFiles(await selectFiles()) });
    } catch (error) {
      logWarning('Selecting media failed', error);
      showSnackbar({ tone: 'danger', message: translate(failureKey) });
    }
  }

  const [openCamera, isCapturing] = useAsyncAction(async () => {
    if ((await permissions.requestPermission('camera')) === 'granted') {
      await importFrom(mediaPicker.captureMedia, 'send.cameraFailed');
    } else {
      const message = translate('send.cameraDenied');
      showSnackbar({ tone: 'info', message, action: settingsAction });
    }
  });
  const [openPicker, isPicking] = useAsyncAction(() =>
    importFrom(
      () => mediaPicker.pickMedia({ allowsMultiple: true, includesVideos: true }),
      'albums.upload.pickFailed',
    ),
  );

  return { openCamera, openPicker, isImporting: isCapturing || isPicking };
}
