import { SectionHeading } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { useRecordingToggle } from '../../hooks/media/useRecordingToggle';
import { useNotesWithUploadState } from '../../hooks/send/useSentItems';
import NoteCard from './NoteCard';

/** Every member's unexpired notes, for a column with gaps; nothing when there are none. */
export default function NoteList() {
  const { translate } = useLocale();
  const { notes } = useNotesWithUploadState();
  const playback = useRecordingToggle();
  if (notes.length === 0) return null;
  return (
    <>
      <SectionHeading>{translate('send.note.listTitle')}</SectionHeading>
      {notes.map((note) => (
        <NoteCard key={note.id} note={note} playback={playback} />
      ))}
      <SectionHeading>{translate('send.note.cardsTitle')}</SectionHeading>
    </>
  );
}
