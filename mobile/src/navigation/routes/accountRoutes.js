import EnrolScreen from '../../screens/account/EnrolScreen';
import PairingScreen from '../../screens/account/pairing/PairingScreen';
import ProfileScreen from '../../screens/account/profile/ProfileScreen';
import PairingCodeEntryScreen from '../../screens/account/signIn/PairingCodeEntryScreen';
import SignInScreen from '../../screens/account/signIn/SignInScreen';
import { PAIRING_LINK_PATTERN } from '../../utils/links';
import { INVITE_LINK_PATTERN } from './planRoutes';

export const routes = [
  { name: 'SignIn', component: SignInScreen, sessionStatuses: ['signedOut'] },
  {
    name: 'PairingCodeEntry',
    component: PairingCodeEntryScreen,
    sessionStatuses: ['signedOut'],
    link: PAIRING_LINK_PATTERN,
  },
  {
    name: 'Enrol',
    component: EnrolScreen,
    sessionStatuses: ['enrolling'],
    link: INVITE_LINK_PATTERN,
  },
  { name: 'Profile', component: ProfileScreen, autoReturn: 'editor' },
  { name: 'Pairing', component: PairingScreen, autoReturn: 'editor' },
];
