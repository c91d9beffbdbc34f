import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  FadeInView,
  KeepTogetherView,
  NewMark,
  ScaledText,
  SurfaceCard,
} from '../../../components';
import { useLayout } from '../../../context/LayoutContext';
import { useTileText } from '../../../hooks/home/useTileText';
import { useMeasuredSize } from '../../../hooks/ui/useMeasuredSize';
import { spacing } from '../../../theme';
import TilePhotos from './TilePhotos';

/** A story's cover above its title, or with isHorizontal beside it. */
export default function SmallTile({
  story,
  isNew,
  isHorizontal,
  canSpanPages,
  minPhotoHeight,
  style,
  ...pressableProps
}) {
  const { isTablet } = useLayout();
  const [textSize, handleTextLayout] = useMeasuredSize();
  const { label } = useTileText(story, { isNew });
  const photos = useMemo(() => [story.cover], [story.cover]);
  const Container = canSpanPages ? View : KeepTogetherView;

  return (
    <Container style={style}>
      <SurfaceCard
        label={label}
        isPadded={false}
        style={[styles.growing, isHorizontal && styles.row]}
        {...pressableProps}
      >
        <TilePhotos
          storyId={story.id}
          photos={photos}
          style={[isHorizontal ? styles.sidePhoto : styles.growing, { minHeight: minPhotoHeight }]}
        >
          {isNew && <NewMark variant="label" inset={spacing.sm} />}
        </TilePhotos>
        <FadeInView
          key={story.id}
          style={[
            styles.caption,
            isTablet && styles.largeCaption,
            isHorizontal && styles.sideCaption,
          ]}
        >
          <ScaledText
            variant={isTablet ? 'body' : 'secondary'}
            weight="semibold"
            availableWidth={textSize.width}
            onLayout={handleTextLayout}
          >
            {story.title}
          </ScaledText>
        </FadeInView>
      </SurfaceCard>
    </Container>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  sidePhoto: { width: '36%' },
  caption: { paddingHorizontal: spacing.md, paddingVertical: 6 },
  largeCaption: { paddingHorizontal: 20, paddingVertical: spacing.md },
  sideCaption: { flex: 1, justifyContent: 'center' },
});
