import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { spacing } from '../../theme';
import StackedButton from './StackedButton';

/** The large No and Yes pair. decline and accept override `{label, icon, variant}`. */
export default function AnswerButtons({ onDecline, onAccept, decline, accept }) {
  const { translate } = useLocale();
  const { isTablet } = useLayout();
  const declineProps = {
    variant: 'outline',
    icon: 'close',
    label: translate('common.no'),
    ...decline,
  };
  const acceptProps = {
    variant: 'primary',
    icon: 'checkmark',
    label: translate('common.yes'),
    ...accept,
  };
  const sharedProps = { shape: 'answer', fittedText: `${declineProps.label} ${acceptProps.label}` };
  return (
    <View style={[styles.row, isTablet && styles.tabletRow]}>
      <StackedButton {...sharedProps} onPress={onDecline} {...declineProps} />
      <StackedButton {...sharedProps} onPress={onAccept} {...acceptProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignSelf: 'stretch', gap: spacing.xl },
  tabletRow: { minHeight: 168, gap: '12%' },
});
