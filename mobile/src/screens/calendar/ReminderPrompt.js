import { millisecondsInMinute } from 'date-fns/constants';
import { StyleSheet, View } from 'react-native';
import {
  FullScreenOverlay,
  GradientSurface,
  Icon,
  ScaledText,
  StackedButton,
  SurfaceCard,
} from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { useSpokenPrompt } from '../../hooks/prompts/useSpokenPrompt';
import { useMeasuredSize } from '../../hooks/ui/useMeasuredSize';
import { useTimeout } from '../../hooks/ui/useTimeout';
import { spacing } from '../../theme';
import { describeOccurrence } from '../../utils/calendar/occurrenceText';
import PromptLayout from '../prompts/PromptLayout';

// Longer than a story prompt's timeout, because the senior can be in another room.
const REMINDER_TIMEOUT_MS = 10 * millisecondsInMinute;

/** Ends each sentence with punctuation, at which the speech engine pauses. */
function joinSentences(sentences) {
  return sentences
    .filter(Boolean)
    .map((sentence) => (/[.!?…]$/.test(sentence) ? sentence : `${sentence}.`))
    .join(' ');
}

function ReminderCard({ label, title, dayAndTime, note }) {
  const { shouldStack, isLandscape, isTablet, sizeClass } = useLayout();
  const [{ width }, handleLayout] = useMeasuredSize();
  const isSmall = shouldStack || sizeClass === 'compact' || (isLandscape && !isTablet);
  const textProps = { align: 'center', availableWidth: width - 2 * spacing.xl };

  return (
    <SurfaceCard isPadded={false} onLayout={handleLayout} style={styles.card}>
      <GradientSurface style={styles.subject}>
        {!isSmall && <Icon name="notifications" size={72} color="actionText" />}
        <ScaledText
          variant="heading"
          weight="medium"
          color="actionText"
          maxScale={1.2}
          {...textProps}
        >
          {label}
        </ScaledText>
        <ScaledText
          role="heading"
          aria-level={1}
          variant={isSmall ? 'title' : 'prompt'}
          color="actionText"
          {...textProps}
        >
          {title}
        </ScaledText>
        <ScaledText variant="caption" color="actionText" maxScale={1.3} {...textProps}>
          {dayAndTime}
        </ScaledText>
      </GradientSurface>
      {note ? (
        <ScaledText variant="heading" weight="regular" style={styles.note} {...textProps}>
          {note}
        </ScaledText>
      ) : null}
    </SurfaceCard>
  );
}

export default function ReminderPrompt({ occurrence, nowMs, onClose }) {
  const locale = useLocale();
  const label = locale.translate('calendar.reminder.label');
  const { title, note } = occurrence;
  const { dayAndTime } = describeOccurrence(occurrence, nowMs, locale);
  const { voiceHint, isListening } = useSpokenPrompt({
    text: joinSentences([label, title, dayAndTime, note]),
    vocabulary: 'acknowledge',
    onAccept: onClose,
  });
  useTimeout(onClose, REMINDER_TIMEOUT_MS);

  const actions = (
    <View style={styles.actions}>
      <StackedButton
        shape="answer"
        variant="outline"
        icon="checkmark"
        label={locale.translate('calendar.reminder.dismiss')}
        onPress={onClose}
      />
    </View>
  );

  return (
    <FullScreenOverlay label={label}>
      <PromptLayout voiceHint={voiceHint} isListening={isListening} actions={actions}>
        <ReminderCard label={label} title={title} dayAndTime={dayAndTime} note={note} />
      </PromptLayout>
    </FullScreenOverlay>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  subject: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  note: { padding: spacing.xl },
  actions: { flexDirection: 'row' },
});
