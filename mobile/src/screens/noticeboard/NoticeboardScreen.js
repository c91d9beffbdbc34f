import { EmptyState, QueryState, ScreenFrame, ScreenList } from '../../components';
import { useAppNavigation } from '../../context/AppNavigationContext';
import { useLocale } from '../../context/LocaleContext';
import { useNoticeCards } from '../../hooks/noticeboard/useNoticeCards';
import { useAnnounceText } from '../../hooks/ui/useAnnouncement';
import { useAsyncAction } from '../../hooks/ui/useAsyncAction';
import ListNotices from '../editors/ListNotices';
import NoteList from '../sent/NoteList';
import NoticeCardRow from './NoticeCardRow';

export default function NoticeboardScreen() {
  const { translate } = useLocale();
  const { openRoute } = useAppNavigation();
  const { cards, moveCard, ...query } = useNoticeCards();
  const announceText = useAnnounceText();
  const addAction = {
    icon: 'add',
    label: translate('noticeboard.add'),
    onPress: () => openRoute('NoticeCardEditor'),
  };

  const [moveAndAnnounce] = useAsyncAction(async ({ fromIndex, toIndex }) => {
    await moveCard(fromIndex, toIndex);
    announceText(translate('noticeboard.position', { position: toIndex + 1, total: cards.length }));
  });

  function renderCard({ item: card, index }) {
    return (
      <NoticeCardRow
        card={card}
        isFirst={index === 0}
        isLast={index === cards.length - 1}
        onEdit={() => openRoute('NoticeCardEditor', { cardId: card.id })}
        onMove={(offset) => moveAndAnnounce({ fromIndex: index, toIndex: index + offset })}
      />
    );
  }

  const emptyState = (
    <EmptyState
      icon="reader"
      title={translate('noticeboard.empty.title')}
      message={translate('noticeboard.empty.message')}
      action={addAction}
    />
  );

  return (
    <ScreenFrame
      title={translate('noticeboard.title')}
      mainAction={cards.length > 0 && addAction}
      body="fixed"
    >
      <ScreenList
        data={cards}
        keyExtractor={({ id }) => id}
        renderItem={renderCard}
        ListHeaderComponent={
          <ListNotices resourceName="noticeCards">
            <NoteList />
          </ListNotices>
        }
        ListEmptyComponent={<QueryState isEmpty query={query} emptyState={emptyState} />}
      />
    </ScreenFrame>
  );
}
