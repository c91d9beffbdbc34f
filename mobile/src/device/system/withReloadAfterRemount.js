import { reloadAppAsync } from 'expo';
import { useEffect, useState } from 'react';
import { useIsForeground } from '../../hooks/ui/useIsForeground';
import { logWarning } from '../../utils/logWarning';

/**
 * Wraps the root component, which mounts again when Android recreates the activity, as after a
 * change of the system's font size. expo-speech shuts its engine down with the first activity and
 * never restarts it, so narration stays silent until a reload creates new native modules.
 */
export function withReloadAfterRemount(RootComponent) {
  let hasMounted = false;

  return function ReloadAfterRemount() {
    const [isRemount] = useState(hasMounted);
    // reloadAppAsync needs a resumed activity.
    const isForeground = useIsForeground();

    useEffect(() => {
      hasMounted = true;
      if (isRemount && isForeground) {
        reloadAppAsync('The activity was recreated').catch((error) =>
          logWarning('reloadAppAsync failed', error),
        );
      }
    }, [isRemount, isForeground]);

    return <RootComponent />;
  };
}
