import { AnswerButtons, FullScreenOverlay } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { useSpokenPrompt } from '../../hooks/prompts/useSpokenPrompt';
import { useStoryAuthor } from '../../hooks/stories/useStoryAuthor';
import { describeArrivals } from '../../utils/exchange/arrivals';
import { capitalizeFirstLetter } from '../../utils/text';
import PromptLayout from '../prompts/PromptLayout';
import StorySubject from '../prompts/StorySubject';

/** "Claire sent you a photo. See it now?" for stories. It shows the first, which plays first. */
export default function ArrivalPrompt({ stories, onAccept, onDismiss }) {
  const { translate, describeRelationship } = useLocale();
  const [story] = stories;
  const author = useStoryAuthor(story);
  const question = describeArrivals(stories, translate);
  const { isListening, voiceHint } = useSpokenPrompt({
    text: question,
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
          isNew
          author={author}
          title={author.displayName}
          subtitle={
            author.relationship && capitalizeFirstLetter(describeRelationship(author.relationship))
          }
        />
      </PromptLayout>
    </FullScreenOverlay>
  );
}
