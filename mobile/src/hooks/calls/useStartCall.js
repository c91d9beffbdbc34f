import { TZDate } from '@date-fns/tz';
import { buildSeniorDeviceQuery } from '../../api/seniorDevice';
import { useCallController } from '../../context/CallContext';
import { useConfirmation } from '../../context/ConfirmationContext';
import { useLocale } from '../../context/LocaleContext';
import { useDataRuntime } from '../../context/SessionContext';
import { isWithinQuietHours } from '../../utils/care/quietHours';
import { useGroupTimeZone } from '../calendar/useGroupTimeZone';
import { useSeniorDevice } from '../care/useSeniorDevice';
import { usePlanGate } from '../plans/usePlanGate';

/**
 * Returns checkQuietHours(), which resolves with the senior's local time, as a TZDate, and whether
 * it is in the senior's quiet hours. It awaits a request only when the settings are not cached.
 */
function useSeniorQuietHours() {
  const { client, queryClient } = useDataRuntime();
  const timeZone = useGroupTimeZone();
  // Observing the query keeps the cached settings current.
  useSeniorDevice();

  return async function checkQuietHours() {
    // A failed request must not prevent a call.
    const device = await queryClient
      .ensureQueryData(buildSeniorDeviceQuery(client))
      .catch(() => null);
    const seniorTime = TZDate.tz(timeZone);
    return {
      seniorTime,
      isQuietHours: isWithinQuietHours(device?.settings?.values.quietHours, seniorTime),
    };
  };
}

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
