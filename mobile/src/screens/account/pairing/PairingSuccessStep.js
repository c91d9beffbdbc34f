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

export default function PairingSuccessStep({ senior, onDone }) {
  const { translate } = useLocale();
  const heading = translate('account.pairing.successTitle', { name: senior.displayName });
  useAnnouncement(heading);

  return (
    <ScreenFrame
      title={translate('account.pairing.title')}
      footer={<Button label={translate('common.done')} onPress={onDone} />}
      contentStyle={styles.content}
    >
      <DeviceIllustration icon="checkmark" tone="success" />
      <SectionHeading variant="subtitle" weight="bold" align="center">
        {heading}
      </SectionHeading>
      <ScaledText color="secondaryText" align="center">
        {translate('account.pairing.successMessage')}
      </ScaledText>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
