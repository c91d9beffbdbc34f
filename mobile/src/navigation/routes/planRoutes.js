import GroupCountryScreen from '../../screens/plans/group/GroupCountryScreen';
import GroupPlanScreen from '../../screens/plans/group/GroupPlanScreen';
import LeaveGroupScreen from '../../screens/plans/group/LeaveGroupScreen';
import InviteScreen from '../../screens/plans/invites/InviteScreen';
import ReceivedInviteHost from '../../screens/plans/invites/ReceivedInviteHost';
import ReceivedInviteScreen from '../../screens/plans/invites/ReceivedInviteScreen';
import PlanOfferScreen from '../../screens/plans/offer/PlanOfferScreen';
import PurchaseRecoveryHost from '../../screens/plans/offer/PurchaseRecoveryHost';

export const INVITE_LINK_PATTERN = 'invite/:inviteId';

export const routes = [
  { name: 'GroupPlan', component: GroupPlanScreen },
  { name: 'GroupCountry', component: GroupCountryScreen },
  { name: 'LeaveGroup', component: LeaveGroupScreen },
  // The store's own sheet reports no touches to the app.
  { name: 'PlanOffer', component: PlanOfferScreen, autoReturn: 'editor' },
  { name: 'Invite', component: InviteScreen, autoReturn: 'editor' },
  { name: 'ReceivedInvite', component: ReceivedInviteScreen, link: INVITE_LINK_PATTERN },
];

export const hosts = [PurchaseRecoveryHost, ReceivedInviteHost];

export const familyRows = [
  {
    order: 100,
    section: 'account',
    icon: 'people',
    titleKey: 'plans.title',
    routeName: 'GroupPlan',
  },
];
