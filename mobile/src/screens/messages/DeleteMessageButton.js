import { useLocale } from '../../context/LocaleContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { useMessageDeletion } from '../../hooks/messages/useMessages';
import OnlineActionButton from '../shared/OnlineActionButton';

export default function DeleteMessageButton({ message: { id, sender } }) {
  const { translate } = useLocale();
  const showSnackbar = useSnackbar();
  const deleteMessage = useMessageDeletion();
  const name = sender.name ?? sender.displayNumber;

  async function deleteAndConfirm() {
    await deleteMessage(id);
    showSnackbar({ message: translate('messages.deletion.done') });
  }

  return (
    <OnlineActionButton
      variant="dangerTinted"
      shape="pill"
      icon="trash"
      label={translate('common.delete')}
      aria-label={translate('messages.deletion.label', { name })}
      confirmation={{
        title: translate('messages.deletion.question'),
        message: translate('messages.deletion.message', { name }),
        confirmLabel: translate('common.delete'),
        isDestructive: true,
      }}
      action={deleteAndConfirm}
    />
  );
}
