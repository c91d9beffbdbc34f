import { AnswerButtons, FullScreenOverlay } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { useUnseenStoryIds } from '../../hooks/exchange/useUnseenStoryIds';
import { useSpokenPrompt } from '../../hooks/prompts/useSpokenPrompt';
import { useStoryAuthor } from '../../hooks/stories/useStoryAuthor';
import PromptLayout from './PromptLayout';
import StorySubject from './StorySubject';

/** "Watch a story now?" for story, a summary. */
export default function StoryPrompt({ story, onAccept, onDismiss }) {
  const { translate } = useLocale();
  const author = useStoryAuthor(story);
  const isNew = useUnseenStoryIds().has(story.id);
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
        <StorySubject
          cover={story.cover}
          isNew={isNew}
          author={author}
          title={story.title}
          subtitle={translate('prompts.story.author', { name })}
        />
      </PromptLayout>
    </FullScreenOverlay>
  );
}
