import { useState } from 'react';
import { Banner, Button, FormTextField } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { useEvents } from '../../../hooks/calendar/useEvents';
import { useGroupTimeZone } from '../../../hooks/calendar/useGroupTimeZone';
import { useEditorForm } from '../../../hooks/forms/useEditorForm';
import { useFieldLimits } from '../../../hooks/forms/useFieldLimits';
import {
  buildDefaultValues,
  buildDetails,
  buildDuplicateValues,
  buildEvent,
  buildFormValues,
} from '../../../utils/calendar/eventForm';
import { hasReminder } from '../../../utils/calendar/reminders';
import { getOccurrenceDetails } from '../../../utils/calendar/seriesEdits';
import { convertToWallClock } from '../../../utils/calendar/wallClock';
import EditorFrame from '../../editors/EditorFrame';
import RoutineOffer from '../../routines/RoutineOffer';
import PhoneCalendarButton from '../import/PhoneCalendarButton';
import ExceptionList from './ExceptionList';
import RecurrenceFields from './RecurrenceFields';
import ReminderField from './ReminderField';
import TimingFields from './TimingFields';

/**
 * Edits the event with params.eventId, or only its occurrence on params.date. Otherwise it adds one:
 * a copy of params.copiedEventId, or an empty one on params.startDate.
 */
export default function EventEditorScreen({ navigation, route }) {
  const { eventId, date, copiedEventId, startDate } = route.params ?? {};
  const { translate } = useLocale();
  const limits = useFieldLimits('EventWrite');
  const timeZone = useGroupTimeZone();
  const [openedAtMs] = useState(() => convertToWallClock(Date.now(), timeZone));
  const { events, saveEvent, saveException, deleteEvent } = useEvents();
  const hasOccurrence = (event) => Boolean(event?.recurrence && date);
  const getDetails = (event) => (hasOccurrence(event) ? getOccurrenceDetails(event, date) : event);

  function buildValues(event) {
    if (event) return buildFormValues(getDetails(event));
    const copiedEvent = events.find(({ id }) => id === copiedEventId);
    return copiedEvent
      ? buildDuplicateValues(copiedEvent, openedAtMs)
      : buildDefaultValues(openedAtMs, startDate);
  }

  const form = useEditorForm({
    draftKey: `event:${eventId ?? 'new'}:${date ?? copiedEventId ?? 'all'}`,
    row: events.find(({ id }) => id === eventId),
    buildValues,
    onSubmit: (values, event) =>
      hasOccurrence(event)
        ? saveException(event, { date, override: buildDetails(values) })
        : saveEvent(buildEvent(event, values), event),
  });
  const { control, baseRow: event } = form;
  const isSeries = Boolean(event?.recurrence);
  const isOccurrence = hasOccurrence(event);
  const deletion = event &&
    !isOccurrence && {
      label: translate(isSeries ? 'calendar.series.deleteAll' : 'calendar.editor.delete'),
      question: translate('calendar.editor.deleteQuestion'),
      message: translate(`calendar.${isSeries ? 'series' : 'editor'}.deleteMessage`, {
        title: event.title,
      }),
      onDelete: () => deleteEvent(event.id, event),
    };

  return (
    <EditorFrame
      title={translate(event ? 'calendar.editor.editTitle' : 'calendar.editor.newTitle')}
      form={form}
      saveLabel={translate('calendar.editor.save')}
      savedMessage={translate('calendar.editor.saved')}
      deletion={deletion}
    >
      {isSeries && (
        <Banner
          tone="accent"
          icon="repeat"
          message={translate(`calendar.series.${isOccurrence ? 'editingOne' : 'editingAll'}`)}
        />
      )}
      {copiedEventId && (
        <Banner tone="accent" icon="copy" message={translate('calendar.editor.duplicating')} />
      )}
      {!event && !copiedEventId && (
        <PhoneCalendarButton onPress={() => navigation.replace('PhoneCalendar')} />
      )}
      <FormTextField
        control={control}
        name="title"
        limits={limits.title}
        label={translate('calendar.editor.title')}
        enterKeyHint="done"
      />
      <TimingFields control={control} />
      {!isOccurrence && <RecurrenceFields control={control} nowMs={openedAtMs} />}
      {!isOccurrence && event?.exceptions?.length > 0 && (
        <ExceptionList control={control} event={event} nowMs={openedAtMs} />
      )}
      <ReminderField
        control={control}
        buildPreview={(values) => (isOccurrence ? buildDetails(values) : buildEvent(event, values))}
        hadReminder={hasReminder(getDetails(event))}
      />
      {!isOccurrence && <RoutineOffer form={form} />}
      <FormTextField
        multiline
        control={control}
        name="note"
        limits={limits.note}
        label={translate('calendar.editor.note')}
        hint={translate('calendar.editor.noteHint')}
      />
      {event && !isOccurrence && (
        <Button
          variant="tinted"
          icon="copy"
          label={translate('calendar.editor.duplicate')}
          onPress={() => navigation.replace('EventEditor', { copiedEventId: event.id })}
        />
      )}
    </EditorFrame>
  );
}
