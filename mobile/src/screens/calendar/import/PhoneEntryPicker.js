import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  EmptyState,
  QueryState,
  ScreenFrame,
  ScreenList,
  SegmentedControl,
} from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { useSnackbar } from '../../../context/SnackbarContext';
import { usePhoneCalendar } from '../../../hooks/calendar/usePhoneCalendar';
import { useAsyncAction } from '../../../hooks/ui/useAsyncAction';
import { spacing } from '../../../theme';
import TimeZoneNote from '../TimeZoneNote';
import PhoneEntryRow, { canCopyEntry } from './PhoneEntryRow';

const CATEGORIES = ['events', 'birthdays'];

function getCategory({ fields }) {
  return fields?.allDay && fields.recurrence === 'yearly' ? 'birthdays' : 'events';
}

/** Lists the phone's upcoming events and birthdays, and copies the checked entries. */
export default function PhoneEntryPicker({ title }) {
  const { translate } = useLocale();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const { entries, nowMs, query, copyEntries } = usePhoneCalendar();
  const [category, setCategory] = useState(CATEGORIES[0]);
  const [checkedIds, setCheckedIds] = useState([]);
  const checkedEntries = entries.filter(
    (entry) => checkedIds.includes(entry.sourceId) && canCopyEntry(entry),
  );
  const count = checkedEntries.length;
  const [copyCheckedEntries, isCopying] = useAsyncAction(async () => {
    await copyEntries(checkedEntries);
    navigation.goBack();
    showSnackbar({ message: translate('phoneCalendar.copied', { count }) });
  });

  function toggleEntry(sourceId) {
    setCheckedIds((ids) =>
      ids.includes(sourceId) ? ids.filter((id) => id !== sourceId) : [...ids, sourceId],
    );
  }

  const mainAction = {
    label: translate('phoneCalendar.copy', { count }),
    isDisabled: count === 0,
    isLoading: isCopying,
    onPress: copyCheckedEntries,
  };
  const header = (
    <View style={styles.header}>
      <SegmentedControl
        label={title}
        options={CATEGORIES.map((value) => ({
          value,
          label: translate(`phoneCalendar.categories.${value}`),
        }))}
        value={category}
        onChange={setCategory}
      />
      <TimeZoneNote />
    </View>
  );
  const emptyState = (
    <EmptyState icon="calendar" message={translate(`phoneCalendar.empty.${category}`)} />
  );

  return (
    <ScreenFrame
      title={title}
      body="fixed"
      mainAction={entries.length > 0 ? mainAction : undefined}
    >
      <ScreenList
        data={entries.filter((entry) => getCategory(entry) === category)}
        keyExtractor={({ sourceId }) => sourceId}
        renderItem={({ item }) => (
          <PhoneEntryRow
            entry={item}
            nowMs={nowMs}
            isChecked={checkedEntries.includes(item)}
            onToggle={toggleEntry}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={<QueryState isEmpty query={query} emptyState={emptyState} />}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
