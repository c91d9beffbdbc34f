import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DateTimeField, RowGroup, SwitchRow } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { spacing } from '../../../theme';
import { DEFAULT_QUIET_HOURS } from '../../../utils/care/quietHours';
import TimeZoneNote from '../../calendar/TimeZoneNote';

export default function QuietHoursGroup({ quietHours, onChange }) {
  const { translate } = useLocale();
  // Equal times are shown but not saved, because they can be an intermediate state of an edit.
  const [equalTimes, setEqualTimes] = useState(null);
  const times = equalTimes ?? quietHours;

  function changeTimes(nextTimes) {
    const areEqual = nextTimes !== null && nextTimes.start === nextTimes.end;
    setEqualTimes(areEqual ? nextTimes : null);
    if (!areEqual) onChange(nextTimes);
  }

  return (
    <RowGroup>
      <SwitchRow
        icon="moon"
        title={translate('care.quietHours.title')}
        subtitle={translate('care.quietHours.description')}
        value={quietHours !== null}
        onChange={(isOn) => changeTimes(isOn ? DEFAULT_QUIET_HOURS : null)}
      />
      {quietHours && (
        <View style={styles.fields}>
          <DateTimeField
            mode="time"
            label={translate('care.quietHours.start')}
            value={times.start}
            onChange={(start) => changeTimes({ ...times, start })}
          />
          <DateTimeField
            mode="time"
            label={translate('care.quietHours.end')}
            value={times.end}
            error={times.start === times.end ? translate('care.quietHours.sameTime') : null}
            onChange={(end) => changeTimes({ ...times, end })}
          />
          <TimeZoneNote />
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md, padding: spacing.lg },
});
