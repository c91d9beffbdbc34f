import { StyleSheet, View } from 'react-native';
import { DateTimeField, RowGroup, SwitchRow } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { spacing } from '../../../theme';
import { DEFAULT_QUIET_HOURS } from '../../../utils/care/quietHours';

export default function QuietHoursGroup({ quietHours, onChange }) {
  const { translate } = useLocale();
  return (
    <RowGroup>
      <SwitchRow
        icon="moon"
        title={translate('care.quietHours.title')}
        subtitle={translate('care.quietHours.description')}
        value={quietHours !== null}
        onChange={(isOn) => onChange(isOn ? DEFAULT_QUIET_HOURS : null)}
      />
      {quietHours && (
        <View style={styles.fields}>
          <DateTimeField
            mode="time"
            label={translate('care.quietHours.start')}
            value={quietHours.start}
            onChange={(start) => onChange({ ...quietHours, start })}
          />
          <DateTimeField
            mode="time"
            label={translate('care.quietHours.end')}
            value={quietHours.end}
            error={
              quietHours.start === quietHours.end ? translate('care.quietHours.sameTime') : null
            }
            onChange={(end) => onChange({ ...quietHours, end })}
          />
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md, padding: spacing.lg },
});
