import { useLocale } from '../../context/LocaleContext';
import { useNarration } from '../../hooks/narration/useNarration';
import PageTimeout from './PageTimeout';
import RecipientAvatar from './RecipientAvatar';
import ReplyButton from './ReplyButton';
import ReplyLayout from './ReplyLayout';

export const RESULT_TIMEOUT_MS = 15_000;

const SENT_BADGES = {
  reaction: { icon: 'heart', background: 'reactionBackground' },
  voice: { icon: 'checkmark', background: 'answerBackground' },
  call_request: { icon: 'checkmark', background: 'answerBackground' },
};
const UNSENT_BADGES = {
  sending: { icon: 'paper-plane', background: 'actionBackground', isPulsing: true },
  queued: { icon: 'time', background: 'actionBackground' },
  failed: { icon: 'close', background: 'declineBackground' },
};

function describeReply({ kind, status }, recipient, translate) {
  if (status === 'sending') return { title: translate('prompts.replies.sending') };
  const name = recipient?.displayName ?? translate('prompts.replies.family');
  return {
    title: translate(`prompts.replies.${status}.${kind}`, { name }),
    message: status === 'sent' ? null : translate(`prompts.replies.${status}.advice`, { name }),
  };
}

/** Shows and speaks the status of reply, from useReplySender. activity is as in useNarration. */
export default function ReplyResult({ reply, recipient, activity, header, onClose }) {
  const { translate } = useLocale();
  const { title, message } = describeReply(reply, recipient, translate);
  const badge = UNSENT_BADGES[reply.status] ?? SENT_BADGES[reply.kind];
  const spokenText = [title, message].filter(Boolean).join(' ');
  useNarration({ text: reply.status === 'sending' ? null : spokenText, activity });

  return (
    <ReplyLayout
      header={header}
      renderPicture={(size) => <RecipientAvatar recipient={recipient} size={size} badge={badge} />}
      title={title}
      message={message}
      actions={
        <ReplyButton icon="checkmark" label={translate('prompts.replies.okay')} onPress={onClose} />
      }
    >
      <PageTimeout
        key={reply.status}
        activity={activity}
        timeoutMs={RESULT_TIMEOUT_MS}
        onTimeout={onClose}
      />
    </ReplyLayout>
  );
}
