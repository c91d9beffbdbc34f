import { Banner, Button } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { useFieldLimits } from '../../../hooks/forms/useFieldLimits';
import {
  useDraftActions,
  useDraftSelector,
  useDraftStorage,
} from '../../../hooks/stories/editor/useEditorDraft';
import { useDeviceMinute } from '../../../hooks/ui/useDeviceMinute';
import { suggestTitle } from '../../../utils/stories/storyTitle';
import RecordingButton from '../recorder/RecordingButton';
import DraftTextField from './DraftTextField';

function StoryField({ name, ...fieldProps }) {
  const { translate } = useLocale();
  const draftActions = useDraftActions();
  return (
    <DraftTextField
      label={translate(`stories.details.labels.${name}`)}
      placeholder={translate(`stories.details.placeholders.${name}`)}
      limits={useFieldLimits('StoryWrite')[name]}
      value={useDraftSelector((draft) => draft[name])}
      onChangeText={(text) => draftActions.fieldsChanged({ [name]: text })}
      {...fieldProps}
    />
  );
}

function selectLeadingText({ mode, narration, slideKeys, slidesByKey }) {
  if (mode === 'album') return narration;
  return slidesByKey[slideKeys.find((key) => slidesByKey[key].caption.trim())]?.caption ?? '';
}

/** While the title is empty, offers one from the story's text, its album or today's date. */
function TitleSuggestion() {
  const { translate, formatDate } = useLocale();
  const now = useDeviceMinute();
  const draftActions = useDraftActions();
  const title = useDraftSelector((draft) =>
    draft.title.trim()
      ? null
      : suggestTitle(selectLeadingText(draft), draft.album.title ?? formatDate(now)),
  );
  if (!title) return null;
  return (
    <Button
      variant="tinted"
      shape="compact"
      label={translate('send.suggestedTitle', { title })}
      onPress={() => draftActions.fieldsChanged({ title })}
    />
  );
}

/** The title and, for a whole-album story, the narration and its recording. */
export default function StoryFields({ isSubmitted, onRecord }) {
  const { translate } = useLocale();
  const { hasSaveFailed } = useDraftStorage();
  const isWholeAlbum = useDraftSelector((draft) => draft.mode === 'album');
  const recording = useDraftSelector((draft) => draft.recording);
  return (
    <>
      {hasSaveFailed && <Banner message={translate('stories.drafts.notStored')} />}
      <StoryField name="title" isSubmitted={isSubmitted} returnKeyType="done" />
      <TitleSuggestion />
      {isWholeAlbum && <StoryField name="narration" multiline />}
      {isWholeAlbum && <RecordingButton recording={recording} onPress={onRecord} />}
    </>
  );
}
