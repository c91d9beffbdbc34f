import { Button, IconButton } from '../../../components';
import { useLayout } from '../../../context/LayoutContext';
import { useLocale } from '../../../context/LocaleContext';

// Below this width ÷ textScale, the word does not fit beside Home and the position.
const MIN_LABELLED_WIDTH = 380;

export default function ZoomButton({ isZoomed, onPress }) {
  const { translate } = useLocale();
  const { width, textScale } = useLayout();
  const label = translate(isZoomed ? 'player.zoomOut' : 'player.zoomIn');
  const buttonProps = {
    icon: isZoomed ? 'contract' : 'search',
    variant: isZoomed ? 'primary' : 'tinted',
    hasRepeatGuard: true,
    onPress,
  };

  if (width / textScale < MIN_LABELLED_WIDTH) return <IconButton label={label} {...buttonProps} />;
  return (
    <Button
      shape="compact"
      label={translate('player.zoom')}
      aria-label={label}
      maxScale={1.3}
      {...buttonProps}
    />
  );
}
