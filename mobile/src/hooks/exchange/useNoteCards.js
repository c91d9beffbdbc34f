import { NOTES } from '../../api/exchange/notes';
import { useLocale } from '../../context/LocaleContext';
import { useGroup } from '../account/useGroup';
import { useCollection } from '../sync/useCollection';
import { useDescribeNoteTime } from './useDescribeNoteTime';
import { useSeniorNotes } from './useSeniorNotes';

// The limit of a noticeboard card's value. A press shows the rest.
const MAX_EXCERPT_LENGTH = 120;

/** Unlike shortenText, it preserves line breaks. */
function buildExcerpt(text) {
  const characters = [...text];
  if (characters.length <= MAX_EXCERPT_LENGTH) return text;
  const excerpt = characters.slice(0, MAX_EXCERPT_LENGTH).join('');
  return `${excerpt.replace(/\s+\S*$/, '')}…`;
}

/** It does not subscribe to the clock, so it counts a note that expired offline. */
export function useHasNotes() {
  return useCollection(NOTES).rows.length > 0;
}

/** Returns the unexpired notes as noticeboard cards, newest first. onPress opens the note again. */
export function useNoteCards() {
  const { translate } = useLocale();
  const { findMember } = useGroup();
  const { notes, updateNoteState } = useSeniorNotes();
  const describeNoteTime = useDescribeNoteTime();

  return notes.map((note) => {
    const name = findMember(note.authorId)?.displayName ?? translate('calls.unknownMember');
    return {
      id: note.id,
      label: `${name}, ${describeNoteTime(note)}`,
      value: buildExcerpt(note.text) || translate('prompts.notes.recording'),
      accessibilityHint: translate('prompts.notes.replay'),
      onPress: () => updateNoteState(note, { isReopened: true }),
    };
  });
}
