import { useConfirmation } from '../../context/ConfirmationContext';
import { useAsyncAction } from './useAsyncAction';

/** Like useAsyncAction, but first asks for confirmation, which holds useConfirmation's options. */
export function useConfirmedAction(confirmation, action) {
  const requestConfirmation = useConfirmation();
  const [runAction, isPending] = useAsyncAction((confirmedAction) => confirmedAction());

  async function confirmAction(argument) {
    // action is bound now, so that data that arrives during the confirmation is not affected.
    if (await requestConfirmation(confirmation)) runAction(() => action(argument));
  }

  return [confirmAction, isPending];
}
