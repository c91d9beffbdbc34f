import { useLocale } from '../../context/LocaleContext';
import { useUnseenStoryIds } from '../../hooks/exchange/useUnseenStoryIds';
import { useStoryAuthor } from '../../hooks/stories/useStoryAuthor';
import QuestionPrompt from './QuestionPrompt';
import StorySubject from './StorySubject';

/** "Watch a story now?" for story, a summary. */
export default function StoryPrompt({ story, onAccept, onDismiss }) {
  const { translate } = useLocale();
  const author = useStoryAuthor(story);
  const isNew = useUnseenStoryIds().has(story.id);
  const name = author.displayName;
  const question = translate('prompts.story.question');

  return (
    <QuestionPrompt
      question={question}
      spokenText={`${translate('prompts.story.summary', { title: story.title, name })} ${question}`}
      onAccept={onAccept}
      onDecline={onDismiss}
    >
      <StorySubject
        cover={story.cover}
        isNew={isNew}
        author={author}
        title={story.title}
        subtitle={translate('prompts.story.author', { name })}
      />
    </QuestionPrompt>
  );
}
