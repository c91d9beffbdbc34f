import { useState } from 'react';
import {
  Banner,
  Button,
  EmptyState,
  ExplanationRows,
  QueryState,
  ScaledText,
  ScreenFrame,
} from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { useSession } from '../../context/SessionContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { useGroup } from '../../hooks/account/useGroup';
import { useBilling } from '../../hooks/plans/useBilling';
import { useUnsentChangesWarning } from '../../hooks/plans/useUnsentChangesWarning';
import { usePrivacyActions } from '../../hooks/privacy/usePrivacyActions';
import { useExitCheck } from '../../hooks/settings/useExitCheck';
import { getMembershipKind } from '../../utils/plans/membershipKind';
import OfflineBanner from '../shared/OfflineBanner';
import OnlineActionButton from '../shared/OnlineActionButton';
import StoryRemovalChoice from './StoryRemovalChoice';

const ACCOUNT_ICONS = { account: 'person' };
const GROUP_ICONS = { ...ACCOUNT_ICONS, content: 'images' };

function DeleteButton({ scope, warnings, removeStories }) {
  const { translate } = useLocale();
  const showSnackbar = useSnackbar();
  const { deleteAccount } = usePrivacyActions();
  const checkExit = useExitCheck();

  async function deleteAndNotify() {
    if (!(await checkExit())) return;
    await deleteAccount({ removeStories });
    showSnackbar({ message: translate('privacy.deletion.done') });
  }

  return (
    <OnlineActionButton
      variant="danger"
      label={translate(`${scope}.action`)}
      confirmation={{
        title: translate(`${scope}.question`),
        message: [...warnings, translate('privacy.deletion.irreversible')]
          .filter(Boolean)
          .join(' '),
        confirmLabel: translate('privacy.deletion.confirm'),
        isDestructive: true,
      }}
      action={deleteAndNotify}
    />
  );
}

function MemberDeletion() {
  const { translate } = useLocale();
  const unsentWarning = useUnsentChangesWarning();
  const [removeStories, setRemoveStories] = useState(false);
  const storyOutcome = translate(`privacy.stories.${removeStories ? 'remove' : 'keep'}.outcome`);
  return (
    <>
      <ExplanationRows scope="privacy.deletion.effects" icons={ACCOUNT_ICONS} tone="danger" />
      <StoryRemovalChoice value={removeStories} onChange={setRemoveStories} />
      <DeleteButton
        scope="privacy.deletion.member"
        warnings={[storyOutcome, unsentWarning]}
        removeStories={removeStories}
      />
    </>
  );
}

function GroupDeletion({ navigation }) {
  const { translate } = useLocale();
  const { user } = useSession();
  const { senior, hasActivePlan } = useGroup();
  const { isAvailable: hasStore } = useBilling();
  const hasOtherSenior = senior !== null && senior.id !== user.id;
  const values = { name: senior?.displayName };
  const warnings = [
    translate('privacy.deletion.group.contentWarning'),
    hasOtherSenior && translate('privacy.deletion.group.deviceWarning', values),
  ];

  return (
    <>
      <ScaledText color="secondaryText">
        {translate('privacy.deletion.group.introduction')}
      </ScaledText>
      <ExplanationRows
        scope="privacy.deletion.effects"
        icons={hasOtherSenior ? { ...GROUP_ICONS, device: 'tablet-portrait' } : GROUP_ICONS}
        values={values}
        tone="danger"
      />
      {hasActivePlan && hasStore && (
        <Banner message={translate('privacy.deletion.group.subscriptionWarning')} />
      )}
      <Button
        variant="tinted"
        icon="download"
        label={translate('privacy.deletion.group.exportFirst')}
        onPress={() => navigation.navigate('Export')}
      />
      <DeleteButton scope="privacy.deletion.group" warnings={warnings} removeStories={false} />
    </>
  );
}

function TransferRequiredState({ navigation }) {
  const { translate } = useLocale();
  return (
    <EmptyState
      icon="key"
      title={translate('privacy.deletion.transferTitle')}
      message={translate('privacy.deletion.transferMessage')}
      action={{
        label: translate('plans.members.open'),
        onPress: () => navigation.popTo('GroupPlan'),
      }}
    />
  );
}

const CONTENT_BY_MEMBERSHIP_KIND = {
  member: MemberDeletion,
  soleMember: GroupDeletion,
  ownerWithSenior: GroupDeletion,
  ownerWithFamily: TransferRequiredState,
};

export default function DeleteAccountScreen({ navigation }) {
  const { translate } = useLocale();
  const { user } = useSession();
  const { group, ...groupQuery } = useGroup();
  const Content = group && CONTENT_BY_MEMBERSHIP_KIND[getMembershipKind(group, user.id)];

  return (
    <ScreenFrame title={translate('privacy.deletion.title')}>
      <OfflineBanner message={translate('plans.offline')} />
      <QueryState query={groupQuery} isEmpty={!group}>
        {Content && <Content navigation={navigation} />}
      </QueryState>
    </ScreenFrame>
  );
}
