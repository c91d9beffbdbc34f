import { Button } from '../../../components';
import { useLayout } from '../../../context/LayoutContext';
import { useLocale } from '../../../context/LocaleContext';

export default function ZoomButton({ isZoomed, onPress }) {
  const { translate } = useLocale();
  const { shouldStack } = useLayout();
  return (
    <Button
      variant={isZoomed ? 'primary' : 'tinted'}
      shape="compact"
      icon={isZoomed ? 'contract' : 'search'}
      label={translate('player.zoom')}
      aria-label={translate(isZoomed ? 'player.zoomOut' : 'player.zoomIn')}
      isStacked={shouldStack}
      hasRepeatGuard
      onPress={onPress}
    />
  );
}
