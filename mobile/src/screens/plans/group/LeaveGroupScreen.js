import { useState } from 'react';
import { Banner, ExplanationRows, ScreenFrame } from '../../../components';
import { useAppNavigation } from '../../../context/AppNavigationContext';
import { useLocale } from '../../../context/LocaleContext';
import { useSnackbar } from '../../../context/SnackbarContext';
import { useMembership } from '../../../hooks/plans/useMembership';
import { useUnsentChangesWarning } from '../../../hooks/plans/useUnsentChangesWarning';
import { useExitCheck } from '../../../hooks/settings/useExitCheck';
import StoryRemovalChoice from '../../privacy/StoryRemovalChoice';
import OfflineBanner from '../../shared/OfflineBanner';
import OnlineActionButton from '../../shared/OnlineActionButton';

const EFFECT_ICONS = { access: 'eye-off', account: 'person' };

export default function LeaveGroupScreen() {
  const { translate } = useLocale();
  const { returnHome } = useAppNavigation();
  const showSnackbar = useSnackbar();
  const { leaveGroup } = useMembership();
  const checkExit = useExitCheck();
  const unsentWarning = useUnsentChangesWarning();
  const [removeStories, setRemoveStories] = useState(false);
  const storyOutcome = translate(`privacy.stories.${removeStories ? 'remove' : 'keep'}.outcome`);

  async function leaveAndReturnHome() {
    if (!(await checkExit())) return;
    await leaveGroup({ removeStories });
    returnHome();
    showSnackbar({ message: translate('plans.leave.done') });
  }

  return (
    <ScreenFrame title={translate('plans.leave.title')}>
      <OfflineBanner message={translate('plans.offline')} />
      {unsentWarning && <Banner message={unsentWarning} />}
      <ExplanationRows scope="plans.leave.effects" icons={EFFECT_ICONS} />
      <StoryRemovalChoice value={removeStories} onChange={setRemoveStories} />
      <OnlineActionButton
        variant="danger"
        label={translate('plans.leave.title')}
        confirmation={{
          title: translate('plans.leave.question'),
          message: [storyOutcome, unsentWarning].filter(Boolean).join(' '),
          confirmLabel: translate('plans.leave.confirm'),
          isDestructive: true,
        }}
        action={leaveAndReturnHome}
      />
    </ScreenFrame>
  );
}
