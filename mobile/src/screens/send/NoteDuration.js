import { differenceInHours } from 'date-fns';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { BasePressable, ChoiceSheet, Icon, IconText } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { useGroupTimeZone } from '../../hooks/calendar/useGroupTimeZone';
import { useCurrentMinute } from '../../hooks/ui/useCurrentMinute';
import { spacing } from '../../theme';
import { convertToDisplayTime, convertToWallClock } from '../../utils/calendar/wallClock';
import { computeNoteExpiry, NOTE_DAY_COUNTS } from '../../utils/send/sendDraft';

// With fewer hours before expiry, the senior is probably asleep, so the sender gets a warning.
const MIN_REMAINING_HOURS = 3;

/** Says how long a note is shown, and lets the sender choose longer. */
export default function NoteDuration({ dayCount, onChange }) {
  const { translate, formatTime } = useLocale();
  const now = useCurrentMinute();
  const timeZone = useGroupTimeZone();
  const [isOpen, setIsOpen] = useState(false);
  const expiry = computeNoteExpiry(now, dayCount, timeZone);
  const isLate = differenceInHours(expiry, now) < MIN_REMAINING_HOURS;
  const time = formatTime(convertToDisplayTime(convertToWallClock(now, timeZone)));
  const text = isLate
    ? translate('send.duration.late', { time })
    : translate(`send.duration.summaries.${dayCount}`);
  const color = isLate ? 'warningText' : 'accentText';

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <BasePressable label={text} onPress={openSheet} style={styles.row}>
        <IconText
          icon={isLate ? 'moon' : 'time'}
          color={color}
          weight="medium"
          maxScale={1.2}
          style={styles.text}
        >
          {text}
        </IconText>
        <Icon name="chevron-down" size={22} color={color} />
      </BasePressable>
      <ChoiceSheet
        isVisible={isOpen}
        title={translate('send.duration.title')}
        options={NOTE_DAY_COUNTS.map((value) => ({
          value,
          label: translate(`send.duration.options.${value}`),
        }))}
        value={dayCount}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flexShrink: 1 },
});
