import { useState } from 'react';
import { BottomSheet, FormTextField, SubmitFooter } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { useAlbums } from '../../hooks/albums/useAlbums';
import { useDiscardConfirmation } from '../../hooks/forms/useDiscardGuard';
import { useFieldLimits } from '../../hooks/forms/useFieldLimits';
import { useRequestForm } from '../../hooks/forms/useRequestForm';

/** Renames album. Without one, it creates a group album and calls onCreated(albumId). */
export default function AlbumTitleSheet({ album, onCreated, onClose }) {
  const { translate } = useLocale();
  const { createAlbum, renameAlbum } = useAlbums();
  const limits = useFieldLimits('AlbumWrite');
  const confirmDiscard = useDiscardConfirmation();
  const [baseAlbum] = useState(album);
  const { control, formState, submitForm } = useRequestForm({
    defaultValues: { title: baseAlbum?.title ?? '' },
    async onSubmit(values) {
      const title = values.title.trim();
      const savedAlbum = await (album ? renameAlbum(baseAlbum, title) : createAlbum(title));
      onClose();
      if (!album) onCreated(savedAlbum.id);
    },
  });

  return (
    <BottomSheet
      title={translate(album ? 'albums.form.renameTitle' : 'albums.form.newTitle')}
      confirmClose={formState.isDirty ? confirmDiscard : undefined}
      onClose={onClose}
      footer={
        <SubmitFooter
          control={control}
          label={translate(album ? 'common.save' : 'albums.form.create')}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        control={control}
        name="title"
        limits={limits.title}
        label={translate('albums.form.label')}
        placeholder={translate('albums.form.placeholder')}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </BottomSheet>
  );
}
