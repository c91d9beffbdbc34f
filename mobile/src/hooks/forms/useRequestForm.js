import { useForm } from 'react-hook-form';
import { useLocale } from '../../context/LocaleContext';

/**
 * Extends useForm with submitForm(), which validates, awaits onSubmit(values) and resolves to
 * whether both succeeded. A rejection keeps the typed values and becomes the error of errorField,
 * by default `formState.errors.root`.
 */
export function useRequestForm({ onSubmit, errorField = 'root', ...formOptions }) {
  const form = useForm(formOptions);
  const { isSubmitting } = form.formState;
  const { describeError } = useLocale();

  async function submitForm() {
    // The keyboard's Enter key stays enabled while the submit button is loading.
    if (isSubmitting) return false;
    let hasSucceeded = false;
    await form.handleSubmit(async (values) => {
      try {
        await onSubmit(values);
        hasSucceeded = true;
      } catch (error) {
        form.setError(errorField, { message: describeError(error) });
      }
    })();
    return hasSucceeded;
  }

  return { ...form, submitForm };
}
