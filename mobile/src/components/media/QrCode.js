import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { usePalette } from '../../context/PaletteContext';
import { radius, spacing } from '../../theme';

const QR_CODE_SIZE = 200;

/** Dark on white in both themes, because some scanners cannot read an inverted code. */
export default function QrCode({ value, label }) {
  const palette = usePalette();
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <QRCode
        value={value}
        size={QR_CODE_SIZE}
        quietZone={spacing.lg}
        color={palette.qrCodeForeground}
        backgroundColor={palette.qrCodeBackground}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', borderRadius: radius.input, overflow: 'hidden' },
});
