import { Button } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { useSession } from '../../../context/SessionContext';

/**
 * Hidden on the senior's device, because its system calendar does not hold the relative's events.
 */
export default function PhoneCalendarButton({ onPress }) {
  const { translate } = useLocale();
  const { isSenior } = useSession();
  if (isSenior) return null;
  return (
    <Button
      variant="surface"
      shape="compact"
      icon="download"
      label={translate('phoneCalendar.open')}
      onPress={onPress}
    />
  );
}
