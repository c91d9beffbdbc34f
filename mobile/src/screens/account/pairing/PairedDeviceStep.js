import { TZDate } from '@date-fns/tz';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import {
  DeviceIllustration,
  LinkRow,
  Row,
  RowGroup,
  ScaledText,
  ScreenFrame,
  SectionHeading,
} from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { useSnackbar } from '../../../context/SnackbarContext';
import { usePairing } from '../../../hooks/account/usePairing';
import { useConfirmedAction } from '../../../hooks/ui/useConfirmedAction';
import { useDeviceMinute } from '../../../hooks/ui/useDeviceMinute';
import { spacing } from '../../../theme';

export default function PairedDeviceStep({ senior, onReplace }) {
  const navigation = useNavigation();
  const { translate, formatDate } = useLocale();
  const { timeZone } = useDeviceMinute();
  const { unpairSeniorDevice } = usePairing();
  const showSnackbar = useSnackbar();
  const { isAwaitingDevice, pairedAt, displayName: name } = senior;
  // pairedAt is null for a senior who transferred ownership without ever using a pairing code.
  const pairedText =
    pairedAt &&
    translate('account.pairing.pairedSince', { date: formatDate(new TZDate(pairedAt, timeZone)) });
  const statusText = isAwaitingDevice ? translate('account.pairing.waitingMessage') : pairedText;

  const [unpairDevice, isUnpairing] = useConfirmedAction(
    {
      title: translate('account.pairing.unpairTitle'),
      message: translate(
        `account.pairing.${senior.email ? 'unpairMessageWithEmail' : 'unpairMessage'}`,
        { name },
      ),
      confirmLabel: translate('account.pairing.unpair'),
      isDestructive: true,
    },
    async () => {
      await unpairSeniorDevice();
      showSnackbar({ message: translate('account.pairing.unpaired') });
      navigation.goBack();
    },
  );

  return (
    <ScreenFrame title={translate('account.pairing.pairedTitle')}>
      <DeviceIllustration
        icon={isAwaitingDevice ? 'hourglass' : 'checkmark'}
        tone={isAwaitingDevice ? 'accent' : 'success'}
      />
      <View style={styles.summary}>
        <SectionHeading variant="heading" align="center">
          {name}
        </SectionHeading>
        {statusText && (
          <ScaledText color="secondaryText" align="center">
            {statusText}
          </ScaledText>
        )}
      </View>
      <RowGroup>
        <LinkRow
          icon="swap-horizontal"
          title={translate('account.pairing.replace')}
          subtitle={translate('account.pairing.replaceHint')}
          onPress={onReplace}
        />
        <Row
          icon="unlink"
          tone="danger"
          title={translate('account.pairing.unpair')}
          isDisabled={isUnpairing}
          onPress={unpairDevice}
        />
      </RowGroup>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs, marginBottom: spacing.md },
});
