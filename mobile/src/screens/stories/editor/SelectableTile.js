import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { BasePressable, ScaledText } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { usePalette } from '../../../context/PaletteContext';
import { useDraftSelector } from '../../../hooks/stories/editor/useEditorDraft';
import { radius, spacing } from '../../../theme';
import MediaTile from '../../shared/MediaTile';

const MARKER_SIZE = 28;

/** A photo of the selection grid. When selected, it shows its position in the story. */
function SelectableTile({ slide, index, size, onToggle }) {
  const { translate } = useLocale();
  const palette = usePalette();
  const slideIndex = useDraftSelector((draft) => draft.slideKeys.indexOf(slide.key));
  const isSelected = slideIndex !== -1;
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
      <MediaTile mediaItem={mediaItem} sourceItem={sourceItem} size={size}>
        {isSelected && <View style={[styles.outline, { borderColor: palette.accentText }]} />}
        <View style={[styles.marker, markerColors]}>
          {isSelected && (
            <ScaledText variant="label" weight="semibold" color="actionText" maxScale={1}>
              {slideIndex + 1}
            </ScaledText>
          )}
        </View>
      </MediaTile>
    </BasePressable>
  );
}

export default memo(SelectableTile);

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
