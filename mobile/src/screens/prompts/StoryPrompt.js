import { StyleSheet, View } from 'react-native';
import { AnswerButtons, FullScreenOverlay, ScaledText, SurfaceCard } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { useSpokenPrompt } from '../../hooks/prompts/useSpokenPrompt';
import { useStoryAuthor } from '../../hooks/stories/useStoryAuthor';
import { spacing } from '../../theme';
import CoverPhoto from '../shared/CoverPhoto';
import MemberAvatar from '../shared/MemberAvatar';
import PromptLayout from './PromptLayout';

/** "Watch a story now?" for story, a summary. */
export default function StoryPrompt({ story, onAccept, onDismiss }) {
  const { translate } = useLocale();
  const author = useStoryAuthor(story);
  const name = author.displayName;
  const question = translate('prompts.story.question');
  const { isListening, voiceHint } = useSpokenPrompt({
    text: `${translate('prompts.story.summary', { title: story.title, name })} ${question}`,
    onAccept,
    onDecline: onDismiss,
    onTimeout: onDismiss,
  });

  return (
    <FullScreenOverlay label={question} onBack={onDismiss}>
      <PromptLayout
        question={question}
        voiceHint={voiceHint}
        isListening={isListening}
        actions={<AnswerButtons onAccept={onAccept} onDecline={onDismiss} />}
      >
        <SurfaceCard isPadded={false} style={styles.card}>
          <CoverPhoto mediaItem={story.cover} rendition="poster" style={styles.cover} />
          <View style={styles.byline}>
            <MemberAvatar member={author} size={52} />
            <View style={styles.titles}>
              <ScaledText variant="heading" maxScale={1.15}>
                {story.title}
              </ScaledText>
              <ScaledText color="secondaryText" maxScale={1.2}>
                {translate('prompts.story.author', { name })}
              </ScaledText>
            </View>
          </View>
        </SurfaceCard>
      </PromptLayout>
    </FullScreenOverlay>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  cover: { flexGrow: 1, minHeight: 120 },
  byline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  titles: { flex: 1 },
});
