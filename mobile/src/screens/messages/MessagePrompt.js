import { StyleSheet } from 'react-native';
import { AnswerButtons, FullScreenOverlay, ScaledText, SurfaceCard } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { useSpokenPrompt } from '../../hooks/prompts/useSpokenPrompt';
import { buildIntroduction } from '../../utils/messages/spokenText';
import PromptLayout from '../prompts/PromptLayout';
import SenderAvatar from './SenderAvatar';

const AVATAR_HEIGHT_FRACTIONS = { phone: 0.25, tablet: 0.38 };

/** Names the sender, and shows nothing of the message before a yes. */
export default function MessagePrompt({ message, onClose }) {
  const { translate } = useLocale();
  const { height, isTablet } = useLayout();
  const avatarSize = Math.round(height * AVATAR_HEIGHT_FRACTIONS[isTablet ? 'tablet' : 'phone']);
  const question = translate('messages.prompt.question');
  const answers = { onAccept: () => onClose('accepted'), onDecline: () => onClose('declined') };
  const { isListening, voiceHint } = useSpokenPrompt({
    text: `${buildIntroduction(message, translate)} ${question}`,
    onTimeout: () => onClose('unanswered'),
    ...answers,
  });

  return (
    <FullScreenOverlay label={question} onBack={answers.onDecline}>
      <PromptLayout
        question={question}
        voiceHint={voiceHint}
        isListening={isListening}
        actions={<AnswerButtons {...answers} />}
      >
        <SurfaceCard style={styles.card}>
          <SenderAvatar sender={message.sender} size={avatarSize} hasRing />
          <ScaledText variant="title" align="center" maxScale={1.15}>
            {message.sender.name ?? translate('messages.unknownSender')}
          </ScaledText>
          <ScaledText
            variant="heading"
            weight="regular"
            color="secondaryText"
            align="center"
            maxScale={1.2}
          >
            {translate('messages.prompt.subject')}
          </ScaledText>
        </SurfaceCard>
      </PromptLayout>
    </FullScreenOverlay>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
