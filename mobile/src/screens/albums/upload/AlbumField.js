import { useState } from 'react';
import { BottomSheet, Button, ChoiceGroup, PickerField } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import AlbumTitleSheet from '../AlbumTitleSheet';

/** Chooses one of albums or creates a new one, and calls onChange(albumId). */
export default function AlbumField({ albums, selectedAlbum, error, onChange }) {
  const { translate } = useLocale();
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);
  const label = translate('albums.upload.album');
  const hasAlbums = albums.length > 0;

  function handleChoice(albumId) {
    closeSheet();
    onChange(albumId);
  }

  return (
    <>
      <PickerField
        label={label}
        valueText={hasAlbums ? selectedAlbum?.title : translate('albums.form.newTitle')}
        icon={hasAlbums ? undefined : 'add'}
        error={error}
        onPress={() => setSheetName(hasAlbums ? 'choice' : 'creation')}
      />
      <BottomSheet
        isVisible={sheetName === 'choice'}
        title={label}
        onClose={closeSheet}
        footer={
          <Button
            variant="tinted"
            icon="add"
            label={translate('albums.form.newTitle')}
            onPress={() => setSheetName('creation')}
          />
        }
      >
        <ChoiceGroup
          label={label}
          options={albums.map(({ id, title }) => ({ value: id, label: title }))}
          value={selectedAlbum?.id}
          onChange={handleChoice}
        />
      </BottomSheet>
      {sheetName === 'creation' && <AlbumTitleSheet onCreated={onChange} onClose={closeSheet} />}
    </>
  );
}
