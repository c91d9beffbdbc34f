import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../context/LocaleContext';
import { usePalette } from '../../context/PaletteContext';
import { radius, spacing } from '../../theme';
import ScaledText from '../text/ScaledText';

/**
 * The "New" pill of an unseen story. isOverlaid puts it in the top left corner of its parent.
 * Inside a control, also add `common.new` to that control's label.
 */
export default function NewMark({ isOverlaid = false, variant = 'body', style }) {
  const { translate } = useLocale();
  const backgroundColor = usePalette().newMarkBackground;
  return (
    <View style={[styles.mark, isOverlaid && styles.overlaid, { backgroundColor }, style]}>
      <ScaledText variant={variant} weight="bold" color="newMarkText" maxScale={1.25}>
        {translate('common.new')}
      </ScaledText>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    alignSelf: 'flex-start',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.round,
  },
  overlaid: { position: 'absolute', top: spacing.md, left: spacing.md },
});
