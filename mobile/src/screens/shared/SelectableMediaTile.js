import { StyleSheet, View } from 'react-native';
import { BasePressable, ScaledText } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { usePalette } from '../../context/PaletteContext';
import { radius, spacing } from '../../theme';
import MediaTile from './MediaTile';

const MARKER_SIZE = 28;

/** The tile at index of a selection grid. selectionIndex is -1 unless the slide is selected. */
export default function SelectableMediaTile({
  slide,
  index,
  selectionIndex,
  size,
  picture,
  onToggle,
}) {
  const { translate } = useLocale();
  const palette = usePalette();
  const isSelected = selectionIndex !== -1;
  const { mediaItem, sourceItem } = slide;
  const markerColors = {
    borderColor: palette.actionText,
    backgroundColor: isSelected ? palette.actionBackground : palette.scrim,
  };

  return (
    <BasePressable
      role="checkbox"
      label={translate(`stories.itemNames.${(mediaItem ?? sourceItem).kind}`, {
        number: index + 1,
      })}
      aria-checked={isSelected}
      isRepeatable
      onPress={() => onToggle(slide)}
    >
      <MediaTile mediaItem={mediaItem} sourceItem={sourceItem} size={size} picture={picture}>
        {isSelected && <View style={[styles.outline, { borderColor: palette.accentText }]} />}
        <View style={[styles.marker, markerColors]}>
          {isSelected && (
            <ScaledText variant="label" weight="semibold" color="actionText" maxScale={1}>
              {selectionIndex + 1}
            </ScaledText>
          )}
        </View>
      </MediaTile>
    </BasePressable>
  );
}

const styles = StyleSheet.create({
  outline: { flex: 1, borderWidth: 3, borderRadius: radius.input },
  marker: {
    position: 'absolute',
    top: 6,
    right: 6,
    minWidth: MARKER_SIZE,
    height: MARKER_SIZE,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.round,
  },
});
