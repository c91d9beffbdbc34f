import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SurfaceCard } from '../../../components';
import { useLayout } from '../../../context/LayoutContext';
import { useLocale } from '../../../context/LocaleContext';
import { useFieldLimits } from '../../../hooks/forms/useFieldLimits';
import { useDraftActions, useDraftSelector } from '../../../hooks/stories/editor/useEditorDraft';
import { sizes, spacing } from '../../../theme';
import RecordingButton from '../recorder/RecordingButton';
import ConversionStatus from './ConversionStatus';
import DraftTextField from './DraftTextField';
import SlideTile from './SlideTile';

// As high as an empty caption and the recording button beside it.
const PHONE_TILE_SIZE = 2 * sizes.touchTarget + spacing.sm;
const LARGE_TILE_SIZE = 168;

function CaptionField({ slide, number }) {
  const { translate } = useLocale();
  const draftActions = useDraftActions();
  return (
    <DraftTextField
      label={translate('stories.slides.caption', { number })}
      isLabelHidden
      placeholder={translate('stories.details.placeholders.caption')}
      multiline
      limits={useFieldLimits('SlideWrite').caption}
      value={slide.caption}
      onChangeText={(caption) => draftActions.slideChanged({ key: slide.key, caption })}
      style={styles.caption}
      inputStyle={styles.captionInput}
    />
  );
}

/** A slide's picture, with a caption that fills the height beside it and grows, and its recording. */
function SlideRow({ slideKey, index, onOpenSheet }) {
  const { shouldStack, sizeClass, isTablet } = useLayout();
  const slide = useDraftSelector((draft) => draft.slidesByKey[slideKey]);
  const isStacked = shouldStack || sizeClass === 'compact';
  const number = index + 1;

  return (
    <SurfaceCard style={styles.card}>
      <View style={[styles.content, !isStacked && styles.row]}>
        <SlideTile
          slideKey={slideKey}
          index={index}
          size={isTablet || isStacked ? LARGE_TILE_SIZE : PHONE_TILE_SIZE}
          style={styles.tile}
          onOpenSheet={onOpenSheet}
        />
        <View style={[styles.fields, !isStacked && styles.fill]}>
          {/* The key drops the focus when FlashList recycles the row, so typing never reaches another slide. */}
          <CaptionField key={slideKey} slide={slide} number={number} />
          <RecordingButton
            recording={slide.recording}
            slideNumber={number}
            onPress={() => onOpenSheet({ name: 'recorder', slideKey })}
          />
        </View>
      </View>
      <ConversionStatus slideKey={slideKey} />
    </SurfaceCard>
  );
}

export default memo(SlideRow);

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  content: { gap: spacing.md },
  row: { flexDirection: 'row' },
  tile: { alignSelf: 'flex-start' },
  fields: { gap: spacing.sm },
  fill: { flex: 1 },
  caption: { flexGrow: 1 },
  captionInput: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: 14,
  },
});
