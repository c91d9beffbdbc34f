import { CallProvider } from '../../context/CallContext';
import CallHost from '../../screens/calls/CallHost';
import ContactsScreen from '../../screens/calls/contacts/ContactsScreen';
import GuidedStoryPickerScreen from '../../screens/calls/guided/GuidedStoryPickerScreen';

export const routes = [
  { name: 'Contacts', component: ContactsScreen },
  { name: 'GuidedStoryPicker', component: GuidedStoryPickerScreen },
];

export const providers = [CallProvider];

export const hosts = [CallHost];

export const familyRows = [
  {
    order: 10,
    section: 'activities',
    icon: 'call',
    titleKey: 'calls.contacts.title',
    routeName: 'Contacts',
  },
];
