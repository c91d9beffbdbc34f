import EnrolScreen from '../screens/account/EnrolScreen';
import FirstRunScreen from '../screens/account/firstRun/FirstRunScreen';
import IntroductionScreen from '../screens/account/firstRun/IntroductionScreen';
import PairingScreen from '../screens/account/pairing/PairingScreen';
import ProfileScreen from '../screens/account/profile/ProfileScreen';
import PairingCodeEntryScreen from '../screens/account/signIn/PairingCodeEntryScreen';
import SignInScreen from '../screens/account/signIn/SignInScreen';
import HistoryScreen from '../screens/activity/HistoryScreen';
import AlbumScreen from '../screens/albums/AlbumScreen';
import GuestPhotosScreen from '../screens/albums/guests/GuestPhotosScreen';
import UploadLinkScreen from '../screens/albums/guests/UploadLinkScreen';
import UploadScreen from '../screens/albums/upload/UploadScreen';
import AlbumItemScreen from '../screens/albums/viewer/AlbumItemScreen';
import CalendarScreen from '../screens/calendar/CalendarScreen';
import EventEditorScreen from '../screens/calendar/editor/EventEditorScreen';
import PhoneCalendarScreen from '../screens/calendar/import/PhoneCalendarScreen';
import PastEventsScreen from '../screens/calendar/PastEventsScreen';
import ContactsScreen from '../screens/calls/contacts/ContactsScreen';
import GuidedStoryPickerScreen from '../screens/calls/guided/GuidedStoryPickerScreen';
import DeviceStatusScreen from '../screens/care/DeviceStatusScreen';
import RemoteSettingsScreen from '../screens/care/RemoteSettingsScreen';
import FamilyOverviewScreen from '../screens/family/FamilyOverviewScreen';
import HomeScreen from '../screens/home/HomeScreen';
import InboxScreen from '../screens/messages/InboxScreen';
import MessagesScreen from '../screens/messages/MessagesScreen';
import SenderEditorScreen from '../screens/messages/senders/SenderEditorScreen';
import SendersScreen from '../screens/messages/senders/SendersScreen';
import MyStoriesScreen from '../screens/myStories/MyStoriesScreen';
import NoticeboardScreen from '../screens/noticeboard/NoticeboardScreen';
import NoticeCardEditorScreen from '../screens/noticeboard/NoticeCardEditorScreen';
import GroupCountryScreen from '../screens/plans/group/GroupCountryScreen';
import GroupPlanScreen from '../screens/plans/group/GroupPlanScreen';
import LeaveGroupScreen from '../screens/plans/group/LeaveGroupScreen';
import InviteScreen from '../screens/plans/invites/InviteScreen';
import ReceivedInviteScreen from '../screens/plans/invites/ReceivedInviteScreen';
import PlanOfferScreen from '../screens/plans/offer/PlanOfferScreen';
import StoryPlayerScreen from '../screens/player/StoryPlayerScreen';
import StoryPreviewScreen from '../screens/player/StoryPreviewScreen';
import DeleteAccountScreen from '../screens/privacy/DeleteAccountScreen';
import ExportScreen from '../screens/privacy/ExportScreen';
import RoutineEditorScreen from '../screens/routines/RoutineEditorScreen';
import RoutinesScreen from '../screens/routines/RoutinesScreen';
import ScheduleEditorScreen from '../screens/schedules/ScheduleEditorScreen';
import SchedulesScreen from '../screens/schedules/SchedulesScreen';
import SendScreen from '../screens/send/SendScreen';
import SentScreen from '../screens/sent/SentScreen';
import AutoAnswerScreen from '../screens/settings/AutoAnswerScreen';
import HomeAppScreen from '../screens/settings/HomeAppScreen';
import PinChangeScreen from '../screens/settings/pin/PinChangeScreen';
import PinCheckScreen from '../screens/settings/pin/PinCheckScreen';
import PinResetScreen from '../screens/settings/pin/PinResetScreen';
import PinnedModeScreen from '../screens/settings/PinnedModeScreen';
import SeniorPairingScreen from '../screens/settings/SeniorPairingScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import SetupScreen from '../screens/settings/setup/SetupScreen';
import SpokenAnswersScreen from '../screens/settings/voice/SpokenAnswersScreen';
import StatsScreen from '../screens/stats/StatsScreen';
import StoryEditorScreen from '../screens/stories/editor/StoryEditorScreen';
import PhotoServicesScreen from '../screens/stories/PhotoServicesScreen';
import StoriesScreen from '../screens/stories/StoriesScreen';
import ConflictsScreen from '../screens/sync/ConflictsScreen';
import WeatherLocationScreen from '../screens/weather/WeatherLocationScreen';
import MyWeekScreen from '../screens/week/MyWeekScreen';
import { INVITE_LINK_PATTERN, PAIRING_LINK_PATTERN } from '../utils/links';

/**
 * @typedef {object} Route
 * @property {string} name
 * @property {import('react').ComponentType} component
 * @property {object} [options] Native stack options.
 * @property {'editor'|'never'} [autoReturn] The route's exception to auto-return.
 * @property {{icon: string, titleKey: string}} [tab] Makes it a family tab.
 * @property {'signedOut'|'enrolling'} [accessStatus] When the route exists, if not while signed in.
 * @property {string} [link] The deep link that opens it, such as `pair/:code`.
 */

export const HOME_ROUTE_NAME = 'Home';
export const TABS_ROUTE_NAME = 'Tabs';

// iOS's back gesture would take a swipe to the previous slide, or close the editor during a save.
const NO_BACK_GESTURE = { gestureEnabled: false };

