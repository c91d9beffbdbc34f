import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { radius } from '../../theme';
import Icon from '../text/Icon';
import Row from './Row';

// The whole row is the control, so the indicator is a drawing and not a second, nested switch.
function SwitchIndicator({ isOn }) {
  const palette = usePalette();
  const trackStyle = {
    alignItems: isOn ? 'flex-end' : 'flex-start',
    backgroundColor: isOn ? palette.accentText : palette.inputBorder,
  };
  return (
    <View style={[styles.track, trackStyle]}>
      <View style={[styles.thumb, { backgroundColor: palette.cardBackground }]}>
        {isOn && <Icon name="checkmark" size={18} color="accentText" />}
      </View>
    </View>
  );
}

export default function SwitchRow({ title, subtitle, value, onChange, ...rowProps }) {
  return (
    <Row
      role="switch"
      label={title}
      accessibilityHint={subtitle}
      aria-checked={value}
      title={title}
      subtitle={subtitle}
      trailing={<SwitchIndicator isOn={value} />}
      onPress={() => onChange(!value)}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 58, padding: 3, borderRadius: radius.round },
  thumb: {
    width: 28,
    height: 28,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
