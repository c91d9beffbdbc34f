import { StyleSheet } from 'react-native';
import { useLocale } from '../../context/LocaleContext';
import { spacing } from '../../theme';
import Button from '../buttons/Button';
import ScaledText from '../text/ScaledText';
import BottomSheet from './BottomSheet';

/** The sheet that useConfirmation() opens. */
export default function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  icon,
  isDestructive = false,
  onAnswer,
}) {
  const { translate } = useLocale();
  return (
    <BottomSheet title={title} onClose={() => onAnswer(false)}>
      {message ? (
        <ScaledText color="secondaryText" style={styles.message}>
          {message}
        </ScaledText>
      ) : null}
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        icon={icon}
        label={confirmLabel}
        onPress={() => onAnswer(true)}
      />
      <Button
        variant="surface"
        label={cancelLabel ?? translate('common.cancel')}
        onPress={() => onAnswer(false)}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: spacing.sm },
});
