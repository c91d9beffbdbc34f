import { useLayout } from '../../context/LayoutContext';
import { useSession } from '../../context/SessionContext';
import { sizes } from '../../theme';
import Button from './Button';
import IconButton from './IconButton';

/** A tab's header action. With large text on a family phone, only its icon fits beside the title. */
export default function AddButton(buttonProps) {
  const { shouldStack } = useLayout();
  const { isSenior } = useSession();
  return shouldStack && !isSenior ? (
    <IconButton variant="primary" icon="add" size={sizes.button} {...buttonProps} />
  ) : (
    <Button shape="pill" icon="add" {...buttonProps} />
  );
}
