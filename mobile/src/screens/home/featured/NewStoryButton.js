import { StyleSheet, View } from 'react-native';
import { BasePressable, Icon, KeepTogetherView, ScaledText } from '../../../components';
import { useAppNavigation } from '../../../context/AppNavigationContext';
import { useLayout } from '../../../context/LayoutContext';
import { useLocale } from '../../../context/LocaleContext';
import { usePalette } from '../../../context/PaletteContext';
import { useHomeMetrics } from '../../../hooks/home/useHomeMetrics';
import { useMeasuredSize } from '../../../hooks/ui/useMeasuredSize';
import { radius, spacing } from '../../../theme';
import CoverPhoto from '../../shared/CoverPhoto';
import { usePaneWidth } from '../HomePane';

const MIN_PLAY_ICON_WIDTH_EM = 13;

/** Plays an unseen story that no tile shows. */
export default function NewStoryButton({ story, ...pressableProps }) {
  const { translate } = useLocale();
  const { openRoute } = useAppNavigation();
  const { isTablet } = useLayout();
  const isNarrow = usePaneWidth() / useHomeMetrics().em < MIN_PLAY_ICON_WIDTH_EM;
  const backgroundColor = usePalette().newMarkBackground;
  const [textSize, handleTextLayout] = useMeasuredSize();
  const text = story.authorName
    ? translate('home.featured.newStoryFrom', { name: story.authorName })
    : translate('home.featured.newStory');

  return (
    <KeepTogetherView>
      <BasePressable
        label={`${text}, ${story.title}`}
        style={[styles.button, { backgroundColor }]}
        onPress={() =>
          openRoute('StoryPlayer', { storyId: story.id, trigger: 'featured', autoplay: true })
        }
        {...pressableProps}
      >
        <CoverPhoto
          mediaItem={story.cover}
          contentFit="cover"
          style={[styles.cover, { width: isTablet ? 64 : 48 }]}
        />
        <View onLayout={handleTextLayout} style={styles.text}>
          <ScaledText
            variant={isNarrow ? 'secondary' : 'body'}
            weight="semibold"
            color="newMarkText"
            availableWidth={textSize.width}
          >
            {text}
          </ScaledText>
        </View>
        {!isNarrow && <Icon name="play-circle" size={36} color="newMarkText" />}
      </BasePressable>
    </KeepTogetherView>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.xs,
    paddingRight: spacing.md,
    borderRadius: radius.button,
  },
  cover: { aspectRatio: 1, borderRadius: radius.input },
  text: { flex: 1 },
});
