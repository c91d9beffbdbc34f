import { millisecondsInMinute } from 'date-fns/constants';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FullScreenOverlay, StackedButton } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { useSpokenPrompt } from '../../hooks/prompts/useSpokenPrompt';
import { useIsForeground } from '../../hooks/ui/useIsForeground';
import { useTimeout } from '../../hooks/ui/useTimeout';
import { describeOccurrence } from '../../utils/calendar/occurrenceText';
import { joinSentences } from '../../utils/text';
import PromptLayout from '../prompts/PromptLayout';
import PromptSubject from '../prompts/PromptSubject';

// Longer than a story prompt's timeout, because the senior can be in another room.
const REMINDER_TIMEOUT_MS = 10 * millisecondsInMinute;

export default function ReminderPrompt({ occurrence, nowMs, hasMoved, onAcknowledge, onTimeout }) {
  const locale = useLocale();
  const label = locale.translate('calendar.reminder.label');
  const movedText = hasMoved && locale.translate('calendar.reminder.moved');
  const { title, note } = occurrence;
  const { dayAndTime } = describeOccurrence(occurrence, nowMs, locale);
  // Computed once, because a changed text restarts the speech: "Tomorrow" becomes "Today" at
  // midnight.
  const [spokenText] = useState(() => joinSentences([label, title, movedText, dayAndTime, note]));
  const { voiceHint, isListening } = useSpokenPrompt({
    text: spokenText,
    vocabulary: 'acknowledge',
    onAccept: onAcknowledge,
  });
  useTimeout(onTimeout, useIsForeground() ? REMINDER_TIMEOUT_MS : null);

  const actions = (
    <View style={styles.actions}>
      <StackedButton
        shape="answer"
        variant="primary"
        icon="checkmark"
        label={locale.translate('calendar.reminder.dismiss')}
        onPress={onAcknowledge}
      />
    </View>
  );

  return (
    <FullScreenOverlay label={label}>
      <PromptLayout voiceHint={voiceHint} isListening={isListening} actions={actions}>
        <PromptSubject
          icon="notifications"
          badge={hasMoved && { icon: 'swap-horizontal', tone: 'warning', label: movedText }}
          caption={dayAndTime}
          title={title}
          note={note}
        />
      </PromptLayout>
    </FullScreenOverlay>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
});
