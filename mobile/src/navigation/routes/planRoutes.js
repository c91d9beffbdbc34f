import PlanOfferScreen from '../../screens/plans/offer/PlanOfferScreen';
import PurchaseRecoveryHost from '../../screens/plans/offer/PurchaseRecoveryHost';

export const routes = [{ name: 'PlanOffer', component: PlanOfferScreen, autoReturn: 'editor' }];

export const hosts = [PurchaseRecoveryHost];
