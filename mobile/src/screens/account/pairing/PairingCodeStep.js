import { TZDate } from '@date-fns/tz';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  EmptyState,
  IconText,
  QrCode,
  Row,
  RowGroup,
  ScaledText,
  ScreenFrame,
  SurfaceCard,
} from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { usePalette } from '../../../context/PaletteContext';
import { useServices } from '../../../context/ServicesContext';
import { useAsyncAction } from '../../../hooks/ui/useAsyncAction';
import { useDeviceMinute } from '../../../hooks/ui/useDeviceMinute';
import { radius, spacing } from '../../../theme';
import { buildPairingLink } from '../../../utils/links';

/** Splits code into two halves with a no-break space, which makes it easier to read out. */
export function formatPairingCode(code) {
  return `${code.slice(0, code.length / 2)}\u00A0${code.slice(code.length / 2)}`;
}

function PairingCodeCard({ code, expiryDate }) {
  const { translate, formatTime } = useLocale();
  const palette = usePalette();
  return (
    <SurfaceCard style={styles.card}>
      <View style={[styles.code, { backgroundColor: palette.accentBackground }]}>
        <ScaledText
          testID="pairing-code"
          role="heading"
          aria-level={2}
          aria-label={`${translate('account.pairingCode')}, ${[...code].join(' ')}`}
          variant="prompt"
          color="accentText"
          align="center"
          selectable
        >
          {formatPairingCode(code)}
        </ScaledText>
      </View>
      <QrCode value={buildPairingLink(code)} label={translate('account.pairing.qrCode')} />
      <IconText icon="time-outline" style={styles.expiry}>
        {translate('account.pairing.expiry', { time: formatTime(expiryDate) })}
      </IconText>
    </SurfaceCard>
  );
}

export default function PairingCodeStep({
  pairing: { code, expiresAt, seniorDetails },
  progress,
  onRenew,
}) {
  const { translate } = useLocale();
  const { sharing } = useServices();
  const now = useDeviceMinute();
  const expiryDate = new TZDate(expiresAt, now.timeZone);
  const name = seniorDetails.displayName.trim();
  const title = translate('account.pairingCode');

  const [renewCode, isRenewing] = useAsyncAction(onRenew);
  const [shareLink] = useAsyncAction(() =>
    sharing.shareText(
      translate('account.pairing.shareMessage', { name, code, link: buildPairingLink(code) }),
    ),
  );

  if (now >= expiryDate) {
    return (
      <ScreenFrame title={title}>
        <EmptyState
          icon="hourglass"
          tone="warning"
          message={translate('account.pairing.expired')}
          action={{
            label: translate('account.pairing.renewCode'),
            isLoading: isRenewing,
            onPress: renewCode,
          }}
        />
      </ScreenFrame>
    );
  }

  return (
    <ScreenFrame
      title={title}
      footer={
        <Button
          icon="share-outline"
          label={translate('account.pairing.shareLink')}
          onPress={shareLink}
        />
      }
    >
      {progress}
      <PairingCodeCard code={code} expiryDate={expiryDate} />
      <RowGroup title={translate('account.pairing.stepsTitle', { name })}>
        <Row icon="keypad" title={translate('account.pairing.typeStep')} />
        <Row icon="qr-code" title={translate('account.pairing.scanStep')} />
      </RowGroup>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  code: { alignSelf: 'stretch', paddingVertical: spacing.md, borderRadius: radius.button },
  expiry: { maxWidth: '100%' },
});
