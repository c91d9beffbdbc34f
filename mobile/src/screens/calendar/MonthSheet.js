import { monthsInYear } from 'date-fns/constants';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomSheet, Button, Stepper } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { spacing } from '../../theme';
import { describeMonth } from '../../utils/calendar/monthText';

// The years in which the API accepts an event.
const MIN_YEAR = 1900;
const MAX_YEAR = 2200;
const MONTHS = Array.from({ length: monthsInYear }, (_value, index) => index);

/** Chooses any month. monthIndex and the argument of onSelect are results of getMonthIndex. */
export default function MonthSheet({ monthIndex, onSelect, onClose, children }) {
  const locale = useLocale();
  const { translate } = locale;
  const { shouldStack } = useLayout();
  const [year, setYear] = useState(Math.floor(monthIndex / monthsInYear));

  return (
    <BottomSheet title={translate('calendar.strip.chooseMonth')} onClose={onClose}>
      <Stepper
        label={translate('calendar.strip.year')}
        value={year}
        min={MIN_YEAR}
        max={MAX_YEAR}
        onChange={setYear}
      />
      <View style={styles.months}>
        {MONTHS.map((month) => {
          const index = year * monthsInYear + month;
          return (
            <Button
              key={month}
              variant={index === monthIndex ? 'primary' : 'surface'}
              shape="compact"
              label={describeMonth(index, locale, 'shortMonth')}
              aria-label={describeMonth(index, locale)}
              style={[styles.month, shouldStack && styles.wideMonth]}
              onPress={() => onSelect(index)}
            />
          );
        })}
      </View>
      {children}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  months: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  month: { flexGrow: 1, flexBasis: '30%' },
  wideMonth: { flexBasis: '45%' },
});
