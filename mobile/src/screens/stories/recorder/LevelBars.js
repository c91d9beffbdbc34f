import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../../context/PaletteContext';
import { LEVEL_SAMPLE_COUNT } from '../../../hooks/stories/editor/useVoiceRecorder';
import { radius } from '../../../theme';

const BAR_WIDTH = 5;
const MAX_BAR_HEIGHT = 64;

/** The latest microphone levels (0 to 1), with the newest on the right. */
export default function LevelBars({ levels }) {
  const palette = usePalette();
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: LEVEL_SAMPLE_COUNT }, (_, index) => {
        const level = levels[index - LEVEL_SAMPLE_COUNT + levels.length];
        const barStyle = {
          height: Math.max(2 * BAR_WIDTH, (level ?? 0) * MAX_BAR_HEIGHT),
          backgroundColor: level === undefined ? palette.progressTrack : palette.accentText,
        };
        return <View key={index} style={[styles.bar, barStyle]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    height: MAX_BAR_HEIGHT,
  },
  bar: { width: BAR_WIDTH, borderRadius: radius.round },
});
