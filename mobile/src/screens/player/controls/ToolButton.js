import { StyleSheet, View } from 'react-native';
import { StackedButton } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { usePlayerMetrics } from '../../../hooks/player/usePlayerMetrics';

const LABEL_KEYS = ['player.captionMore', 'player.play', 'player.pause'];

/** A small button of a CaptionPanel. All of them have the same label size. */
export default function ToolButton(buttonProps) {
  const { translate } = useLocale();
  const { isNarrow, toolWidth } = usePlayerMetrics();
  return (
    <View style={[styles.slot, isNarrow ? styles.column : { width: toolWidth }]}>
      <StackedButton
        shape="small"
        fittedText={LABEL_KEYS.map((key) => translate(key)).join(' ')}
        {...buttonProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { flexDirection: 'row' },
  column: { flex: 1 },
});
