import { useLocale } from '../../context/LocaleContext';
import { useStoryAuthor } from '../../hooks/stories/useStoryAuthor';
import { describeArrivals } from '../../utils/exchange/arrivals';
import { capitalizeFirstLetter } from '../../utils/text';
import QuestionPrompt from '../prompts/QuestionPrompt';
import StorySubject from '../prompts/StorySubject';

/** "Claire sent you a photo. See it now?" for stories. It shows the first, which plays first. */
export default function ArrivalPrompt({ stories, onAccept, onDismiss }) {
  const { translate, describeRelationship } = useLocale();
  const [story] = stories;
  const author = useStoryAuthor(story);
  const question = describeArrivals(stories, translate);

  return (
    <QuestionPrompt question={question} onAccept={onAccept} onDecline={onDismiss}>
      <StorySubject
        cover={story.cover}
        isNew
        author={author}
        title={author.displayName}
        subtitle={
          author.relationship && capitalizeFirstLetter(describeRelationship(author.relationship))
        }
      />
    </QuestionPrompt>
  );
}
