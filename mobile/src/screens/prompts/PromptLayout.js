import { ScrollView, StyleSheet, View } from 'react-native';
import { CuedScrollView, ScaledText, ScreenFrame } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { spacing } from '../../theme';
import VoiceHint from './VoiceHint';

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
          variant={isSmall ? 'subtitle' : 'prompt'}
          align="center"
          maxScale={1.15}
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
