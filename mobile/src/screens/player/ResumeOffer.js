import { StyleSheet, View } from 'react-native';
import { AnswerButtons, ScaledText, ScreenFrame } from '../../components';
import { PaneLayoutProvider, useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { useIsSuspended } from '../../hooks/narration/useIsSuspended';
import { useNarration } from '../../hooks/narration/useNarration';
import { useScreenInsets } from '../../hooks/ui/useScreenInsets';
import { useTimeout } from '../../hooks/ui/useTimeout';
import { radius, spacing } from '../../theme';
import CoverPhoto from '../shared/CoverPhoto';
import StoryHeading from './controls/StoryHeading';

const AUTOPLAY_ANSWER_TIMEOUT_MS = 10_000;
const ANSWER_PANE_WIDTH_RATIO = 0.54;

/**
 * Asks whether to resume at slides[resumeIndex], and calls onChoose with the index to start at.
 * With startsInAutoplay, it resumes after AUTOPLAY_ANSWER_TIMEOUT_MS.
 */
export default function ResumeOffer({
  story,
  slides,
  resumeIndex,
  startsInAutoplay,
  exitButton,
  onChoose,
}) {
  const { translate } = useLocale();
  const { width, isLandscape, isShort, isSmall, isTablet, shouldStack } = useLayout();
  const { contentWidth } = useScreenInsets();
  const question = translate('player.resume.question');
  const { isFinished } = useNarration({ text: question, activity: 'story' });
  const isSuspended = useIsSuspended('story');
  const isCountingDown = startsInAutoplay && isFinished && !isSuspended;
  useTimeout(() => onChoose(resumeIndex), isCountingDown ? AUTOPLAY_ANSWER_TIMEOUT_MS : null);
  const paneWidth = isLandscape ? contentWidth * ANSWER_PANE_WIDTH_RATIO : contentWidth;

  return (
    <ScreenFrame body="fixed" maxWidth={Infinity} contentStyle={isLandscape && styles.row}>
      <View style={styles.photoPane}>
        {exitButton}
        <CoverPhoto
          mediaItem={slides[resumeIndex].mediaItem}
          rendition="poster"
          style={[styles.photo, isLandscape && { maxHeight: contentWidth - paneWidth }]}
        />
      </View>
      <PaneLayoutProvider width={isLandscape ? paneWidth : width}>
        <View style={[styles.answerPane, isTablet && styles.tabletPane, { width: paneWidth }]}>
          <StoryHeading story={story} />
          <ScaledText
            variant={isShort || (isSmall && shouldStack) ? 'heading' : 'title'}
            maxScale={1.2}
            availableWidth={paneWidth}
          >
            {question}
          </ScaledText>
          <AnswerButtons
            decline={{ icon: 'refresh', label: translate('player.resume.restart') }}
            accept={{ icon: 'play', label: translate('player.resume.accept') }}
            onDecline={() => onChoose(0)}
            onAccept={() => onChoose(resumeIndex)}
          />
        </View>
      </PaneLayoutProvider>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xl },
  photoPane: { flex: 1, gap: spacing.md },
  photo: { flex: 1, marginVertical: 'auto', borderRadius: radius.card },
  answerPane: { justifyContent: 'center', gap: spacing.md },
  tabletPane: { gap: spacing.xl },
});
