import { StyleSheet } from 'react-native';
import {
  Button,
  DeviceIllustration,
  ScaledText,
  ScreenFrame,
  SectionHeading,
} from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { useAnnouncement } from '../../../hooks/ui/useAnnouncement';
import { useAsyncAction } from '../../../hooks/ui/useAsyncAction';
import { formatPairingCode } from './PairingCodeStep';

/**
 * The step after code is redeemed. The token response can be lost, so success requires a device
 * report.
 */
export default function PairingResultStep({ senior, code, onRenew, onDone }) {
  const { translate } = useLocale();
  const [renewCode, isRenewing] = useAsyncAction(onRenew);
  const { isAwaitingDevice, displayName: name } = senior;
  const state = isAwaitingDevice ? 'waiting' : 'success';
  const heading = translate(`account.pairing.${state}Title`, { name });
  useAnnouncement(heading);

  const footer = isAwaitingDevice ? (
    <Button
      variant="tinted"
      label={translate('account.pairing.renewCode')}
      isLoading={isRenewing}
      onPress={renewCode}
    />
  ) : (
    <Button label={translate('common.done')} onPress={onDone} />
  );

  return (
    <ScreenFrame
      title={translate('account.pairing.title')}
      footer={footer}
      contentStyle={styles.content}
    >
      <DeviceIllustration
        icon={isAwaitingDevice ? 'hourglass' : 'checkmark'}
        tone={isAwaitingDevice ? 'accent' : 'success'}
      />
      <SectionHeading variant="subtitle" weight="bold" align="center">
        {heading}
      </SectionHeading>
      <ScaledText color="secondaryText" align="center">
        {translate(`account.pairing.${state}Message`)}
      </ScaledText>
      {isAwaitingDevice && (
        <ScaledText variant="heading" color="accentText" align="center" selectable>
          {formatPairingCode(code)}
        </ScaledText>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
