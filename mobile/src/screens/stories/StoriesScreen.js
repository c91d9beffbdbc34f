import { Button, ScreenFrame } from '../../components';
import { useAppNavigation } from '../../context/AppNavigationContext';
import { useLocale } from '../../context/LocaleContext';
import StoryList from './list/StoryList';

/** A new params.savedAt returns the list to its top, where the story that was just saved is. */
export default function StoriesScreen({ route }) {
  const { translate } = useLocale();
  const { openRoute } = useAppNavigation();

  return (
    <ScreenFrame
      body="fixed"
      maxWidth={Infinity}
      title={translate('common.tabs.stories')}
      action={
        <Button
          shape="pill"
          icon="add"
          label={translate('stories.list.new')}
          aria-label={translate('stories.list.newLabels.stories')}
          onPress={() => openRoute('StoryEditor')}
        />
      }
    >
      <StoryList key={route.params?.savedAt} />
    </ScreenFrame>
  );
}
