import { StyleSheet, View } from 'react-native';
import { Badge, LinkRow, RowGroup } from '../../components';
import { useAppNavigation } from '../../context/AppNavigationContext';
import { useLocale } from '../../context/LocaleContext';
import { useSession } from '../../context/SessionContext';
import { useGroup } from '../../hooks/account/useGroup';
import { useSeniorDevice } from '../../hooks/care/useSeniorDevice';
import { spacing } from '../../theme';
import CallButtons from '../calls/CallButtons';
import SeniorSummary from '../care/SeniorSummary';

export default function SeniorCard({ senior }) {
  const { translate } = useLocale();
  const { openRoute } = useAppNavigation();
  const { isSenior } = useSession();
  const { isOwner } = useGroup();
  const { status } = useSeniorDevice();
  const missingPermissionCount = status?.missingPermissions.length ?? 0;

  return (
    <RowGroup>
      <View style={styles.summary}>
        <SeniorSummary senior={senior} status={status} onPress={() => openRoute('DeviceStatus')} />
        {missingPermissionCount > 0 && (
          <Badge
            tone="warning"
            icon="warning"
            label={translate('care.status.permissionWarning', { count: missingPermissionCount })}
          />
        )}
        {!isSenior && <CallButtons member={senior} />}
      </View>
      {isOwner && senior.isPaired && (
        <LinkRow
          icon="link"
          title={translate('account.pairing.pairedTitle')}
          onPress={() => openRoute('Pairing')}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  summary: { padding: spacing.lg, gap: spacing.md },
});
