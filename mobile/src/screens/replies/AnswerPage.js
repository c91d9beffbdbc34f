import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../context/LocaleContext';
import { PaletteProvider, usePalette } from '../../context/PaletteContext';
import { useReplyRecipient } from '../../hooks/exchange/useReplyRecipient';
import { useReplySender } from '../../hooks/exchange/useReplySender';
import { useNarration } from '../../hooks/narration/useNarration';
import { useStoryReaction } from '../../hooks/stories/useStoryReaction';
import { useKeepAwake } from '../../hooks/ui/useKeepAwake';
import CoverPhoto from '../shared/CoverPhoto';
import PageTimeout from './PageTimeout';
import RecipientAvatar from './RecipientAvatar';
import ReplyButton from './ReplyButton';
import ReplyLayout from './ReplyLayout';
import ReplyResult from './ReplyResult';
import VoiceReply from './VoiceReply';

export const ANSWER_TIMEOUT_MS = 15_000;
const ACTIVITY = 'story';

/** The story's cover as a tilted print, with the recipient's avatar over its corner. */
function Collage({ cover, recipient, size }) {
  const printStyle = {
    width: size * 0.62,
    height: size * 0.78,
    borderWidth: Math.round(size * 0.02),
    borderRadius: size * 0.06,
    borderColor: usePalette().printBorder,
  };
  return (
    <View style={{ width: size, height: size }}>
      <CoverPhoto
        mediaItem={cover}
        rendition="poster"
        contentFit="cover"
        style={[styles.print, printStyle]}
      />
      <View style={styles.avatar}>
        <RecipientAvatar recipient={recipient} size={Math.round(size * 0.58)} />
      </View>
    </View>
  );
}

function QuestionStep({ cover, recipient, header, answers, onTimeout }) {
  const { translate } = useLocale();
  const question = recipient
    ? translate('prompts.replies.question', { name: recipient.displayName })
    : translate('prompts.replies.familyQuestion');
  useNarration({ text: question, activity: ACTIVITY });

  return (
    <ReplyLayout
      header={header}
      renderPicture={(size) => <Collage cover={cover} recipient={recipient} size={size} />}
      title={question}
      actions={answers}
    >
      <PageTimeout activity={ACTIVITY} timeoutMs={ANSWER_TIMEOUT_MS} onTimeout={onTimeout} />
    </ReplyLayout>
  );
}

/**
 * "Answer Claire?", the last page of a story on the senior's device. It calls onFinish after an
 * answer, and when left untouched.
 */
export default function AnswerPage({ story, exitButton, onFinish }) {
  const { translate } = useLocale();
  const { recipient, canRecord } = useReplyRecipient(story.authorId);
  const { reply, sendCallRequest, sendVoiceReply, trackWrite } = useReplySender({
    storyId: story.id,
  });
  const { sendReaction } = useStoryReaction(story.id);
  const [isRecorderOpen, setIsRecorderOpen] = useState(false);
  useKeepAwake('answer-page', true);

  function renderStep() {
    const stepProps = { recipient, activity: ACTIVITY, header: exitButton };
    if (reply) return <ReplyResult {...stepProps} reply={reply} onClose={onFinish} />;
    if (isRecorderOpen) {
      const closeRecorder = () => setIsRecorderOpen(false);
      return <VoiceReply {...stepProps} onSend={sendVoiceReply} onCancel={closeRecorder} />;
    }
    const answers = (
      <>
        <ReplyButton
          variant="reaction"
          icon="heart"
          label={translate('prompts.replies.actions.reaction')}
          onPress={() => trackWrite('reaction', sendReaction)}
        />
        {canRecord && (
          <ReplyButton
            icon="mic"
            label={translate('prompts.replies.actions.voice')}
            onPress={() => setIsRecorderOpen(true)}
          />
        )}
        <ReplyButton
          variant="success"
          icon="call"
          label={translate('prompts.replies.actions.call_request')}
          onPress={sendCallRequest}
        />
      </>
    );
    return (
      <QuestionStep {...stepProps} cover={story.cover} answers={answers} onTimeout={onFinish} />
    );
  }

  return <PaletteProvider theme="dark">{renderStep()}</PaletteProvider>;
}

const styles = StyleSheet.create({
  print: { position: 'absolute', top: '6%', left: '4%', transform: [{ rotate: '-7deg' }] },
  avatar: { position: 'absolute', right: 0, bottom: '10%' },
});
