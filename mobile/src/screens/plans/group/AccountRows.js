import { LinkRow, RowGroup } from '../../../components';
import { useAppNavigation } from '../../../context/AppNavigationContext';
import { useLocale } from '../../../context/LocaleContext';
import DeleteAccountRow from '../../privacy/DeleteAccountRow';

export default function AccountRows({ isOwner }) {
  const { translate } = useLocale();
  const { openRoute } = useAppNavigation();
  return (
    <RowGroup title={translate('privacy.title')}>
      {isOwner ? (
        <LinkRow
          icon="download"
          title={translate('privacy.export.title')}
          onPress={() => openRoute('Export')}
        />
      ) : (
        <LinkRow
          icon="exit"
          title={translate('plans.leave.title')}
          onPress={() => openRoute('LeaveGroup')}
        />
      )}
      <DeleteAccountRow />
    </RowGroup>
  );
}
