import { useEffect, useState } from 'react';
import { useUnloggedPlays } from '../../hooks/player/useUnloggedPlays';
import { usePlayLog } from '../../hooks/stories/usePlayLog';

/** Moves each ended play to the outbox, and each play that an earlier launch left unfinished. */
export default function PlayLogHost() {
  const { logPlay } = usePlayLog();
  const [plays, setPlays] = useUnloggedPlays();
  const [interruptedIds] = useState(() => plays.map(({ id }) => id));
  const endedPlay = plays.find(({ id, hasEnded }) => hasEnded || interruptedIds.includes(id));

  useEffect(() => {
    if (!endedPlay) return;
    logPlay(endedPlay).then(() =>
      setPlays((currentPlays) => currentPlays.filter(({ id }) => id !== endedPlay.id)),
    );
  }, [endedPlay, logPlay, setPlays]);

  return null;
}
