import { createContext, useContext, useMemo, useState } from 'react';
import { ServicesProvider, useServices } from '../ServicesContext';
import { useInputLock } from './InputLockContext';

const SystemSheetContext = createContext(false);

/**
 * Tracks the photo picker, the camera and the share sheet. The app receives none of their touches,
 * and on iOS AppState stays `active` while they are open.
 */
export function SystemSheetProvider({ children }) {
  const services = useServices();
  const { lockWindow } = useInputLock();
  const [openCount, setOpenCount] = useState(0);

  const trackedServices = useMemo(() => {
    const { mediaPicker, sharing } = services;

    function trackSheet(result) {
      setOpenCount((count) => count + 1);
      return result.finally(() => {
        setOpenCount((count) => count - 1);
        // The position of the tap that closed the sheet is unknown, so the whole window is locked.
        lockWindow();
      });
    }

    return {
      ...services,
      mediaPicker: {
        ...mediaPicker,
        pickMedia: (options) => trackSheet(mediaPicker.pickMedia(options)),
        captureMedia: () => trackSheet(mediaPicker.captureMedia()),
      },
      sharing: { ...sharing, shareText: (text) => trackSheet(sharing.shareText(text)) },
    };
  }, [services, lockWindow]);

  return (
    <SystemSheetContext value={openCount > 0}>
      <ServicesProvider services={trackedServices}>{children}</ServicesProvider>
    </SystemSheetContext>
  );
}

export function useIsSystemSheetOpen() {
  return useContext(SystemSheetContext);
}
