import { ScrollView, StyleSheet, View } from 'react-native';
import { CuedScrollView, ScaledText, ScreenFrame } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { spacing } from '../../theme';
import VoiceHint from './VoiceHint';

// A longer question in the largest variant would leave too little height for children.
const MAX_SHORT_QUESTION_LENGTH = 24;

function selectQuestionType(question, { isSmall, isTablet }) {
  const isLong = !isTablet && question.length > MAX_SHORT_QUESTION_LENGTH;
  if (isSmall) return { variant: isLong ? 'heading' : 'subtitle', maxScale: isLong ? 1.1 : 1.15 };
  return { variant: isLong ? 'title' : 'prompt', maxScale: 1.15 };
}

/**
 * The content of a FullScreenOverlay that asks one question. children are its subject, and can use
 * flexGrow to fill the free space. actions, such as AnswerButtons, stay on screen.
 * voiceHint and isListening come from useSpokenPrompt.
 */
export default function PromptLayout({ question, voiceHint, isListening, actions, children }) {
  const { isLandscape, isTablet, sizeClass, width, screenPadding } = useLayout();
  const isSmall = sizeClass === 'compact' || (isLandscape && !isTablet);
  const questionBlock = (
    <View style={styles.question}>
      {question ? (
        <ScaledText
          role="heading"
          aria-level={1}
          {...selectQuestionType(question, { isSmall, isTablet })}
          align="center"
          availableWidth={(isLandscape ? width / 2 : width) - 2 * screenPadding}
        >
          {question}
        </ScaledText>
      ) : null}
      {voiceHint ? <VoiceHint text={voiceHint} isListening={isListening} /> : null}
    </View>
  );

  // On a tablet, a subject without a question has the whole width, above its buttons.
  if (isLandscape && (question || !isTablet)) {
    return (
      <ScreenFrame body="fixed" maxWidth={Infinity} contentStyle={styles.centered}>
        <View style={[styles.columns, { maxHeight: width / 2 }]}>
          <CuedScrollView contentContainerStyle={styles.centered}>{children}</CuedScrollView>
          <View style={styles.column}>
            <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.centered}>
              {questionBlock}
            </ScrollView>
            {actions}
          </View>
        </View>
      </ScreenFrame>
    );
  }

  const footer = (
    <>
      {questionBlock}
      {actions}
    </>
  );
  return (
    <ScreenFrame
      body="cued"
      maxWidth={isLandscape ? Infinity : undefined}
      contentStyle={styles.centered}
      footer={footer}
    >
      {children}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: spacing.xl },
  column: { flex: 1 },
  centered: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  question: { gap: spacing.sm, paddingBottom: spacing.md },
});
