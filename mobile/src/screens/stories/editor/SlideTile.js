import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { BasePressable, Icon, ScaledText } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { usePalette } from '../../../context/PaletteContext';
import { useDraftSelector } from '../../../hooks/stories/editor/useEditorDraft';
import { useSlideMoves } from '../../../hooks/stories/editor/useSlideMoves';
import { radius, spacing } from '../../../theme';
import MediaTile from '../../shared/MediaTile';

/** A slide's numbered picture. It opens the slide's menu, and has its moves as screen-reader actions. */
function SlideTile({
  slideKey,
  index,
  size,
  hasMenuMarker = true,
  onOpenSheet,
  ...pressableProps
}) {
  const { translate } = useLocale();
  const palette = usePalette();
  const { mediaItem, sourceItem } = useDraftSelector((draft) => draft.slidesByKey[slideKey]) ?? {};
  const moves = useSlideMoves(slideKey, index);
  const number = index + 1;
  const markerStyle = [styles.marker, { backgroundColor: palette.cardBackground }];
  // The sortable grid drops a removed slide one render after the draft does.
  if (!mediaItem && !sourceItem) return null;

  return (
    <BasePressable
      label={translate('stories.slides.menu', { number })}
      accessibilityActions={moves.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        moves.find(({ name }) => name === nativeEvent.actionName)?.onPress()
      }
      onPress={() => onOpenSheet({ name: 'actions', slideKey })}
      {...pressableProps}
    >
      <MediaTile mediaItem={mediaItem} sourceItem={sourceItem} size={size}>
        <View style={[markerStyle, styles.number]}>
          <ScaledText variant="label" weight="semibold" maxScale={1}>
            {String(number)}
          </ScaledText>
        </View>
        {hasMenuMarker && (
          <View style={[markerStyle, styles.menu]}>
            <Icon name="ellipsis-horizontal" size={18} color="accentText" />
          </View>
        )}
      </MediaTile>
    </BasePressable>
  );
}

export default memo(SlideTile);

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  number: { top: spacing.xs, left: spacing.xs, paddingHorizontal: spacing.sm },
  menu: { top: spacing.xs, right: spacing.xs },
});
