import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { usePalette } from '../../context/PaletteContext';
import { radius, spacing } from '../../theme';
import ScaledText from '../text/ScaledText';

/**
 * The "New" pill of an unseen story, inset from a left corner of its parent, a photo. edge is `top`
 * or `bottom`. On a phone it defaults to `bottom`, because faces fill the top of a small cover.
 * Inside a control, also add `common.new` to that control's label.
 */
export default function NewMark({ edge, inset = spacing.md, variant = 'body' }) {
  const { isTablet } = useLayout();
  const { translate } = useLocale();
  const backgroundColor = usePalette().newMarkBackground;
  const position = { [edge ?? (isTablet ? 'top' : 'bottom')]: inset, left: inset };
  return (
    <View style={[styles.mark, position, { backgroundColor, paddingHorizontal: inset }]}>
      <ScaledText variant={variant} weight="bold" color="newMarkText" maxScale={1.25}>
        {translate('common.new')}
      </ScaledText>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    paddingVertical: spacing.xs,
    borderRadius: radius.round,
  },
});
