import { useAppNavigation } from '../../context/AppNavigationContext';
import { useLocale } from '../../context/LocaleContext';
import { useSession } from '../../context/SessionContext';

/** Returns the ways to use an album, each as the props of a Button or of an ActionSheet action. */
export function useAlbumActions(albumId, hasItems) {
  const { translate } = useLocale();
  const { openRoute } = useAppNavigation();
  const { isSenior } = useSession();
  const storyAction = {
    icon: 'book',
    label: translate('albums.album.makeStory'),
    isDisabled: !hasItems,
    onPress: () => openRoute('StoryEditor', { albumId }),
  };
  const linkAction = {
    icon: 'link',
    label: translate('albums.link.title'),
    onPress: () => openRoute('UploadLink', { albumId }),
  };
  return isSenior ? [storyAction] : [storyAction, linkAction];
}
