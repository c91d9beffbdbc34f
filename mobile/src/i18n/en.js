import account from './en/account';
import activity from './en/activity';
import albums from './en/albums';
import calendar from './en/calendar';
import calls from './en/calls';
import care from './en/care';
import common from './en/common';
import conflicts from './en/conflicts';
import family from './en/family';
import home from './en/home';
import limits from './en/limits';
import messages from './en/messages';
import myStories from './en/myStories';
import noticeboard from './en/noticeboard';
import notifications from './en/notifications';
import phoneCalendar from './en/phoneCalendar';
import photoFrame from './en/photoFrame';
import plans from './en/plans';
import player from './en/player';
import privacy from './en/privacy';
import prompts from './en/prompts';
import routines from './en/routines';
import schedules from './en/schedules';
import send from './en/send';
import settings from './en/settings';
import stats from './en/stats';
import stories from './en/stories';
import weather from './en/weather';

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
