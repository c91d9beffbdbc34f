import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useActivity } from '../../context/ActivityContext';
import { useResumePosition } from '../../hooks/player/useResumePosition';
import ResumeOffer from './ResumeOffer';
import StoryPlayback from './StoryPlayback';

/**
 * The pages of one opening of story: the offer to resume it, then its non-empty slides. Without a
 * trigger it is a preview, which is neither resumed nor logged.
 */
export default function StorySequence({ onExit, ...pageProps }) {
  const { story, slides, trigger } = pageProps;
  const { resumeIndex, saveResumeIndex } = useResumePosition(story.id, slides);
  const [chosenIndex, setChosenIndex] = useState(null);
  useActivity('story', useIsFocused());

  if (trigger && resumeIndex !== null && chosenIndex === null) {
    return <ResumeOffer {...pageProps} resumeIndex={resumeIndex} onChoose={setChosenIndex} />;
  }
  return (
    <StoryPlayback
      {...pageProps}
      startIndex={chosenIndex ?? 0}
      onFinish={onExit}
      onLeave={trigger && saveResumeIndex}
    />
  );
}
