import { LinkRow, RowGroup } from '../../../components';
import { useAppNavigation } from '../../../context/AppNavigationContext';
import { useLocale } from '../../../context/LocaleContext';
import { useConflictCount } from '../../../hooks/sync/useFailedWrites';

/** Opens this device's conflicts; nothing when there is none. */
export default function ConflictsLink() {
  const { translate } = useLocale();
  const { openRoute } = useAppNavigation();
  const count = useConflictCount();
  if (count === 0) return null;

  return (
    <RowGroup>
      <LinkRow
        icon="swap-horizontal"
        tone="warning"
        title={translate('conflicts.link', { count })}
        onPress={() => openRoute('Conflicts')}
      />
    </RowGroup>
  );
}