/** @type {Route[]} The first route of an access status is its initial one. */
const ROUTES = [
  { name: 'SignIn', component: SignInScreen, accessStatus: 'signedOut' },
  {
    name: 'PairingCodeEntry',
    component: PairingCodeEntryScreen,
    accessStatus: 'signedOut',
    link: PAIRING_LINK_PATTERN,
  },
  { name: 'Enrol', component: EnrolScreen, accessStatus: 'enrolling', link: INVITE_LINK_PATTERN },

  { name: 'Home', component: HomeScreen, tab: { icon: 'home', titleKey: 'common.tabs.home' } },
  {
    name: 'Stories',
    component: StoriesScreen,
    tab: { icon: 'images', titleKey: 'common.tabs.stories' },
  },
  {
    name: 'Calendar',
    component: CalendarScreen,
    tab: { icon: 'calendar', titleKey: 'common.tabs.calendar' },
  },
  {
    name: 'Family',
    component: FamilyOverviewScreen,
    tab: { icon: 'people', titleKey: 'common.tabs.family' },
  },

  // Stories and albums
  { name: 'Send', component: SendScreen, autoReturn: 'editor' },
  { name: 'Sent', component: SentScreen },
  { name: 'MyStories', component: MyStoriesScreen },
  { name: 'StoryPlayer', component: StoryPlayerScreen, options: NO_BACK_GESTURE },
  {
    name: 'StoryPreview',
    component: StoryPreviewScreen,
    options: NO_BACK_GESTURE,
    autoReturn: 'editor',
  },
  {
    name: 'StoryEditor',
    component: StoryEditorScreen,
    options: NO_BACK_GESTURE,
    autoReturn: 'editor',
  },
  { name: 'PhotoServices', component: PhotoServicesScreen },
  { name: 'Album', component: AlbumScreen },
  { name: 'AlbumItem', component: AlbumItemScreen, options: NO_BACK_GESTURE },
  { name: 'Upload', component: UploadScreen, autoReturn: 'editor' },
  { name: 'UploadLink', component: UploadLinkScreen, autoReturn: 'editor' },
  { name: 'GuestPhotos', component: GuestPhotosScreen },

  // The senior's day
  { name: 'MyWeek', component: MyWeekScreen },
  { name: 'PhoneCalendar', component: PhoneCalendarScreen, autoReturn: 'editor' },
  { name: 'PastEvents', component: PastEventsScreen },
  { name: 'EventEditor', component: EventEditorScreen, autoReturn: 'editor' },
  { name: 'Noticeboard', component: NoticeboardScreen },
  { name: 'NoticeCardEditor', component: NoticeCardEditorScreen, autoReturn: 'editor' },
  { name: 'Routines', component: RoutinesScreen },
  { name: 'RoutineEditor', component: RoutineEditorScreen, autoReturn: 'editor' },
  { name: 'Schedules', component: SchedulesScreen },
  { name: 'ScheduleEditor', component: ScheduleEditorScreen, autoReturn: 'editor' },
  { name: 'WeatherLocation', component: WeatherLocationScreen },

  // Calls and messages
  { name: 'Contacts', component: ContactsScreen },
  { name: 'GuidedStoryPicker', component: GuidedStoryPickerScreen },
  { name: 'Messages', component: MessagesScreen },
  { name: 'Inbox', component: InboxScreen },
  { name: 'Senders', component: SendersScreen },
  { name: 'SenderEditor', component: SenderEditorScreen, autoReturn: 'editor' },

  // Care and status
  { name: 'DeviceStatus', component: DeviceStatusScreen },
  { name: 'RemoteSettings', component: RemoteSettingsScreen, autoReturn: 'editor' },
  { name: 'Stats', component: StatsScreen },
  { name: 'History', component: HistoryScreen },
  { name: 'Conflicts', component: ConflictsScreen },

  // Account, group and plan
  { name: 'Profile', component: ProfileScreen, autoReturn: 'editor' },
  { name: 'FirstRun', component: FirstRunScreen, autoReturn: 'editor' },
  { name: 'Introduction', component: IntroductionScreen, autoReturn: 'editor' },
  { name: 'Pairing', component: PairingScreen, autoReturn: 'editor' },
  { name: 'GroupPlan', component: GroupPlanScreen },
  { name: 'GroupCountry', component: GroupCountryScreen },
  { name: 'LeaveGroup', component: LeaveGroupScreen },
  // The store's own sheet reports no touches to the app.
  { name: 'PlanOffer', component: PlanOfferScreen, autoReturn: 'editor' },
  { name: 'Invite', component: InviteScreen, autoReturn: 'editor' },
  { name: 'ReceivedInvite', component: ReceivedInviteScreen, link: INVITE_LINK_PATTERN },
  { name: 'Export', component: ExportScreen },
  { name: 'DeleteAccount', component: DeleteAccountScreen },

  // Settings
  { name: 'Settings', component: SettingsScreen },
  { name: 'Setup', component: SetupScreen, autoReturn: 'never' },
  { name: 'PinChange', component: PinChangeScreen },
  { name: 'PinCheck', component: PinCheckScreen },
  { name: 'PinReset', component: PinResetScreen, autoReturn: 'editor' },
  { name: 'HomeApp', component: HomeAppScreen },
  { name: 'PinnedMode', component: PinnedModeScreen },
  { name: 'SpokenAnswers', component: SpokenAnswersScreen, autoReturn: 'editor' },
  { name: 'AutoAnswer', component: AutoAnswerScreen },
  { name: 'SeniorPairing', component: SeniorPairingScreen, autoReturn: 'editor' },
];

export const tabRoutes = ROUTES.filter(({ tab }) => tab);

export function findRoute(name) {
  return ROUTES.find((route) => route.name === name);
}

export function selectRoutes(status) {
  return ROUTES.filter(({ accessStatus = 'signedIn' }) => accessStatus === status);
}
