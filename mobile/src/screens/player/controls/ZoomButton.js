import { Button } from '../../../components';
import { useLayout } from '../../../context/LayoutContext';
import { useLocale } from '../../../context/LocaleContext';

/** Its label has the size of exitLabel, in the other corner. */
export default function ZoomButton({ isZoomed, exitLabel, onPress }) {
  const { translate } = useLocale();
  const { shouldStack } = useLayout();
  return (
    <Button
      variant={isZoomed ? 'primary' : 'tinted'}
      shape="compact"
      icon={isZoomed ? 'contract' : 'search'}
      label={translate('player.zoom')}
      aria-label={translate(isZoomed ? 'player.zoomOut' : 'player.zoomIn')}
      fittedText={exitLabel ?? translate('common.home')}
      isStacked={shouldStack}
      onPress={onPress}
    />
  );
}
