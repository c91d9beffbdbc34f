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
      // The same size as the label of Home, in the other corner.
      fittedText={translate('common.home')}
      isStacked={shouldStack}
      hasRepeatGuard
      onPress={onPress}
    />
  );
}
