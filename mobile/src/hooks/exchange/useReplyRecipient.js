import { useSession } from '../../context/SessionContext';
import { useGroup } from '../account/useGroup';
import { usePermission } from '../permissions/usePermission';

/**
 * Mirrors the server's rule: `recipient` is the author while that is a relative in the group, and
 * otherwise null, for the whole family. canReply is false in a group without relatives.
 */
export function useReplyRecipient(authorId) {
  const { group } = useGroup();
  const microphone = usePermission('microphone');
  const relatives = group?.members.filter(({ role }) => role === 'family') ?? [];
  return {
    recipient: relatives.find(({ id }) => id === authorId) ?? null,
    canReply: !group || relatives.length > 0,
    // With `undetermined`, recording would open the system's permission dialog.
    canRecord: microphone.status === 'granted',
  };
}

/** True on the senior's device without a plan, where selecting a contact sends a call request. */
export function useCanRequestCall() {
  const { isSenior } = useSession();
  const { group, hasActivePlan } = useGroup();
  return isSenior && !hasActivePlan && group?.members.length > 1;
}
