import { useState } from 'react';
import { Banner, EmptyState, QueryState, ScreenFrame, ScreenList } from '../../components';
import { useAppNavigation } from '../../context/AppNavigationContext';
import { useLocale } from '../../context/LocaleContext';
import { useRecordingToggle } from '../../hooks/media/useRecordingToggle';
import { useSentItems } from '../../hooks/send/useSentItems';
import ListNotices from '../editors/ListNotices';
import StoryActionSheet from '../stories/list/StoryActionSheet';
import NoteCard from './NoteCard';
import SentStoryCard from './SentStoryCard';

/**
 * The user's stories and notes, each with its state. The Send screen passes params.failureCodes,
 * which has the reason for each photo that it left out.
 */
export default function SentScreen({ navigation, route }) {
  const { translate, describeError } = useLocale();
  const { returnHome } = useAppNavigation();
  const { items, ...query } = useSentItems();
  const playback = useRecordingToggle();
  const { failureCodes } = route.params ?? {};
  const [menuStoryId, setMenuStoryId] = useState(null);
  const menuStory = items.find(({ id }) => id === menuStoryId)?.story;

  const header = (
    <ListNotices resourceName="notes" status="conflict">
      {failureCodes?.length > 0 && (
        <Banner
          message={translate('send.leftOut', {
            count: failureCodes.length,
            reason: describeError({ code: failureCodes[0] }),
          })}
        />
      )}
    </ListNotices>
  );
  const emptyState = (
    <EmptyState
      icon="paper-plane"
      message={translate('send.sent.empty')}
      action={{ label: translate('send.untitled'), onPress: () => navigation.replace('Send') }}
    />
  );

  return (
    <ScreenFrame
      body="fixed"
      title={translate('send.sent.title')}
      mainAction={
        failureCodes && items.length > 0 && { label: translate('common.done'), onPress: returnHome }
      }
    >
      <ScreenList
        data={items}
        keyExtractor={({ id }) => id}
        getItemType={({ note }) => (note ? 'note' : 'story')}
        renderItem={({ item: { id, note, story, sentAtMs }, index }) =>
          note ? (
            <NoteCard key={id} note={note} playback={playback} />
          ) : (
            <SentStoryCard
              story={story}
              sentAtMs={sentAtMs}
              isLatest={index === 0}
              onOpenMenu={setMenuStoryId}
            />
          )
        }
        ListHeaderComponent={header}
        ListEmptyComponent={<QueryState isEmpty query={query} emptyState={emptyState} />}
      />
      {menuStory && <StoryActionSheet story={menuStory} onClose={() => setMenuStoryId(null)} />}
    </ScreenFrame>
  );
}
