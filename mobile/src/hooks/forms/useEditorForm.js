import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDraft } from '../sync/useDraft';
import { useDiscardGuard } from './useDiscardGuard';
import { useRequestForm } from './useRequestForm';

// A draft holds only the changed fields, so that it does not revert another member's later edit.
function selectChanges(values, initialValues) {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(initialValues[name]),
    ),
  );
}

/**
 * Extends useRequestForm for a screen. Unsaved changes are kept under draftKey across a restart or
 * a return to Home, and Back asks before discarding them. closeEditor() leaves without asking.
 */
export function useEditorForm({ draftKey, defaultValues, ...requestOptions }) {
  const navigation = useNavigation();
  const [initialValues] = useState(defaultValues);
  const { initialDraft, saveDraft, clearDraft } = useDraft(draftKey);
  const form = useRequestForm({ defaultValues: initialValues, ...requestOptions });
  const { formState, reset, subscribe } = form;
  const { allowRemoval } = useDiscardGuard(formState.isDirty, clearDraft);

  useEffect(() => {
    if (initialDraft) reset({ ...initialValues, ...initialDraft }, { keepDefaultValues: true });
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => saveDraft(selectChanges(values, initialValues)),
    });
  }, [initialDraft, initialValues, reset, saveDraft, subscribe]);

  function closeEditor() {
    clearDraft();
    allowRemoval();
    navigation.goBack();
  }

  const hasRestoredDraft = Object.keys(initialDraft ?? {}).length > 0;
  return { ...form, hasRestoredDraft, closeEditor };
}
