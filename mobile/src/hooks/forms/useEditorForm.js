import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { pickChangedKeys } from '../../utils/objectKeys';
import { useDraft } from '../sync/useDraft';
import { useDiscardGuard } from './useDiscardGuard';
import { useRequestForm } from './useRequestForm';

/** Returns row, or draft.baseRow if both changed one field, so that a save detects the conflict. */
function selectBaseRow(row, draft, buildValues) {
  if (!row || !draft?.baseRow) return row;
  const remoteChanges = pickChangedKeys(buildValues(row), buildValues(draft.baseRow));
  return Object.keys(draft.changes).some((name) => name in remoteChanges) ? draft.baseRow : row;
}

/**
 * Extends useRequestForm for a screen that edits row, or adds one when row is undefined. The
 * returned baseRow is row as the form was opened on it, and outlives later edits and a deletion.
 * Unsaved changes are kept under draftKey across a restart or a return to Home, and Back asks before
 * discarding them. closeEditor() leaves without asking.
 * @param {object} options
 * @param {(baseRow?: object) => object} options.buildValues Returns the form's initial values.
 * @param {(values: object, baseRow?: object) => Promise} options.onSubmit Passes baseRow to saveRow.
 */
export function useEditorForm({ draftKey, row, buildValues, onSubmit, ...requestOptions }) {
  const navigation = useNavigation();
  const { initialDraft, saveDraft, clearDraft } = useDraft(draftKey);
  const [baseRow] = useState(() => selectBaseRow(row, initialDraft, buildValues));
  const [initialValues] = useState(() => buildValues(baseRow));
  const form = useRequestForm({
    defaultValues: initialValues,
    onSubmit: (values) => onSubmit(values, baseRow),
    ...requestOptions,
  });
  const { formState, reset, subscribe } = form;
  const { allowRemoval } = useDiscardGuard(formState.isDirty, clearDraft);

  useEffect(() => {
    if (initialDraft)
      reset({ ...initialValues, ...initialDraft.changes }, { keepDefaultValues: true });
    return subscribe({
      formState: { values: true },
      callback: ({ values }) =>
        saveDraft({ changes: pickChangedKeys(values, initialValues), baseRow }),
    });
  }, [baseRow, initialDraft, initialValues, reset, saveDraft, subscribe]);

  function closeEditor() {
    clearDraft();
    allowRemoval();
    navigation.goBack();
  }

  const hasRestoredDraft = Object.keys(initialDraft?.changes ?? {}).length > 0;
  return { ...form, baseRow, hasRestoredDraft, closeEditor };
}
