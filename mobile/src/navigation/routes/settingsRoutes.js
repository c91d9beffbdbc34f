import { InteractionProvider } from '../../context/settings/InteractionContext';
import { PinProvider } from '../../context/settings/PinContext';
import { SystemSheetProvider } from '../../context/settings/SystemSheetContext';
import AutoAnswerScreen from '../../screens/settings/AutoAnswerScreen';
import AutoReturnHost from '../../screens/settings/hosts/AutoReturnHost';
import InputLockHost from '../../screens/settings/hosts/InputLockHost';
import KeepAwakeHost from '../../screens/settings/hosts/KeepAwakeHost';
import PinCheckHost from '../../screens/settings/hosts/PinCheckHost';
import PinnedModeHost from '../../screens/settings/hosts/PinnedModeHost';
import ProfileLocaleHost from '../../screens/settings/hosts/ProfileLocaleHost';
import SetupHost from '../../screens/settings/hosts/SetupHost';
import PinChangeScreen from '../../screens/settings/pin/PinChangeScreen';
import PinCheckScreen from '../../screens/settings/pin/PinCheckScreen';
import PinResetScreen from '../../screens/settings/pin/PinResetScreen';
import PinnedModeScreen from '../../screens/settings/PinnedModeScreen';
import SeniorPairingScreen from '../../screens/settings/SeniorPairingScreen';
import SettingsScreen from '../../screens/settings/SettingsScreen';
import SetupScreen from '../../screens/settings/setup/SetupScreen';
import SpokenAnswersScreen from '../../screens/settings/voice/SpokenAnswersScreen';

export const routes = [
  { name: 'Settings', component: SettingsScreen },
  { name: 'Setup', component: SetupScreen, autoReturn: 'never' },
  { name: 'PinChange', component: PinChangeScreen },
  { name: 'PinCheck', component: PinCheckScreen },
  { name: 'PinReset', component: PinResetScreen, autoReturn: 'editor' },
  { name: 'PinnedMode', component: PinnedModeScreen },
  { name: 'SpokenAnswers', component: SpokenAnswersScreen, autoReturn: 'editor' },
  { name: 'AutoAnswer', component: AutoAnswerScreen },
  { name: 'SeniorPairing', component: SeniorPairingScreen, autoReturn: 'editor' },
];

export const providers = [InteractionProvider, SystemSheetProvider, PinProvider];

export const hosts = [
  SetupHost,
  AutoReturnHost,
  InputLockHost,
  PinCheckHost,
  PinnedModeHost,
  KeepAwakeHost,
  ProfileLocaleHost,
];

export const familyRows = [
  {
    order: 190,
    section: 'account',
    icon: 'settings',
    titleKey: 'settings.title',
    routeName: 'Settings',
  },
];
