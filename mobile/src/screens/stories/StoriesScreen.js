import { useState } from 'react';
import { AddButton, ScreenFrame, SegmentedControl } from '../../components';
import { useAppNavigation } from '../../context/AppNavigationContext';
import { useLocale } from '../../context/LocaleContext';
import AlbumList from '../albums/AlbumList';
import StoryList from './list/StoryList';

const SEGMENTS = ['stories', 'albums'];

/** A new params.savedAt returns the list to its top, where the story that was just saved is. */
export default function StoriesScreen({ navigation, route }) {
  const { translate } = useLocale();
  const { openRoute } = useAppNavigation();
  const [isCreatingAlbum, setIsCreatingAlbum] = useState(false);
  const { segment = 'stories', savedAt } = route.params ?? {};

  const segmentedControl = (
    <SegmentedControl
      label={translate('stories.list.segmentsLabel')}
      options={SEGMENTS.map((value) => ({
        value,
        label: translate(`stories.list.segments.${value}`),
      }))}
      value={segment}
      onChange={(value) => navigation.setParams({ segment: value })}
    />
  );

  return (
    <ScreenFrame
      body="fixed"
      maxWidth={Infinity}
      title={translate('common.tabs.stories')}
      action={
        <AddButton
          label={translate('stories.list.new')}
          aria-label={translate(`stories.list.newLabels.${segment}`)}
          onPress={() =>
            segment === 'albums' ? setIsCreatingAlbum(true) : openRoute('StoryEditor')
          }
        />
      }
    >
      {segment === 'albums' ? (
        <AlbumList
          header={segmentedControl}
          isCreating={isCreatingAlbum}
          onCloseCreation={() => setIsCreatingAlbum(false)}
        />
      ) : (
        <StoryList key={savedAt} header={segmentedControl} />
      )}
    </ScreenFrame>
  );
}
