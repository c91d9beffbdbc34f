import account from './fr/account';
import activity from './fr/activity';
import albums from './fr/albums';
import calendar from './fr/calendar';
import calls from './fr/calls';
import care from './fr/care';
import common from './fr/common';
import conflicts from './fr/conflicts';
import family from './fr/family';
import home from './fr/home';
import limits from './fr/limits';
import messages from './fr/messages';
import myStories from './fr/myStories';
import noticeboard from './fr/noticeboard';
import notifications from './fr/notifications';
import phoneCalendar from './fr/phoneCalendar';
import photoFrame from './fr/photoFrame';
import plans from './fr/plans';
import player from './fr/player';
import privacy from './fr/privacy';
import prompts from './fr/prompts';
import routines from './fr/routines';
import schedules from './fr/schedules';
import send from './fr/send';
import settings from './fr/settings';
import stats from './fr/stats';
import stories from './fr/stories';
import weather from './fr/weather';

export default {
  account,
  activity,
  albums,
  calendar,
  calls,
  care,
  common,
  conflicts,
  family,
  home,
  limits,
  messages,
  myStories,
  noticeboard,
  notifications,
  phoneCalendar,
  photoFrame,
  plans,
  player,
  privacy,
  prompts,
  routines,
  schedules,
  send,
  settings,
  stats,
  stories,
  weather,
};
