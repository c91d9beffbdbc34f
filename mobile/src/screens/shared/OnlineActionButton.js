import { Button } from '../../components';
import { useConfirmation } from '../../context/ConfirmationContext';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';
import { useAsyncAction } from '../../hooks/ui/useAsyncAction';

/**
 * Runs an async action that needs the server, and is disabled while offline. With confirmation
 * (the options of useConfirmation), it asks first.
 */
export default function OnlineActionButton({ action, confirmation, isDisabled, ...buttonProps }) {
  const requestConfirmation = useConfirmation();
  const { isOnline } = useSyncStatus();
  const [runAction, isPending] = useAsyncAction(action);

  async function handlePress() {
    if (!confirmation || (await requestConfirmation(confirmation))) runAction();
  }

  return (
    <Button
      isLoading={isPending}
      isDisabled={isDisabled || !isOnline}
      onPress={handlePress}
      {...buttonProps}
    />
  );
}
