import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirmation } from '../../context/ConfirmationContext';
import { useLocale } from '../../context/LocaleContext';

/** Returns confirmDiscard(), which resolves to true when the user agrees to lose their edits. */
export function useDiscardConfirmation() {
  const requestConfirmation = useConfirmation();
  const { translate } = useLocale();
  return () =>
    requestConfirmation({
      title: translate('common.discard.title'),
      message: translate('common.discard.message'),
      confirmLabel: translate('common.discard.confirm'),
      cancelLabel: translate('common.discard.cancel'),
      isDestructive: true,
    });
}

/**
 * Asks before the screen is removed while hasChanges is true; returnHome() is exempt.
 * onDiscard is called when the user agrees to lose their edits.
 * Call the returned allowRemoval() before navigating away after a save.
 */
export function useDiscardGuard(hasChanges, onDiscard) {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isRemovalAllowedRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data: { action } }) => {
    if (isRemovalAllowedRef.current || action.skipsDiscardGuard) {
      navigation.dispatch(action);
    } else if (await confirmDiscard()) {
      onDiscard?.();
      navigation.dispatch(action);
    }
  });

  return {
    allowRemoval() {
      isRemovalAllowedRef.current = true;
    },
  };
}
