import {
  EmptyState,
  QueryState,
  RowGroup,
  ScaledText,
  ScreenFrame,
  SwitchRow,
} from '../../components';
import { useConfirmation } from '../../context/ConfirmationContext';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { useGroup } from '../../hooks/account/useGroup';
import { useDeviceSettings } from '../../hooks/settings/useDeviceSettings';
import MemberAvatar from '../shared/MemberAvatar';

function MemberSwitchRow({ member }) {
  const { translate } = useLocale();
  const { shouldStack } = useLayout();
  const { settings, updateSettings } = useDeviceSettings();
  const requestConfirmation = useConfirmation();
  const otherUserIds = settings.autoAnswerUserIds.filter((userId) => userId !== member.id);

  async function allowMember() {
    const name = member.displayName;
    const isConfirmed = await requestConfirmation({
      title: translate('care.autoAnswer.confirmTitle', { name }),
      message: translate('care.autoAnswer.confirmMessage', { name }),
      confirmLabel: translate('care.autoAnswer.confirm'),
    });
    if (isConfirmed) updateSettings({ autoAnswerUserIds: [...otherUserIds, member.id] });
  }

  return (
    <SwitchRow
      leading={!shouldStack && <MemberAvatar member={member} />}
      title={member.displayName}
      subtitle={member.relationship && translate(`family.relationships.${member.relationship}`)}
      value={settings.autoAnswerUserIds.includes(member.id)}
      onChange={(isOn) =>
        isOn ? allowMember() : updateSettings({ autoAnswerUserIds: otherUserIds })
      }
    />
  );
}

export default function AutoAnswerScreen() {
  const { translate } = useLocale();
  const { group, ...groupQuery } = useGroup();
  const members = group?.members.filter(({ role }) => role === 'family') ?? [];

  return (
    <ScreenFrame title={translate('care.autoAnswer.title')}>
      <QueryState
        query={groupQuery}
        isEmpty={members.length === 0}
        emptyState={<EmptyState icon="people" message={translate('care.autoAnswer.empty')} />}
      >
        <ScaledText color="secondaryText">{translate('care.autoAnswer.introduction')}</ScaledText>
        <RowGroup
          title={translate('care.autoAnswer.members')}
          note={translate('care.autoAnswer.note')}
        >
          {members.map((member) => (
            <MemberSwitchRow key={member.id} member={member} />
          ))}
        </RowGroup>
      </QueryState>
    </ScreenFrame>
  );
}
