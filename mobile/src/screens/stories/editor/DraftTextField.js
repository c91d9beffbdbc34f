import { TextField } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { findTextViolation } from '../../../utils/text';

/** A TextField checked against limits while typing. A missing value is an error once isSubmitted. */
export default function DraftTextField({ value, limits, isSubmitted = false, ...fieldProps }) {
  const { translate } = useLocale();
  const violation = findTextViolation(value, limits);
  const hasError = violation === 'maxLength' || (violation !== null && isSubmitted);
  return (
    <TextField
      value={value}
      maxLength={limits.maxLength}
      error={hasError ? translate(`common.validation.${violation}`, limits) : undefined}
      autoCapitalize="sentences"
      {...fieldProps}
    />
  );
}
