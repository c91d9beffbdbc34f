import { Controller } from 'react-hook-form';
import {
  FormTextField,
  Row,
  RowGroup,
  ScaledText,
  SurfaceCard,
  SwitchRow,
} from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { useEditorForm } from '../../../hooks/forms/useEditorForm';
import { useFieldLimits } from '../../../hooks/forms/useFieldLimits';
import { useSenders } from '../../../hooks/messages/useSenders';
import EditorFrame from '../../editors/EditorFrame';
import MessageBody from '../MessageBody';

function SenderDetails({ sender: { displayNumber, latestExcerpt } }) {
  const { translate } = useLocale();
  return (
    <>
      <RowGroup>
        <Row icon="call" title={displayNumber} />
      </RowGroup>
      {Boolean(latestExcerpt) && (
        <SurfaceCard>
          <ScaledText weight="semibold">{translate('messages.editor.latest')}</ScaledText>
          <MessageBody body={latestExcerpt} textVariant="secondary" />
        </SurfaceCard>
      )}
    </>
  );
}

/** Names or blocks params.sender, or a number that the user types. */
export default function SenderEditorScreen({ route }) {
  const row = route.params?.sender;
  const { translate } = useLocale();
  const limits = useFieldLimits('SenderWrite');
  const { saveSender, deleteSender } = useSenders();

  const form = useEditorForm({
    draftKey: `sender:${row?.id ?? 'new'}`,
    row,
    buildValues: (sender) => ({
      phoneNumber: sender?.phoneNumber ?? '',
      name: sender?.name ?? '',
      isBlocked: sender?.isBlocked ?? false,
    }),
    errorField: row ? 'root' : 'phoneNumber',
    onSubmit: (values, sender) =>
      saveSender({ ...values, name: values.name.trim() || null }, sender),
  });
  const sender = form.baseRow;
  // A sender with messages stays, so that the messages keep their number.
  const deletion = sender?.latestExcerpt === null && {
    label: translate('messages.editor.delete'),
    question: translate('messages.editor.deleteQuestion'),
    onDelete: () => deleteSender(sender),
  };

  function validateName(name, { isBlocked }) {
    return Boolean(sender || isBlocked || name.trim()) || translate('messages.editor.nameRequired');
  }

  return (
    <EditorFrame
      title={translate(sender ? 'messages.editor.title' : 'messages.senders.add')}
      form={form}
      saveLabel={translate('common.save')}
      savedMessage={translate('messages.editor.saved')}
      deletion={deletion}
    >
      {sender ? (
        <SenderDetails sender={sender} />
      ) : (
        <FormTextField
          control={form.control}
          name="phoneNumber"
          limits={limits.phoneNumber}
          label={translate('messages.editor.number')}
          hint={translate('messages.editor.numberHint')}
          inputMode="tel"
        />
      )}
      <FormTextField
        control={form.control}
        name="name"
        limits={limits.name}
        validate={validateName}
        label={translate('messages.editor.name')}
        hint={translate('messages.editor.nameHint')}
        autoCapitalize="words"
      />
      <Controller
        control={form.control}
        name="isBlocked"
        rules={{ deps: 'name' }}
        render={({ field: { value, onChange } }) => (
          <RowGroup note={translate('messages.editor.blockNote')}>
            <SwitchRow
              icon="ban"
              tone="danger"
              title={translate('messages.editor.block')}
              value={value}
              onChange={onChange}
            />
          </RowGroup>
        )}
      />
    </EditorFrame>
  );
}
