import { AnswerButtons, FullScreenOverlay } from '../../components';
import { useSpokenPrompt } from '../../hooks/prompts/useSpokenPrompt';
import PromptLayout from './PromptLayout';

/** Shows question beside children, speaks spokenText, and takes Yes or No by button or voice. */
export default function QuestionPrompt({
  question,
  spokenText = question,
  onAccept,
  onDecline,
  onTimeout = onDecline,
  children,
}) {
  const answers = { onAccept, onDecline };
  const { isListening, voiceHint } = useSpokenPrompt({ text: spokenText, onTimeout, ...answers });

  return (
    <FullScreenOverlay label={question} onBack={onDecline}>
      <PromptLayout
        question={question}
        voiceHint={voiceHint}
        isListening={isListening}
        actions={<AnswerButtons {...answers} />}
      >
        {children}
      </PromptLayout>
    </FullScreenOverlay>
  );
}
