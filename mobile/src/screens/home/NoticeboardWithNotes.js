import { useNoteCards } from '../../hooks/exchange/useNoteCards';
import NoticeCardGrid from './NoticeCardGrid';

/** The unexpired notes, then cards. It renders every minute, which the rest of Home must not. */
export default function NoticeboardWithNotes({ cards }) {
  return <NoticeCardGrid cards={[...useNoteCards(), ...cards]} />;
}
