import { useController } from 'react-hook-form';
import { Button, CodeField } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { useRequestForm } from '../../../hooks/forms/useRequestForm';

/** A CodeField and Continue. A rejection of onSubmit(code) is shown under the boxes. */
export default function CodeForm({ length, initialCode = '', onSubmit, ...fieldProps }) {
  const { translate } = useLocale();
  const { control, formState, clearErrors, submitForm } = useRequestForm({
    defaultValues: { code: initialCode },
    errorField: 'code',
    reValidateMode: 'onSubmit',
    onSubmit: ({ code }) => onSubmit(code),
  });
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({
    control,
    name: 'code',
    rules: {
      validate: (code) => code.length === length || translate('account.incompleteCode', { length }),
    },
  });

  function handleChangeText(code) {
    clearErrors('code');
    onChange(code);
  }

  return (
    <>
      <CodeField
        ref={ref}
        length={length}
        value={value}
        error={error?.message}
        autoFocus={!initialCode}
        onChangeText={handleChangeText}
        onSubmitEditing={submitForm}
        {...fieldProps}
      />
      <Button
        label={translate('common.continue')}
        isLoading={formState.isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
