import { ActionSheet } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { useSnackbar } from '../../../context/SnackbarContext';
import { useDraftActions, useDraftSelector } from '../../../hooks/stories/editor/useEditorDraft';

export default function SlideActionSheet({ slideKey, followsAlbum, onClose }) {
  const { translate } = useLocale();
  const showSnackbar = useSnackbar();
  const draftActions = useDraftActions();
  const slideKeys = useDraftSelector((draft) => draft.slideKeys);
  const slide = useDraftSelector((draft) => draft.slidesByKey[slideKey]);
  const albumId = useDraftSelector((draft) => draft.album.id);
  const canRemove = !followsAlbum || slide.mediaItem?.albumId !== albumId;
  const index = slideKeys.indexOf(slideKey);
  const lastIndex = slideKeys.length - 1;

  function removeSlide() {
    draftActions.slidesRemoved([slideKey]);
    showSnackbar({
      message: translate('stories.slides.removed'),
      action: {
        label: translate('stories.slides.undo'),
        onPress: () => draftActions.slidesAdded({ slides: [slide], index }),
      },
    });
  }

  const actions = [
    {
      icon: 'arrow-up',
      label: translate('stories.slides.moveFirst'),
      isDisabled: index === 0,
      onPress: () => draftActions.slideMoved({ key: slideKey, index: 0 }),
    },
    {
      icon: 'arrow-down',
      label: translate('stories.slides.moveLast'),
      isDisabled: index === lastIndex,
      onPress: () => draftActions.slideMoved({ key: slideKey, index: lastIndex }),
    },
    canRemove && {
      icon: 'trash',
      label: translate('stories.slides.remove'),
      isDestructive: true,
      onPress: removeSlide,
    },
  ];

  return (
    <ActionSheet
      title={translate('stories.itemNames.photo', { number: index + 1 })}
      actions={actions.filter(Boolean)}
      onClose={onClose}
    />
  );
}
