import { LinkRow, Row, RowGroup, SwitchRow } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { useSnackbar } from '../../../context/SnackbarContext';
import { useDraftActions, useDraftSelector } from '../../../hooks/stories/editor/useEditorDraft';

export default function StoryOptions({ followsAlbum, onAddPhotos }) {
  const { translate } = useLocale();
  const showSnackbar = useSnackbar();
  const draftActions = useDraftActions();
  const featured = useDraftSelector((draft) => draft.featured);
  const canReverse = useDraftSelector((draft) => draft.slideKeys.length > 2);

  function reverseSlides() {
    draftActions.slidesReversed();
    showSnackbar({ message: translate('stories.details.reversed') });
  }

  return (
    <RowGroup note={followsAlbum ? translate('stories.details.followsAlbum') : undefined}>
      {!followsAlbum && (
        <LinkRow icon="add" title={translate('stories.details.addPhotos')} onPress={onAddPhotos} />
      )}
      {canReverse && (
        <Row
          icon="swap-vertical"
          title={translate('stories.details.reverse')}
          onPress={reverseSlides}
        />
      )}
      <SwitchRow
        icon="home"
        title={translate('stories.details.featured')}
        value={featured}
        onChange={(value) => draftActions.fieldsChanged({ featured: value })}
      />
    </RowGroup>
  );
}
