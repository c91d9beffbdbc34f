import { ActionSheet } from '../../components';
import { useAppNavigation } from '../../context/AppNavigationContext';
import { useConfirmation } from '../../context/ConfirmationContext';
import { useLocale } from '../../context/LocaleContext';
import { useEvents } from '../../hooks/calendar/useEvents';
import { useAsyncAction } from '../../hooks/ui/useAsyncAction';
import { describeRule } from '../../utils/calendar/occurrenceText';
import { convertToDisplayDate } from '../../utils/calendar/wallClock';

/** Offers to change or remove one occurrence of a series, or the whole series. */
export default function SeriesActionSheet({ occurrence, onClose }) {
  const locale = useLocale();
  const { translate, formatDate } = locale;
  const { openRoute } = useAppNavigation();
  const { saveException, deleteEvent } = useEvents();
  const requestConfirmation = useConfirmation();
  const [runAfterConfirmation] = useAsyncAction(async ({ onConfirm, ...options }) => {
    if (await requestConfirmation({ ...options, isDestructive: true })) await onConfirm();
  });
  const { event, date, title, startMs } = occurrence;
  const day = formatDate(convertToDisplayDate(startMs), 'monthDay');
  const occurrenceScope = translate('calendar.series.onlyDay', { day });
  const seriesScope = describeRule(event, locale);

  const actions = [
    {
      icon: 'create',
      label: translate('calendar.series.editOne'),
      subtitle: occurrenceScope,
      onPress: () => openRoute('EventEditor', { eventId: event.id, date }),
    },
    {
      icon: 'repeat',
      label: translate('calendar.series.editAll'),
      subtitle: seriesScope,
      onPress: () => openRoute('EventEditor', { eventId: event.id }),
    },
    {
      icon: 'copy',
      label: translate('calendar.editor.duplicate'),
      onPress: () => openRoute('EventEditor', { copiedEventId: event.id }),
    },
    {
      icon: 'close-circle',
      label: translate('calendar.series.cancelOne'),
      subtitle: occurrenceScope,
      isDestructive: true,
      onPress: () =>
        runAfterConfirmation({
          title: translate('calendar.series.cancelQuestion', { day }),
          message: translate('calendar.series.cancelMessage', { title }),
          confirmLabel: translate('calendar.series.cancelOne'),
          cancelLabel: translate('calendar.series.keep'),
          onConfirm: () => saveException(event, { date, override: null }),
        }),
    },
    {
      icon: 'trash',
      label: translate('calendar.series.deleteAll'),
      subtitle: seriesScope,
      isDestructive: true,
      onPress: () =>
        runAfterConfirmation({
          title: translate('calendar.editor.deleteQuestion'),
          message: translate('calendar.series.deleteMessage', { title: event.title }),
          confirmLabel: translate('common.delete'),
          onConfirm: () => deleteEvent(event.id, event),
        }),
    },
  ];

  return <ActionSheet title={title} actions={actions} onClose={onClose} />;
}
