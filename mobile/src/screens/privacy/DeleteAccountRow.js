import { LinkRow } from '../../components';
import { useAppNavigation } from '../../context/AppNavigationContext';
import { useLocale } from '../../context/LocaleContext';

export default function DeleteAccountRow() {
  const { translate } = useLocale();
  const { openRoute } = useAppNavigation();
  return (
    <LinkRow
      icon="trash"
      tone="danger"
      title={translate('privacy.deletion.title')}
      onPress={() => openRoute('DeleteAccount')}
    />
  );
}
