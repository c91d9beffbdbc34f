import { StyleSheet, View } from 'react-native';
import {
  BasePressable,
  Button,
  FadeInView,
  KeepTogetherView,
  NewMark,
  ScaledText,
  SurfaceCard,
} from '../../../components';
import { useLayout } from '../../../context/LayoutContext';
import { useLocale } from '../../../context/LocaleContext';
import { useHomeMetrics } from '../../../hooks/home/useHomeMetrics';
import { useTilePhotos } from '../../../hooks/home/useTilePhotos';
import { useTileText } from '../../../hooks/home/useTileText';
import { useMeasuredSize } from '../../../hooks/ui/useMeasuredSize';
import { estimateTextWidth, sizes, spacing } from '../../../theme';
import { isLongTitle } from '../../../utils/home/isLongTitle';
import { computeSlotSize, getAspectRatio } from '../../../utils/home/photoSlots';
import MemberAvatar from '../../shared/MemberAvatar';
import TilePhotos from './TilePhotos';

// The minimum tile width for each optional element, given a title that is not isLongTitle.
const MIN_WIDTH_EM = { watchButton: 14, unstackedButton: 20, avatar: 22, sideCaption: 20 };
// From this aspect ratio, portrait photos are shown at full height with the caption beside them.
const MIN_SIDE_CAPTION_ASPECT_RATIO = 1;
const SIDE_CAPTION_WIDTH_EM = 10;
// Above this scale, a title larger than body text would leave the photo too little height.
const MAX_LARGE_TITLE_TEXT_SCALE = 1.3;
const BUTTON_ICON_WIDTH = 42;
const BUTTON_PADDING_EM = 0.6;

/** Returns the Watch button's props, or null where the title needs its space. */
function useWatchButton({ title }, { widthEm, hasSideCaption }) {
  const { translate } = useLocale();
  const { em } = useHomeMetrics();
  const label = translate('home.featured.watch');
  const isStacked = widthEm < MIN_WIDTH_EM.unstackedButton;
  if (widthEm < MIN_WIDTH_EM.watchButton || (isStacked && isLongTitle(title))) return null;
  const iconWidth = isStacked ? 0 : BUTTON_ICON_WIDTH;
  const width = estimateTextWidth(label, em) + 2 * BUTTON_PADDING_EM * em + iconWidth;
  const height = Math.max(sizes.button, (isStacked ? 3.1 : 2.8) * em);
  return {
    label,
    isStacked,
    size: { width: hasSideCaption ? SIDE_CAPTION_WIDTH_EM * em - 2 * 20 : width, height },
  };
}

/** Fades through a story's photos, with its title and author. onWatch starts autoplay. */
export default function LargeTile({
  story,
  isNew,
  minPhotoHeight,
  style,
  onWatch,
  ...pressableProps
}) {
  const { isTablet, textScale } = useLayout();
  const { em } = useHomeMetrics();
  const [tileSize, handleTileLayout] = useMeasuredSize();
  const [textSize, handleTextLayout] = useMeasuredSize();
  const photos = useTilePhotos(story);
  const widthEm = tileSize.width / em;
  const hasSideCaption =
    widthEm >= MIN_WIDTH_EM.sideCaption &&
    getAspectRatio(tileSize) >= MIN_SIDE_CAPTION_ASPECT_RATIO &&
    !isLongTitle(story.title) &&
    photos.every((photo) => (getAspectRatio(photo) ?? 1) < 1);
  const hasAvatar = hasSideCaption || widthEm >= MIN_WIDTH_EM.avatar;
  const { author, byline, label } = useTileText(story, { isNew, hasRelationship: hasAvatar });
  const watchButton = useWatchButton(story, { widthEm, hasSideCaption });
  const padding =
    watchButton || isTablet
      ? { horizontal: isTablet ? 20 : spacing.md, vertical: hasSideCaption ? 20 : spacing.md }
      : { horizontal: spacing.md, vertical: 6 };
  // A single photo is limited to an aspect ratio that it can fill, and the caption takes the
  // remaining height.
  const photoFrameSize = { ...tileSize, width: tileSize.width - 2 * sizes.cardBorder };
  const maxPhotoHeight =
    photos.length === 1 && tileSize.width > 0
      ? Math.floor(computeSlotSize(photos[0], photoFrameSize).height)
      : undefined;
  const hasLargeTitle =
    (watchButton || isTablet) &&
    textScale <= MAX_LARGE_TITLE_TEXT_SCALE &&
    !isLongTitle(story.title);

  return (
    <SurfaceCard isPadded={false} onLayout={handleTileLayout} style={style}>
      <BasePressable
        label={label}
        style={[styles.growing, hasSideCaption && styles.row]}
        {...pressableProps}
      >
        <View
          style={[
            styles.photo,
            { minHeight: minPhotoHeight, maxHeight: hasSideCaption ? undefined : maxPhotoHeight },
          ]}
        >
          <TilePhotos storyId={story.id} photos={photos} style={styles.growing} />
          {isNew && <NewMark />}
        </View>
        <KeepTogetherView
          style={hasSideCaption ? { width: SIDE_CAPTION_WIDTH_EM * em } : styles.growing}
        >
          <FadeInView
            key={story.id}
            style={[
              styles.caption,
              !hasSideCaption && styles.captionRow,
              { paddingHorizontal: padding.horizontal, paddingVertical: padding.vertical },
            ]}
          >
            {hasAvatar && author && (
              <MemberAvatar member={author} size={hasSideCaption ? 88 : 60} />
            )}
            <View onLayout={handleTextLayout} style={styles.text}>
              <ScaledText
                variant={hasLargeTitle ? 'heading' : 'body'}
                weight="semibold"
                availableWidth={textSize.width}
              >
                {story.title}
              </ScaledText>
              {byline && (
                <ScaledText
                  variant="secondary"
                  color="secondaryText"
                  availableWidth={textSize.width}
                >
                  {byline}
                </ScaledText>
              )}
            </View>
            {watchButton && <View style={watchButton.size} />}
          </FadeInView>
        </KeepTogetherView>
      </BasePressable>
      {/* A screen reader cannot reach a nested button, so this is a sibling positioned over a spacer. */}
      {watchButton && (
        <Button
          icon="play"
          label={watchButton.label}
          isStacked={watchButton.isStacked}
          onPress={onWatch}
          onPressIn={pressableProps.onPressIn}
          onPressOut={pressableProps.onPressOut}
          style={[
            styles.watchButton,
            watchButton.size,
            { right: padding.horizontal, bottom: padding.vertical },
          ]}
        />
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  // The caption grows only once the photo has reached its maxHeight.
  photo: { flexGrow: 1000 },
  caption: { flexGrow: 1, gap: spacing.md },
  captionRow: { flexDirection: 'row', alignItems: 'center' },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
  watchButton: { position: 'absolute', paddingHorizontal: spacing.xs },
});
