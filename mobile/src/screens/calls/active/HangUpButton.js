import { StyleSheet } from 'react-native';
import { Button } from '../../../components';
import { useCallController } from '../../../context/CallContext';
import { useLayout } from '../../../context/LayoutContext';
import { useLocale } from '../../../context/LocaleContext';
import { useSession } from '../../../context/SessionContext';

export default function HangUpButton({ isCompact = false, isStacked = false }) {
  const { translate } = useLocale();
  const { isSenior } = useSession();
  const { isLandscape, isTablet } = useLayout();
  const { hangUp } = useCallController();
  const fullShape = isTablet ? 'large' : 'regular';
  const isTall = isSenior && !isTablet && !isLandscape;
  return (
    <Button
      variant="danger"
      shape={isCompact ? 'compact' : fullShape}
      icon="call"
      label={translate('calls.hangUp')}
      isStacked={isStacked}
      onPress={hangUp}
      style={isCompact ? styles.compact : [isTall && styles.tall, isTablet && styles.fill]}
    />
  );
}

const styles = StyleSheet.create({
  compact: { alignSelf: 'flex-start' },
  tall: { minHeight: 92 },
  // Matches the height of the CallControls beside it.
  fill: { flexGrow: 1 },
});
