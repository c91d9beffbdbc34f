import { classifyCall, getDurationMin } from '../calls/callHistory';
import { getDestination, NOTIFICATION_KINDS } from '../notifications/notificationKinds';
import { capitalizeFirstLetter, shortenText } from '../text';
import { describeRoutineDone, describeRoutineMissed } from './describeRoutineItem';

const MAX_QUOTATION_LENGTH = 60;

// The text of an unanswered call, by its category for the senior.
const UNANSWERED_CALL_KEYS = {
  unanswered: 'activity.calls.missed',
  cancelled: 'activity.calls.missed',
  busy: 'activity.calls.missed',
  declinedByCallee: 'calls.history.declinedByCallee',
  missed: 'calls.history.unanswered',
  missedWhileBusy: 'calls.history.busy',
  declined: 'calls.history.declinedByCallee',
  failed: 'calls.history.failed',
};

/** Translates the variant of scope that addresses the item's member: `you`, `member` or `family`. */
function translateForMember(scope, { memberId }, context, variantWithoutMember = 'member') {
  const { translate, userId, findMember } = context;
  const name = findMember(memberId)?.displayName ?? translate('activity.formerMember');
  const variant = memberId === userId ? 'you' : 'member';
  const key = `${scope}.${memberId ? variant : variantWithoutMember}`;
  return capitalizeFirstLetter(translate(key, { name }));
}

function describeCount(count, { translate }) {
  return count > 1 && translate(`activity.times.${count === 2 ? 'two' : 'many'}`, { count });
}

function quoteText(text, { translate }) {
  return translate('activity.quotation', { text: shortenText(text, MAX_QUOTATION_LENGTH) });
}

/** The warning does not say "deleted": another member's story without slides is also unlisted. */
function describeStoryLink({ storyId }, { translate, findStory, areStoriesLoaded }) {
  if (findStory(storyId) || (storyId && !areStoriesLoaded)) {
    return { destination: { routeName: 'StoryPlayer', params: { storyId, trigger: 'manual' } } };
  }
  return { destination: null, warning: translate('activity.story.unavailable') };
}

function describeAcknowledgement(item, context) {
  return {
    icon: 'chatbubble',
    tone: 'warning',
    title: item.noteText
      ? translateForMember('activity.acknowledgement', item, context, 'family')
      : context.translate('activity.acknowledgement.withoutText'),
    details: [item.noteText && quoteText(item.noteText, context)],
    hasLongDetails: true,
  };
}

function describeVoiceReply(item, context) {
  const durationMs = item.recording?.durationMs;
  return {
    icon: 'mic',
    tone: 'accent',
    title: translateForMember('activity.voice', item, context, 'family'),
    details: [
      durationMs
        ? context.translate('activity.voice.duration', {
            duration: context.formatTimer(durationMs),
          })
        : context.translate('activity.voice.message'),
    ],
  };
}

function describeCallRequest(item, context) {
  const scope = item.isOpen ? 'activity.callRequest.open' : 'activity.callRequest';
  return {
    icon: 'call',
    tone: 'warning',
    title: translateForMember(scope, item, context, 'family'),
    details: [describeCount(item.count, context)],
  };
}

function describeStoryView(item, context) {
  const { translate, findStory } = context;
  const { title, slideCount } = findStory(item.storyId) ?? {};
  const verb = item.hasReaction ? 'loved' : 'watched';
  return {
    icon: item.hasReaction ? 'heart' : 'images',
    tone: item.hasReaction ? 'danger' : 'accent',
    title: translate(`activity.story.${verb}${title ? '' : 'Untitled'}`, { title }),
    details: [
      item.isCompleted && slideCount !== 1 && translate('activity.story.completed'),
      describeCount(item.count, context),
    ],
    ...describeStoryLink(item, context),
  };
}

function describeCall(item, context) {
  const { call, memberId } = item;
  const minutes = getDurationMin(call);
  if (minutes) {
    return {
      icon: call.kind === 'voice' ? 'call' : 'videocam',
      tone: 'accent',
      title: translateForMember('activity.calls.talked', item, context),
      details: [context.translate('activity.calls.duration', { minutes })],
    };
  }
  const isFromSenior = call.calleeId === memberId;
  const category = classifyCall(call, isFromSenior ? call.callerId : call.calleeId);
  const scope = isFromSenior ? 'activity.calls.fromSenior' : 'activity.calls.toSenior';
  return {
    icon: 'call',
    tone: 'danger',
    title: translateForMember(scope, item, context),
    details: [context.translate(UNANSWERED_CALL_KEYS[category] ?? UNANSWERED_CALL_KEYS.failed)],
  };
}

function describeSettingsChange(item, context) {
  const names = item.details.settingNames.map((name) =>
    context.translate(`activity.settingsChange.names.${name}`, { defaultValue: '' }),
  );
  return {
    icon: 'options',
    tone: 'accent',
    title: translateForMember('activity.settingsChange', item, context),
    details: [names.filter(Boolean).join(', ')],
    hasLongDetails: true,
  };
}

function describeNotification({ notification }, context) {
  const { icon, tone } = NOTIFICATION_KINDS[notification.kind];
  const destination = getDestination(notification);
  return {
    icon,
    tone,
    title: notification.title,
    details: [notification.body],
    hasLongDetails: true,
    destination,
    ...(destination.routeName === 'StoryPlayer' && describeStoryLink(notification, context)),
  };
}

const DESCRIBERS_BY_KIND = {
  acknowledgement: describeAcknowledgement,
  voice: describeVoiceReply,
  call_request: describeCallRequest,
  story_view: describeStoryView,
  call: describeCall,
  routine_done: describeRoutineDone,
  routine_missed: describeRoutineMissed,
  settings_change: describeSettingsChange,
  notification: describeNotification,
};

/** A newer server can send a kind that this version of the app cannot show. */
export function isKnownItem({ kind, notification }) {
  return kind in DESCRIBERS_BY_KIND && (!notification || notification.kind in NOTIFICATION_KINDS);
}

/**
 * Returns `{icon, tone, title, details, describeTime?, destination?, warning?}` for an activity item.
 * With `hasLongDetails`, the time takes a line of its own.
 * @param {object} context The locale, with userId, findMember, findStory, areStoriesLoaded and timeZone.
 */
export function describeActivityItem(item, context) {
  const description = DESCRIBERS_BY_KIND[item.kind](item, context);
  return { ...description, details: description.details.filter(Boolean) };
}
