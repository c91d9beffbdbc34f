import { useLocale } from '../../../context/LocaleContext';
import CodeForm from './CodeForm';

const PAIRING_CODE_LENGTH = 8;

export default function PairingCodeForm(formProps) {
  const { translate } = useLocale();
  return (
    <CodeForm
      label={translate('account.pairingCode')}
      length={PAIRING_CODE_LENGTH}
      characterSet="alphanumeric"
      {...formProps}
    />
  );
}
