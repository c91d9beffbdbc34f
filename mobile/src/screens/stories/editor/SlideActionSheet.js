import { BottomSheet, Row, RowGroup } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { useSnackbar } from '../../../context/SnackbarContext';
import { useDraftActions, useDraftSelector } from '../../../hooks/stories/editor/useEditorDraft';
import { useMoveSlide, useSlideMoves } from '../../../hooks/stories/editor/useSlideMoves';
import PositionField from './PositionField';

// With no more slides than this, one of the listed moves reaches nearly every position.
const MAX_COUNT_WITHOUT_POSITION = 4;

export default function SlideActionSheet({ slideKey, followsAlbum, onClose }) {
  const { translate } = useLocale();
  const showSnackbar = useSnackbar();
  const draftActions = useDraftActions();
  const moveSlide = useMoveSlide();
  const slideKeys = useDraftSelector((draft) => draft.slideKeys);
  const slide = useDraftSelector((draft) => draft.slidesByKey[slideKey]);
  const albumId = useDraftSelector((draft) => draft.album.id);
  const canRemove = !followsAlbum || slide.mediaItem?.albumId !== albumId;
  const index = slideKeys.indexOf(slideKey);
  const moves = useSlideMoves(slideKey, index);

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

  function closeAndRun(action) {
    onClose();
    action();
  }

  return (
    <BottomSheet
      title={translate('stories.itemNames.photo', { number: index + 1 })}
      onClose={onClose}
    >
      {slideKeys.length > MAX_COUNT_WITHOUT_POSITION && (
        <PositionField
          slideCount={slideKeys.length}
          onMove={(targetIndex) => closeAndRun(() => moveSlide(slideKey, targetIndex))}
        />
      )}
      <RowGroup note={canRemove ? undefined : translate('stories.slides.notRemovable')}>
        {moves.map(({ name, icon, label, onPress }) => (
          <Row key={name} icon={icon} title={label} onPress={() => closeAndRun(onPress)} />
        ))}
        <Row
          icon="trash"
          tone="danger"
          title={translate('stories.slides.remove')}
          isDisabled={!canRemove}
          onPress={() => closeAndRun(removeSlide)}
        />
      </RowGroup>
    </BottomSheet>
  );
}
