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
  const checkQuietHours = useSeniorQuietHours();

  async function confirmSeniorCall({ displayName: name }) {
    const { isQuietHours, seniorTime } = await checkQuietHours();
    if (!isQuietHours) return true;
    return requestConfirmation({
      icon: 'call',
      title: translate('calls.quietHours.title', { name, time: formatTime(seniorTime) }),
      message: translate('calls.quietHours.message', { name }),
      confirmLabel: translate('calls.quietHours.confirm'),
    });
  }

  return async function startCall(member, kind, storyId) {
    if (!requirePlan()) return false;
    if (member.role === 'senior' && !(await confirmSeniorCall(member))) return false;
    controller.startCall({ calleeId: member.id, kind, storyId });
    return true;
  };
}
