import { StackActions } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { FieldError, ScreenFrame } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { useGroup } from '../../hooks/account/useGroup';
import { useDiscardGuard } from '../../hooks/forms/useDiscardGuard';
import { useFieldLimits } from '../../hooks/forms/useFieldLimits';
import { useMediaImport } from '../../hooks/send/useMediaImport';
import { useSendDraft } from '../../hooks/send/useSendDraft';
import { useSubmitSendDraft } from '../../hooks/send/useSubmitSendDraft';
import { hasMessage, hasUnsavedContent } from '../../utils/send/sendDraft';
import { countCharacters } from '../../utils/text';
import MemberAvatar from '../shared/MemberAvatar';
import RecorderSheet from '../stories/recorder/RecorderSheet';
import MessageRow from './MessageRow';
import NoteDuration from './NoteDuration';
import SendGrid from './SendGrid';

const WIDE_MAX_WIDTH = 960;
// The footer does not scroll, so its error grows less than other text.
const MAX_ERROR_SCALE = 1.2;

function describeSendButton({ slides, text, recording }, translate) {
  if (slides.length === 0) {
    if (text.trim()) return translate('send.submit.note');
    return translate(recording ? 'send.submit.voice' : 'send.submit.empty');
  }
  const kinds = new Set(slides.map((slide) => (slide.mediaItem ?? slide.sourceItem).kind));
  const [kind] = kinds.size === 1 ? kinds : ['mixed'];
  return translate(`send.submit.${kind}`, { count: slides.length });
}

/** params.sharedContent is `{text, mediaItems}` from another app, and is added to the draft once. */
export default function SendScreen({ navigation, route }) {
  const { translate } = useLocale();
  const { isTablet, isShort, shouldStack, isSmall } = useLayout();
  const showSnackbar = useSnackbar();
  const { senior } = useGroup();
  const { draft, actions, hasSaveFailed, clearDraft, flushDraft } = useSendDraft();
  const { allowRemoval } = useDiscardGuard(hasUnsavedContent(draft), clearDraft);
  const { openCamera, openPicker, isImporting } = useMediaImport(actions.contentImported);
  const [isRecorderOpen, setIsRecorderOpen] = useState(false);
  const isNote = draft.slides.length === 0;
  const noteLimits = useFieldLimits('NoteWrite').text;
  const captionLimits = useFieldLimits('SlideWrite').caption;
  const { maxLength } = isNote ? noteLimits : captionLimits;
  const { maxItems } = useFieldLimits('StoryWrite').slides;

  const sharedContent = route.params?.sharedContent;
  const [isOpenedByShare] = useState(Boolean(sharedContent));
  useEffect(() => {
    if (!sharedContent) return;
    actions.contentImported(sharedContent);
    navigation.setParams({ sharedContent: undefined });
  }, [sharedContent, actions, navigation]);

  const [submitDraft, isSending] = useSubmitSendDraft(async (failures) => {
    await clearDraft();
    allowRemoval();
    const failureCodes = failures.map(({ code }) => code);
    // With a target, this route is replaced even when another has opened above it meanwhile.
    const target = navigation.getState().key;
    navigation.dispatch({ ...StackActions.replace('Sent', { failureCodes }), target });
  });

  function handleSend() {
    if (draft.slides.length > maxItems) {
      showSnackbar({ tone: 'danger', message: translate('stories.photos.limit', { maxItems }) });
      return;
    }
    Keyboard.dismiss();
    submitDraft(draft);
  }

  function openRecorder() {
    Keyboard.dismiss();
    setIsRecorderOpen(true);
  }

  function changeRecording(recording) {
    actions.fieldsChanged({ recording });
    // The app can be in the background by now, where the draft's save timer does not run.
    flushDraft();
  }

  const length = countCharacters(draft.text);
  const isTooLong = length > maxLength;
  const isValid = (!isNote || hasMessage(draft)) && !isTooLong;
  const hasAvatar = senior && !shouldStack && !isSmall;
  const footer = (
    <>
      {isTooLong && (
        <FieldError
          message={translate('send.tooLong', { length, maxLength })}
          maxScale={MAX_ERROR_SCALE}
        />
      )}
      {isNote && isValid && (
        <NoteDuration
          dayCount={draft.dayCount}
          onChange={(dayCount) => actions.fieldsChanged({ dayCount })}
        />
      )}
      <MessageRow
        draft={draft}
        isDisabled={isSending}
        onChangeText={(text) => actions.fieldsChanged({ text })}
        onRecord={openRecorder}
      />
    </>
  );

  return (
    <ScreenFrame
      body="fixed"
      maxWidth={isTablet || isShort ? WIDE_MAX_WIDTH : undefined}
      title={
        senior ? translate('send.title', { name: senior.displayName }) : translate('send.untitled')
      }
      action={hasAvatar && <MemberAvatar member={senior} />}
      footer={footer}
      mainAction={{
        icon: 'paper-plane',
        label: describeSendButton(draft, translate),
        isDisabled: !isValid || isImporting,
        isLoading: isSending,
        onPress: handleSend,
      }}
    >
      <SendGrid
        selectedSlides={draft.slides}
        importedSlides={draft.importedSlides}
        asksPermission={!isOpenedByShare}
        hasSaveFailed={hasSaveFailed}
        isBusy={isSending || isImporting}
        onToggle={actions.slideToggled}
        onOpenCamera={openCamera}
        onOpenPicker={openPicker}
      />
      {isRecorderOpen && (
        <RecorderSheet
          recording={draft.recording}
          script={draft.text.trim()}
          slide={draft.slides[0]}
          isMessage
          onChange={changeRecording}
          onClose={() => setIsRecorderOpen(false)}
        />
      )}
    </ScreenFrame>
  );
}
