import { StyleSheet, View } from 'react-native';
import { AdaptiveRow, Banner, Button } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { useSession } from '../../context/SessionContext';
import { usePlanGate } from '../../hooks/plans/usePlanGate';
import { spacing } from '../../theme';

/** The reason for a rejected write and its actions (Button props); remedyAction is optional. */
export default function WriteFailureNotice({
  error,
  message,
  remedyAction,
  retryAction,
  discardAction,
}) {
  const { translate, describeError } = useLocale();
  const { openPlanOffer } = usePlanGate();
  const { isSenior } = useSession();
  const planAction = {
    icon: 'sparkles',
    label: translate('plans.seePlans'),
    onPress: openPlanOffer,
  };

  return (
    <View style={styles.column}>
      <Banner
        tone="danger"
        message={message ?? describeError(error)}
        action={error.code === 'plan_required' && !isSenior ? planAction : remedyAction}
      />
      <AdaptiveRow gap={spacing.sm}>
        <Button variant="surface" shape="compact" style={styles.button} {...discardAction} />
        <Button variant="tinted" shape="compact" style={styles.button} {...retryAction} />
      </AdaptiveRow>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  button: { flexGrow: 1 },
});
