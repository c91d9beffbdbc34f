import { useWatch } from 'react-hook-form';
import { FieldFrame, FormTextField } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { useEditorForm } from '../../hooks/forms/useEditorForm';
import { useFieldLimits } from '../../hooks/forms/useFieldLimits';
import { useNoticeCards } from '../../hooks/noticeboard/useNoticeCards';
import EditorFrame from '../editors/EditorFrame';
import NoticeCardTile from '../home/NoticeCardTile';

function CardPreview({ control }) {
  const { translate } = useLocale();
  const { label, value } = useWatch({ control });
  return (
    <FieldFrame label={translate('noticeboard.editor.preview')}>
      <NoticeCardTile
        label={label.trim() || translate('noticeboard.editor.label')}
        value={value.trim() || translate('noticeboard.editor.value')}
      />
    </FieldFrame>
  );
}

/** Adds a card, or edits the one with params.cardId. */
export default function NoticeCardEditorScreen({ route }) {
  const { cardId } = route.params ?? {};
  const { translate } = useLocale();
  const limits = useFieldLimits('NoticeCardWrite');
  const { cards, saveCard, deleteCard } = useNoticeCards();

  const form = useEditorForm({
    draftKey: `noticeCard:${cardId ?? 'new'}`,
    row: cards.find(({ id }) => id === cardId),
    buildValues: (card) => ({ label: card?.label ?? '', value: card?.value ?? '' }),
    onSubmit: ({ label, value }, card) =>
      saveCard({ label: label.trim(), value: value.trim() }, card),
  });
  const card = form.baseRow;
  const deletion = card && {
    label: translate('noticeboard.editor.delete'),
    question: translate('noticeboard.editor.deleteQuestion'),
    message: translate('noticeboard.editor.deleteMessage', { label: card.label }),
    onDelete: () => deleteCard(card.id, card),
  };

  return (
    <EditorFrame
      title={translate(card ? 'noticeboard.editor.editTitle' : 'noticeboard.editor.newTitle')}
      form={form}
      saveLabel={translate('noticeboard.editor.save')}
      savedMessage={translate('noticeboard.editor.saved')}
      deletion={deletion}
    >
      <FormTextField
        control={form.control}
        name="label"
        limits={{ ...limits.label, minLength: 1 }}
        label={translate('noticeboard.editor.label')}
        hint={translate('noticeboard.editor.labelHint')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('value')}
      />
      <FormTextField
        multiline
        control={form.control}
        name="value"
        limits={{ ...limits.value, minLength: 1 }}
        label={translate('noticeboard.editor.value')}
        hint={translate('noticeboard.editor.valueHint')}
      />
      <CardPreview control={form.control} />
    </EditorFrame>
  );
}
