import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useActivity } from '../../context/ActivityContext';
import { useSession } from '../../context/SessionContext';
import { useReplyRecipient } from '../../hooks/exchange/useReplyRecipient';
import { useResumePosition } from '../../hooks/player/useResumePosition';
import AnswerPage from '../replies/AnswerPage';
import ResumeOffer from './ResumeOffer';
import StoryPlayback from './StoryPlayback';

/**
 * The pages of one opening of story: the offer to resume it, its non-empty slides, and on the
 * senior's device the answer page. Without a trigger it is a preview, which has only the slides.
 */
export default function StorySequence({ onFinish, ...pageProps }) {
  const { story, slides, trigger, exitButton } = pageProps;
  const { isSenior } = useSession();
  const { canReply } = useReplyRecipient(story.authorId);
  const { resumeIndex, saveResumeIndex } = useResumePosition(story.id, slides);
  const [startIndex, setStartIndex] = useState(null);
  const [isAnswering, setIsAnswering] = useState(false);
  const hasAnswerPage = Boolean(trigger) && isSenior && canReply;
  useActivity('story', useIsFocused());

  if (isAnswering) return <AnswerPage story={story} exitButton={exitButton} onFinish={onFinish} />;
  if (trigger && resumeIndex !== null && startIndex === null) {
    return <ResumeOffer {...pageProps} resumeIndex={resumeIndex} onChoose={setStartIndex} />;
  }
  return (
    <StoryPlayback
      {...pageProps}
      startIndex={startIndex ?? 0}
      hasAnswerPage={hasAnswerPage}
      onFinish={hasAnswerPage ? () => setIsAnswering(true) : onFinish}
      onLeave={trigger && saveResumeIndex}
    />
  );
}
