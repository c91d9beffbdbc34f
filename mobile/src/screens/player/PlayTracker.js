import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useMarkStorySeen } from '../../hooks/exchange/useStorySeenTimes';
import { useUnloggedPlays } from '../../hooks/player/useUnloggedPlays';

const CHECKPOINT_INTERVAL_MS = 10_000;

function updatePlay(plays, playId, computeChanges) {
  return plays.map((play) => (play.id === playId ? { ...play, ...computeChanges(play) } : play));
}

/**
 * Records one play for as long as it is mounted. Only time with isRunning counts as watched, and
 * the play is completed once isLastSlide has been true.
 */
export default function PlayTracker({ storyId, trigger, isLastSlide, isRunning = true }) {
  const { generateUuid } = useServices();
  const [id] = useState(generateUuid);
  const [, setPlays] = useUnloggedPlays();
  const markStorySeen = useMarkStorySeen();

  useEffect(() => markStorySeen(storyId), [storyId, markStorySeen]);

  useEffect(() => {
    if (!isRunning) return undefined;
    let checkpointMs = Date.now();

    function saveCheckpoint() {
      const elapsedSec = Math.max(0, Date.now() - checkpointMs) / 1000;
      checkpointMs = Date.now();
      setPlays((plays) =>
        updatePlay(plays, id, (play) => ({ secondsWatched: play.secondsWatched + elapsedSec })),
      );
    }

    const intervalId = setInterval(saveCheckpoint, CHECKPOINT_INTERVAL_MS);
    return () => {
      clearInterval(intervalId);
      saveCheckpoint();
    };
  }, [id, isRunning, setPlays]);

  useEffect(() => {
    const play = { id, storyId, trigger, startedAtMs: Date.now(), secondsWatched: 0 };
    setPlays((plays) => [...plays, play]);
    return () => setPlays((plays) => updatePlay(plays, id, () => ({ hasEnded: true })));
  }, [id, storyId, trigger, setPlays]);

  useEffect(() => {
    if (isLastSlide) setPlays((plays) => updatePlay(plays, id, () => ({ isCompleted: true })));
  }, [id, isLastSlide, setPlays]);

  return null;
}
