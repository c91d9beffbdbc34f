import InboxScreen from '../../screens/messages/InboxScreen';
import MessagePromptHost from '../../screens/messages/MessagePromptHost';
import MessagesScreen from '../../screens/messages/MessagesScreen';
import SenderEditorScreen from '../../screens/messages/senders/SenderEditorScreen';
import SendersScreen from '../../screens/messages/senders/SendersScreen';

export const routes = [
  { name: 'Messages', component: MessagesScreen },
  { name: 'Inbox', component: InboxScreen },
  { name: 'Senders', component: SendersScreen },
  { name: 'SenderEditor', component: SenderEditorScreen, autoReturn: 'editor' },
];

export const hosts = [MessagePromptHost];

export const familyRows = [
  {
    order: 15,
    section: 'activities',
    icon: 'chatbubble',
    titleKey: 'messages.title',
    routeName: 'Inbox',
  },
];
