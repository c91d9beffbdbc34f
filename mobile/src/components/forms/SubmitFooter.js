import { useFormState } from 'react-hook-form';
import Button from '../buttons/Button';
import FieldError from './FieldError';

// A footer does not scroll, so its error grows less than other text.
const MAX_ERROR_SCALE = 1.25;

/** The submit button of a useRequestForm, below the error of a failed request. */
export default function SubmitFooter({ control, ...buttonProps }) {
  const { errors, isSubmitting } = useFormState({ control });
  return (
    <>
      <FieldError message={errors.root?.message} maxScale={MAX_ERROR_SCALE} />
      <Button isLoading={isSubmitting} {...buttonProps} />
    </>
  );
}
