import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Banner, Button, FormTextField, RowGroup, SwitchRow } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useWallClockMinute } from '../../hooks/calendar/useWallClockMinute';
import { useEditorForm } from '../../hooks/forms/useEditorForm';
import { useFieldLimits } from '../../hooks/forms/useFieldLimits';
import { useRoutines } from '../../hooks/routines/useRoutines';
import { getWeekday, replaceTime } from '../../utils/calendar/wallClock';
import { buildRoutineFields, buildRoutineValues } from '../../utils/routines/routineForm';
import EditorFrame from '../editors/EditorFrame';
import ScheduleTimeFields from '../schedules/ScheduleTimeFields';

function FormSwitchRow({ control, name }) {
  const { translate } = useLocale();
  const { field } = useController({ control, name });
  return (
    <SwitchRow
      title={translate(`routines.editor.${name}.title`)}
      subtitle={translate(`routines.editor.${name}.subtitle`)}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

/** A new or resumed routine skips today's time when that has passed. */
function PastTimeNotice({ control }) {
  const { translate } = useLocale();
  const { timeOfDay, days, enabled } = useWatch({ control });
  const nowMs = useWallClockMinute();
  const isPast = days.includes(getWeekday(nowMs)) && replaceTime(nowMs, timeOfDay) < nowMs;
  if (!enabled || !isPast) return null;
  return <Banner tone="accent" icon="time" message={translate('routines.editor.pastTime')} />;
}

/** Edits the routine with params.routineId, or adds one: empty, or a copy of params.copiedRoutineId. */
export default function RoutineEditorScreen({ navigation, route }) {
  const { routineId, copiedRoutineId } = route.params ?? {};
  const { translate } = useLocale();
  const limits = useFieldLimits('RoutineWrite');
  const { routines, saveRoutine, deleteRoutine } = useRoutines();
  const { generateUuid } = useServices();
  // One id for every attempt to save, so that a repeated tap cannot add a second routine.
  const [newId] = useState(() => generateUuid());
  const findRoutine = (id) => routines.find((routine) => routine.id === id);

  const form = useEditorForm({
    draftKey: `routine:${routineId ?? `new:${copiedRoutineId ?? 'empty'}`}`,
    row: findRoutine(routineId),
    buildValues: (routine) => buildRoutineValues(routine ?? findRoutine(copiedRoutineId)),
    onSubmit: (values, routine) =>
      saveRoutine({ ...buildRoutineFields(values), id: routine?.id ?? newId }, routine),
  });
  const { control, baseRow: routine } = form;
  const deletion = routine && {
    label: translate('routines.editor.delete'),
    question: translate('routines.editor.deleteQuestion'),
    message: translate('routines.editor.deleteMessage', { title: routine.title }),
    onDelete: () => deleteRoutine(routine.id, routine),
  };

  return (
    <EditorFrame
      title={translate(routine ? 'routines.editor.editTitle' : 'routines.editor.newTitle')}
      form={form}
      saveLabel={translate('routines.editor.save')}
      savedMessage={translate('routines.editor.saved')}
      deletion={deletion}
    >
      {copiedRoutineId && (
        <Banner tone="accent" icon="copy" message={translate('routines.editor.duplicating')} />
      )}
      <FormTextField
        control={control}
        name="title"
        limits={limits.title}
        label={translate('routines.editor.title')}
        placeholder={translate('routines.editor.titleExample')}
        enterKeyHint="done"
      />
      <ScheduleTimeFields control={control} />
      {!routine?.enabled && <PastTimeNotice control={control} />}
      <FormTextField
        multiline
        control={control}
        name="note"
        limits={limits.note}
        label={translate('routines.editor.note')}
        hint={translate('routines.editor.noteHint')}
      />
      <RowGroup note={translate('routines.disclaimer')}>
        <FormSwitchRow control={control} name="enabled" />
        <FormSwitchRow control={control} name="alertsWhenMissed" />
      </RowGroup>
      {routine && (
        <Button
          variant="tinted"
          icon="copy"
          label={translate('routines.editor.duplicate')}
          onPress={() => navigation.replace('RoutineEditor', { copiedRoutineId: routine.id })}
        />
      )}
    </EditorFrame>
  );
}
