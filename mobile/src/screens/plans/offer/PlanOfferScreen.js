import { useState } from 'react';
import {
  Banner,
  EmptyState,
  ExplanationRows,
  IconText,
  QueryState,
  ScreenFrame,
  SegmentedControl,
} from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { useSession } from '../../../context/SessionContext';
import { useSnackbar } from '../../../context/SnackbarContext';
import { useGroup } from '../../../hooks/account/useGroup';
import { useBilling } from '../../../hooks/plans/useBilling';
import OfflineBanner from '../../shared/OfflineBanner';
import OnlineActionButton from '../../shared/OnlineActionButton';
import OfferHero from './OfferHero';

const SHARE_BENEFIT_ICONS = {
  calls: 'videocam',
  guidedSessions: 'images',
  invites: 'people',
  cloudStories: 'cloud',
};
const BENEFIT_ICONS_BY_PLAN = {
  share: SHARE_BENEFIT_ICONS,
  share_messaging: { messages: 'chatbubble', ...SHARE_BENEFIT_ICONS },
};

function PurchaseButton({ plan, isCurrentPlan, onPurchased }) {
  const { translate } = useLocale();
  const showSnackbar = useSnackbar();
  const { purchasePlan } = useBilling();

  async function purchaseSelectedPlan() {
    const group = await purchasePlan(plan);
    // group is null when the user cancelled in the store.
    if (!group) return;
    showSnackbar({ message: translate(`plans.purchaseResults.${group.planStatus}`) });
    onPurchased();
  }

  return (
    <OnlineActionButton
      label={translate(isCurrentPlan ? 'plans.offer.currentPlan' : `plans.offer.buy.${plan}`)}
      isDisabled={isCurrentPlan}
      action={purchaseSelectedPlan}
    />
  );
}

function RestoreButton() {
  const { translate } = useLocale();
  const showSnackbar = useSnackbar();
  const { restorePurchases } = useBilling();

  async function restorePlan() {
    const planStatus = (await restorePurchases())?.planStatus ?? 'none';
    showSnackbar({
      tone: planStatus === 'active' ? 'success' : 'info',
      message: translate(`plans.purchaseResults.${planStatus}`),
    });
  }

  return (
    <OnlineActionButton
      variant="text"
      shape="compact"
      label={translate('plans.offer.restore')}
      action={restorePlan}
    />
  );
}

function PlanBenefits({ plan, onChangePlan }) {
  const { translate } = useLocale();
  const options = Object.keys(BENEFIT_ICONS_BY_PLAN).map((value) => ({
    value,
    label: translate(`plans.offer.tabs.${value}`),
  }));
  return (
    <>
      <SegmentedControl
        label={translate('plans.offer.title')}
        options={options}
        value={plan}
        onChange={onChangePlan}
      />
      <ExplanationRows scope="plans.benefits" icons={BENEFIT_ICONS_BY_PLAN[plan]} />
    </>
  );
}

function PlanOffer({ initialPlan, onPurchased }) {
  const { translate } = useLocale();
  const { group, senior, isOwner, findMember, ...groupQuery } = useGroup();
  const { isAvailable } = useBilling();
  const [plan, setPlan] = useState(initialPlan);
  const canPurchase = isOwner && isAvailable;
  const unavailableMessage = isAvailable
    ? translate('plans.offer.askOwner', { name: findMember(group?.ownerId)?.displayName })
    : translate('errors.billing_unavailable');
  const footer = canPurchase && (
    <PurchaseButton
      plan={plan}
      isCurrentPlan={group.planStatus === 'active' && group.plan === plan}
      onPurchased={onPurchased}
    />
  );

  return (
    <ScreenFrame title={translate('plans.offer.title')} footer={footer}>
      <QueryState query={groupQuery} isEmpty={!group}>
        {canPurchase && <OfflineBanner message={translate('plans.offline')} />}
        <OfferHero senior={senior} />
        {!canPurchase && <Banner tone="accent" message={unavailableMessage} />}
        <PlanBenefits plan={plan} onChangePlan={setPlan} />
        <IconText icon="heart">{translate('plans.offer.freeFeatures')}</IconText>
        {canPurchase && <IconText icon="pricetag">{translate('plans.offer.terms')}</IconText>}
        {canPurchase && <RestoreButton />}
      </QueryState>
    </ScreenFrame>
  );
}

/** `route.params.plan` is the plan that is selected at first. */
export default function PlanOfferScreen({ navigation, route }) {
  const { translate } = useLocale();
  const { isSenior } = useSession();
  if (isSenior) {
    return (
      <ScreenFrame title={translate('common.appName')} body="fixed">
        <EmptyState icon="people" message={translate('errors.paired_device_forbidden')} />
      </ScreenFrame>
    );
  }
  return <PlanOffer initialPlan={route.params?.plan ?? 'share'} onPurchased={navigation.goBack} />;
}
