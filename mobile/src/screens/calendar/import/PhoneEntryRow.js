import { StyleSheet, View } from 'react-native';
import { Icon, IconText, ScaledText, SurfaceCard } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { useMeasuredSize } from '../../../hooks/ui/useMeasuredSize';
import { spacing } from '../../../theme';
import { describeEntry } from '../../../utils/calendar/import/entryText';

const NOTICE_STYLES = {
  new: { icon: 'information-circle', color: 'secondaryText' },
  copied: { icon: 'checkmark-done', color: 'successText' },
  changed: { icon: 'sync', color: 'accentText' },
  unsupported: { icon: 'warning', color: 'warningText' },
};

export function canCopyEntry({ status }) {
  return status === 'new' || status === 'changed';
}

/** An entry of usePhoneCalendar. It is a checkbox while it can be copied. */
export default function PhoneEntryRow({ entry, nowMs, isChecked, onToggle }) {
  const [{ width }, handleTextLayout] = useMeasuredSize();
  const { title } = entry.next;
  const { day, details, notice } = describeEntry(entry, nowMs, useLocale());
  const checkboxProps = canCopyEntry(entry) && {
    role: 'checkbox',
    label: [title, day, details, notice].filter(Boolean).join(', '),
    'aria-checked': isChecked,
    isRepeatable: true,
    onPress: () => onToggle(entry.sourceId),
  };
  const detailProps = { variant: 'secondary', color: 'secondaryText', availableWidth: width };

  return (
    <SurfaceCard accessible style={styles.card} {...checkboxProps}>
      <View onLayout={handleTextLayout} style={styles.text}>
        <ScaledText weight="semibold" availableWidth={width}>
          {title}
        </ScaledText>
        <ScaledText {...detailProps}>{day}</ScaledText>
        {details ? <ScaledText {...detailProps}>{details}</ScaledText> : null}
        {notice ? (
          <IconText {...NOTICE_STYLES[entry.status]} style={styles.notice}>
            {notice}
          </IconText>
        ) : null}
      </View>
      {checkboxProps && (
        <Icon
          name={isChecked ? 'checkbox' : 'square-outline'}
          size={30}
          color={isChecked ? 'accentText' : 'inputBorder'}
        />
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  text: { flex: 1 },
  notice: { marginTop: spacing.xs },
});
