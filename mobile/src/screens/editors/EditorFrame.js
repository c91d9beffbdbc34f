import { StyleSheet } from 'react-native';
import { Banner, Button, FieldError, ScreenFrame } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { useConfirmedAction } from '../../hooks/ui/useConfirmedAction';
import { spacing } from '../../theme';

function DeleteButton({ label, question, message, onDelete, onDeleted }) {
  const { translate } = useLocale();
  const [confirmAndDelete] = useConfirmedAction(
    {
      title: question,
      message,
      confirmLabel: translate('common.delete'),
      isDestructive: true,
    },
    async () => {
      await onDelete();
      onDeleted();
    },
  );

  return (
    <Button
      variant="dangerTinted"
      icon="trash"
      label={label}
      style={styles.deleteButton}
      onPress={confirmAndDelete}
    />
  );
}

/**
 * The screen around a form from useEditorForm, with Save in its footer. For a stored row, deletion
 * is `{label, question, message?, onDelete}`.
 */
export default function EditorFrame({ title, form, saveLabel, savedMessage, deletion, children }) {
  const { translate } = useLocale();
  const showSnackbar = useSnackbar();
  const { formState, submitForm, hasRestoredDraft, closeEditor } = form;
  const { root: saveError, ...fieldErrors } = formState.errors;
  // The invalid field can be scrolled out of view.
  const validationMessage =
    Object.keys(fieldErrors).length > 0 ? translate('common.form.invalid') : null;

  async function saveAndClose() {
    if (!(await submitForm())) return;
    closeEditor();
    showSnackbar({ message: savedMessage });
  }

  const footer = (
    <>
      <FieldError message={saveError?.message ?? validationMessage} />
      <Button label={saveLabel} isLoading={formState.isSubmitting} onPress={saveAndClose} />
    </>
  );

  return (
    <ScreenFrame title={title} footer={footer} contentStyle={styles.form}>
      {hasRestoredDraft && (
        <Banner tone="accent" message={translate('common.form.draftRestored')} />
      )}
      {children}
      {deletion && <DeleteButton {...deletion} onDeleted={closeEditor} />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
  deleteButton: { marginTop: spacing.sm },
});
