import { Button } from '../../components';
import { useAppNavigation } from '../../context/AppNavigationContext';
import { useLocale } from '../../context/LocaleContext';
import { useGroup } from '../../hooks/account/useGroup';
import LatestSentRow from '../sent/LatestSentRow';

/** The main action of the family's Home, above the delivery status of the user's latest item. */
export default function SendAction() {
  const { translate } = useLocale();
  const { openRoute } = useAppNavigation();
  const { senior } = useGroup();
  if (!senior) return null;
  return (
    <>
      <Button
        icon="paper-plane"
        label={translate('send.title', { name: senior.displayName })}
        onPress={() => openRoute('Send')}
      />
      <LatestSentRow />
    </>
  );
}
