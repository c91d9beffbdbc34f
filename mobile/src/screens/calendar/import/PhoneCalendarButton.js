import { Button } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { useSession } from '../../../context/SessionContext';

/** Not on the senior's device, whose calendar is not the visiting relative's. */
export default function PhoneCalendarButton({ onPress }) {
  const { translate } = useLocale();
  const { isSenior } = useSession();
  if (isSenior) return null;
  return (
    <Button
      variant="tinted"
      shape="compact"
      icon="download"
      label={translate('phoneCalendar.open')}
      onPress={onPress}
    />
  );
}
