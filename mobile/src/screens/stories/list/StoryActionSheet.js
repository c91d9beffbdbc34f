import { ActionSheet } from '../../../components';
import { useAppNavigation } from '../../../context/AppNavigationContext';
import { useLocale } from '../../../context/LocaleContext';
import { useSnackbar } from '../../../context/SnackbarContext';
import { useIsAuthorOrOwner } from '../../../hooks/account/useIsAuthorOrOwner';
import { useStoryActions } from '../../../hooks/stories/useStoryActions';
import { useConfirmedAction } from '../../../hooks/ui/useConfirmedAction';

export default function StoryActionSheet({ story, onClose }) {
  const { translate } = useLocale();
  const { openRoute } = useAppNavigation();
  const showSnackbar = useSnackbar();
  const { deleteStory } = useStoryActions();
  const canEdit = useIsAuthorOrOwner(story.authorId);
  const { id: storyId, title } = story;

  const [confirmDeletion] = useConfirmedAction(
    {
      title: translate('stories.list.deleteTitle'),
      message: translate('stories.list.deleteMessage', { title }),
      confirmLabel: translate('stories.list.deleteConfirm'),
      icon: 'trash',
      isDestructive: true,
    },
    async () => {
      await deleteStory(storyId);
      showSnackbar({ message: translate('stories.list.deleted') });
    },
  );

  const actions = [
    story.cover && {
      icon: 'play',
      label: translate('stories.list.play'),
      onPress: () => openRoute('StoryPlayer', { storyId, trigger: 'manual' }),
    },
    canEdit && {
      icon: 'create',
      label: translate('common.edit'),
      onPress: () => openRoute('StoryEditor', { storyId }),
    },
    {
      icon: 'alarm',
      label: translate('stories.list.schedule'),
      onPress: () => openRoute('ScheduleEditor', { storyId }),
    },
    canEdit && {
      icon: 'trash',
      label: translate('common.delete'),
      isDestructive: true,
      onPress: confirmDeletion,
    },
  ];

  return <ActionSheet title={title} actions={actions.filter(Boolean)} onClose={onClose} />;
}
