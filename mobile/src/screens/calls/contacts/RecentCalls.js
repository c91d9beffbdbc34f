import { TZDate } from '@date-fns/tz';
import { IconTile, Row, RowGroup } from '../../../components';
import { useLayout } from '../../../context/LayoutContext';
import { useLocale } from '../../../context/LocaleContext';
import { useSession } from '../../../context/SessionContext';
import { useGroup } from '../../../hooks/account/useGroup';
import { useStartCall } from '../../../hooks/calls/useStartCall';
import { useDeviceMinute } from '../../../hooks/ui/useDeviceMinute';
import {
  classifyCall,
  getCallBackKind,
  getDurationMin,
  getPeerId,
  isMissedBy,
} from '../../../utils/calls/callHistory';
import MemberAvatar from '../../shared/MemberAvatar';

/** Finished calls, newest first. Pressing one calls back. */
export default function RecentCalls({ calls }) {
  const { translate, formatRelativeDay, formatTime } = useLocale();
  const { user } = useSession();
  const { shouldStack } = useLayout();
  const { findMember } = useGroup();
  const startCall = useStartCall();
  const now = useDeviceMinute();

  function renderCall(call) {
    const member = findMember(getPeerId(call, user.id));
    const category = classifyCall(call, user.id);
    const kind = getCallBackKind(call);
    const tone = isMissedBy(call, user.id) ? 'danger' : 'accent';
    const startedAt = new TZDate(call.startedAt, now.timeZone);
    const summary = translate(`calls.history.${category}`, { minutes: getDurationMin(call) });
    const time = `${formatRelativeDay(startedAt, now)}, ${formatTime(startedAt)}`;

    return (
      <Row
        key={call.id}
        label={`${translate('calls.callBack', { name: member.displayName })}, ${summary}, ${time}`}
        leading={!shouldStack && <MemberAvatar member={member} />}
        tone={tone}
        title={member.displayName}
        subtitle={`${summary}\n${time}`}
        trailing={<IconTile icon={kind === 'voice' ? 'call' : 'videocam'} tone={tone} />}
        onPress={() => startCall(member, kind)}
      />
    );
  }

  return <RowGroup title={translate('calls.history.title')}>{calls.map(renderCall)}</RowGroup>;
}
