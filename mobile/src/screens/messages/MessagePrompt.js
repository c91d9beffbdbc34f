import { StyleSheet } from 'react-native';
import { ScaledText, SurfaceCard } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { buildIntroduction } from '../../utils/messages/spokenText';
import QuestionPrompt from '../prompts/QuestionPrompt';
import SenderAvatar from './SenderAvatar';

const AVATAR_HEIGHT_FRACTIONS = { phone: 0.25, tablet: 0.38 };

/** Names the sender, and shows nothing of the message before a yes. */
export default function MessagePrompt({ message, onClose }) {
  const { translate } = useLocale();
  const { height, isTablet } = useLayout();
  const avatarSize = Math.round(height * AVATAR_HEIGHT_FRACTIONS[isTablet ? 'tablet' : 'phone']);
  const question = translate('messages.prompt.question');

  return (
    <QuestionPrompt
      question={question}
      spokenText={`${buildIntroduction(message, translate)} ${question}`}
      onAccept={() => onClose('accepted')}
      onDecline={() => onClose('declined')}
      onTimeout={() => onClose('unanswered')}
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
    </QuestionPrompt>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
