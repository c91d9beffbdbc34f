import { StyleSheet, View } from 'react-native';
import { IconButton, StackedButton } from '../../../components';
import { useLayout } from '../../../context/LayoutContext';
import { useSession } from '../../../context/SessionContext';
import { useCallControls } from '../../../hooks/calls/useCallControls';
import { sizes, spacing } from '../../../theme';

/** A family member gets every control. The senior gets two, with text labels. */
export default function CallControls({ media }) {
  const { isSenior } = useSession();
  const { sizeClass, isTablet } = useLayout();
  const { microphone, camera, flip, speaker } = useCallControls(media);

  const controls = (isSenior ? [microphone, camera] : [microphone, camera, flip, speaker]).filter(
    Boolean,
  );
  const hasWords = controls.length <= 2;
  const fittedText = controls.map(({ label }) => label).join(' ');
  const iconSize = sizeClass === 'compact' ? sizes.touchTarget : sizes.button;
  return (
    <View style={[styles.row, !hasWords && styles.centered, isTablet && styles.fill]}>
      {controls.map((control) =>
        hasWords ? (
          <StackedButton key={control.label} fittedText={fittedText} {...control} />
        ) : (
          <IconButton key={control.label} size={iconSize} {...control} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-around', gap: spacing.md },
  centered: { alignItems: 'center' },
  fill: { flexGrow: 1 },
});
