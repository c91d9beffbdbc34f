import { LinkRow } from '../../components';
import { useAppNavigation } from '../../context/AppNavigationContext';
import { useLocale } from '../../context/LocaleContext';

export default function HomeAppRow({ isHomeApp, ...rowProps }) {
  const { translate } = useLocale();
  const { openRoute } = useAppNavigation();
  return (
    <LinkRow
      icon="power"
      title={translate('settings.homeApp.title')}
      subtitle={translate(isHomeApp ? 'settings.homeApp.on' : 'settings.homeApp.off')}
      onPress={() => openRoute('HomeApp')}
      {...rowProps}
    />
  );
}
