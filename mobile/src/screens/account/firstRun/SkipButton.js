import { Button } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';

export default function SkipButton({ onPress }) {
  const { translate } = useLocale();
  return (
    <Button
      variant="text"
      shape="compact"
      label={translate('account.firstRun.skip')}
      onPress={onPress}
    />
  );
}
