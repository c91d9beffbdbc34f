import { useLocale } from '../../context/LocaleContext';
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
  const buttons = (
    <>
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
    </>
  );
  return (
    <BottomSheet title={title} footer={buttons} onClose={() => onAnswer(false)}>
      {message ? <ScaledText color="secondaryText">{message}</ScaledText> : null}
    </BottomSheet>
  );
}
