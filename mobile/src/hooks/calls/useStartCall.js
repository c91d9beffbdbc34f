import { useCallController } from '../../context/CallContext';
import { useConfirmation } from '../../context/ConfirmationContext';
import { useLocale } from '../../context/LocaleContext';
import { useSeniorQuietHours } from '../care/useSeniorQuietHours';
import { usePlanGate } from '../plans/usePlanGate';

/**
 * Returns startCall(member, kind, storyId?), which first checks the plan and the senior's quiet
 * hours. It resolves with whether the call was started.
 */
export function useStartCall() {
  const controller = useCallController();
  const requestConfirmation = useConfirmation();
  const { translate, formatTime } = useLocale();
  const { requirePlan } = usePlanGate();
  const { isQuietHours, seniorTime } = useSeniorQuietHours();

  function confirmQuietHoursCall({ displayName: name }) {
    return requestConfirmation({
      icon: 'call',
      title: translate('calls.quietHours.title', { name, time: formatTime(seniorTime) }),
      message: translate('calls.quietHours.message', { name }),
      confirmLabel: translate('calls.quietHours.confirm'),
    });
  }

  return async function startCall(member, kind, storyId) {
    if (!requirePlan()) return false;
    const needsConfirmation = member.role === 'senior' && isQuietHours;
    if (needsConfirmation && !(await confirmQuietHoursCall(member))) return false;
    controller.startCall({ calleeId: member.id, kind, storyId });
    return true;
  };
}
