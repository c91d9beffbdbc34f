import { LinkRow, RowGroup, SwitchRow } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { useDraftActions, useDraftSelector } from '../../../hooks/stories/editor/useEditorDraft';

export default function StoryOptions({ followsAlbum, onAddPhotos }) {
  const { translate } = useLocale();
  const draftActions = useDraftActions();
  const featured = useDraftSelector((draft) => draft.featured);

  return (
    <RowGroup note={followsAlbum ? translate('stories.details.followsAlbum') : undefined}>
      {!followsAlbum && (
        <LinkRow icon="add" title={translate('stories.details.addPhotos')} onPress={onAddPhotos} />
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
