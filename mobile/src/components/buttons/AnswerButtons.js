import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../context/LocaleContext';
import { useRepeatGuard } from '../../hooks/ui/useRepeatGuard';
import { spacing } from '../../theme';
import StackedButton from './StackedButton';

/**
 * The large No and Yes pair. decline and accept override `{label, icon, variant}`.
 * Both share one repeat guard, so that a tremor cannot give two answers.
 */
export default function AnswerButtons({ onDecline, onAccept, decline, accept }) {
  const { translate } = useLocale();
  const acceptPress = useRepeatGuard();
  return (
    <View style={styles.row}>
      <StackedButton
        shape="answer"
        variant="outline"
        icon="close"
        label={translate('common.no')}
        onPress={() => acceptPress() && onDecline()}
        {...decline}
      />
      <StackedButton
        shape="answer"
        variant="primary"
        icon="checkmark"
        label={translate('common.yes')}
        onPress={() => acceptPress() && onAccept()}
        {...accept}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignSelf: 'stretch', gap: spacing.xl },
});
