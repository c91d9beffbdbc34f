import { sizes } from '../../theme';
import Icon from '../text/Icon';
import ButtonSurface, { BUTTON_VARIANTS } from './ButtonSurface';

/** A round button that shows only an icon; label is read by the screen reader. */
export default function IconButton({
  icon,
  variant = 'tinted',
  size = sizes.touchTarget,
  style,
  ...pressableProps
}) {
  return (
    <ButtonSurface
      variant={variant}
      borderRadius={size / 2}
      style={[{ width: size, height: size }, style]}
      {...pressableProps}
    >
      <Icon name={icon} size={size / 2} color={BUTTON_VARIANTS[variant].content} />
    </ButtonSurface>
  );
}
