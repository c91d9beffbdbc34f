import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  BasePressable,
  FieldError,
  Icon,
  IconButton,
  IconText,
  ScaledText,
  SurfaceCard,
} from '../../../components';
import { useLayout } from '../../../context/LayoutContext';
import { useLocale } from '../../../context/LocaleContext';
import { usePalette } from '../../../context/PaletteContext';
import { useFieldLimits } from '../../../hooks/forms/useFieldLimits';
import { useDraftActions, useDraftSelector } from '../../../hooks/stories/editor/useEditorDraft';
import { useAnnounceText } from '../../../hooks/ui/useAnnouncement';
import { radius, spacing } from '../../../theme';
import MediaTile from '../../shared/MediaTile';
import RecordingButton from '../recorder/RecordingButton';
import DraftTextField from './DraftTextField';

const THUMBNAIL_SIZES = { captioned: 112, plain: 80 };

function SlideThumbnail({ slide: { mediaItem, sourceItem }, number, size, onPress }) {
  const { translate } = useLocale();
  const palette = usePalette();
  return (
    <BasePressable label={translate('stories.slides.menu', { number })} onPress={onPress}>
      <MediaTile mediaItem={mediaItem} sourceItem={sourceItem} size={size}>
        <View style={[styles.menuMarker, { backgroundColor: palette.cardBackground }]}>
          <Icon name="ellipsis-horizontal" size={18} color="accentText" />
        </View>
      </MediaTile>
    </BasePressable>
  );
}

function MoveButtons({ slideKey, index, isLast }) {
  const { translate } = useLocale();
  const draftActions = useDraftActions();
  const announceText = useAnnounceText();
  const number = index + 1;

  function moveSlide(offset) {
    draftActions.slideMoved({ key: slideKey, index: index + offset });
    announceText(translate('stories.slides.moved', { number: number + offset }));
  }

  return (
    <View style={styles.moveButtons}>
      <IconButton
        icon="arrow-up"
        label={translate('stories.slides.moveUp', { number })}
        isDisabled={index === 0}
        onPress={() => moveSlide(-1)}
      />
      <IconButton
        icon="arrow-down"
        label={translate('stories.slides.moveDown', { number })}
        isDisabled={isLast}
        onPress={() => moveSlide(1)}
      />
    </View>
  );
}

function ConversionStatus({ mediaItem }) {
  const { translate, describeError } = useLocale();
  if (mediaItem?.uploadState === 'failed') {
    return <FieldError message={describeError({ code: mediaItem.failureCode })} />;
  }
  if (mediaItem?.uploadState !== 'uploading') return null;
  return (
    <IconText icon="film">{translate('stories.status.videoConverting', { count: 1 })}</IconText>
  );
}

function CaptionField({ slide, number, style }) {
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
      style={style}
      inputStyle={styles.captionInput}
    />
  );
}

function SlideRow({ slideKey, index, isLast, hasCaption, onOpenSheet }) {
  const { shouldStack, sizeClass } = useLayout();
  const slide = useDraftSelector((draft) => draft.slidesByKey[slideKey]);
  const isStacked = shouldStack || sizeClass === 'compact';
  const number = index + 1;

  const thumbnail = (
    <SlideThumbnail
      slide={slide}
      number={number}
      size={hasCaption ? THUMBNAIL_SIZES.captioned : THUMBNAIL_SIZES.plain}
      onPress={() => onOpenSheet({ name: 'actions', slideKey })}
    />
  );
  const moveButtons = <MoveButtons slideKey={slideKey} index={index} isLast={isLast} />;
  // The key drops the focus when FlashList recycles the row, so typing never reaches another slide.
  const captionField = hasCaption && (
    <CaptionField key={slideKey} slide={slide} number={number} style={!isStacked && styles.fill} />
  );
  const recordingButton = hasCaption && (
    <RecordingButton
      recording={slide.recording}
      slideNumber={number}
      onPress={() => onOpenSheet({ name: 'recorder', slideKey })}
      style={!isStacked && styles.fill}
    />
  );

  return (
    <SurfaceCard style={styles.card}>
      {hasCaption && !isStacked ? (
        <>
          <View style={styles.captionRow}>
            {thumbnail}
            {captionField}
          </View>
          <View style={styles.row}>
            {recordingButton}
            {moveButtons}
          </View>
        </>
      ) : (
        <>
          <View style={styles.row}>
            {thumbnail}
            <ScaledText weight="semibold" color="secondaryText" maxScale={1} style={styles.number}>
              {number}
            </ScaledText>
            {moveButtons}
          </View>
          {captionField}
          {recordingButton}
        </>
      )}
      <ConversionStatus mediaItem={slide.mediaItem} />
    </SurfaceCard>
  );
}

export default memo(SlideRow);

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  captionRow: { flexDirection: 'row', gap: spacing.md },
  moveButtons: { flexDirection: 'row', gap: spacing.sm },
  fill: { flex: 1 },
  number: { flex: 1, textAlign: 'center' },
  captionInput: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  menuMarker: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.round,
  },
});
