import { EmptyState, ScreenBackground } from '../components';
import { useLocale } from '../context/LocaleContext';

export default function RecoveryView() {
  const { translate } = useLocale();
  return (
    <ScreenBackground>
      <EmptyState icon="home" title={translate('common.recovering')} />
    </ScreenBackground>
  );
}
