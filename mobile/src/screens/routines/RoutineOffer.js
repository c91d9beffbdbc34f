import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Button, IconText, ScaledText, SurfaceCard } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { useEvents } from '../../hooks/calendar/useEvents';
import { useRoutines } from '../../hooks/routines/useRoutines';
import { useConfirmedAction } from '../../hooks/ui/useConfirmedAction';
import { resolveReminderMin } from '../../utils/calendar/eventForm';
import { convertEventValues } from '../../utils/routines/routineForm';
import { describeTimeOfDay } from '../../utils/schedules/scheduleText';

function OfferCard({ form, values }) {
  const locale = useLocale();
  const { translate } = locale;
  const showSnackbar = useSnackbar();
  const { saveRoutine } = useRoutines();
  const { deleteEvent } = useEvents();
  const { generateUuid } = useServices();
  const [routineId] = useState(() => generateUuid());
  const fields = convertEventValues(values);
  const event = form.baseRow;

  async function convertEvent() {
    await saveRoutine({ ...fields, id: routineId });
    if (event) await deleteEvent(event.id, event);
    form.closeEditor();
    showSnackbar({ message: translate('routines.editor.saved') });
  }

  const sentences = [
    translate('routines.offer.schedule', { time: describeTimeOfDay(fields.timeOfDay, locale) }),
    event && translate('routines.offer.removal'),
  ];
  const [confirmConversion] = useConfirmedAction(
    {
      title: translate('routines.offer.question', { title: fields.title }),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: translate('routines.offer.confirm'),
    },
    convertEvent,
  );

  async function handlePress() {
    if (await form.trigger(['title', 'note'], { shouldFocus: true })) await confirmConversion();
  }

  return (
    <SurfaceCard>
      <IconText icon="checkmark-done" variant="body" weight="semibold" color="successText">
        {translate('routines.offer.title')}
      </IconText>
      <ScaledText variant="secondary" color="secondaryText">
        {translate('routines.offer.message')}
      </ScaledText>
      <Button variant="tinted" label={translate('routines.offer.action')} onPress={handlePress} />
    </SurfaceCard>
  );
}

/** In an event's form, from useEditorForm, offers to replace a daily reminder with a routine. */
export default function RoutineOffer({ form }) {
  const values = useWatch({ control: form.control });
  const isDailyReminder = values.recurrence === 'daily' && resolveReminderMin(values) !== null;
  return isDailyReminder && <OfferCard form={form} values={values} />;
}
