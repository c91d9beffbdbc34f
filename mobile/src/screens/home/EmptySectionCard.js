import { Icon, Row, SurfaceCard } from '../../components';
import { useAppNavigation } from '../../context/AppNavigationContext';
import { useLocale } from '../../context/LocaleContext';

const SECTIONS = {
  events: { icon: 'calendar', tone: 'accent', editorRouteName: 'EventEditor' },
  noticeboard: { icon: 'reader', tone: 'warning', editorRouteName: 'NoticeCardEditor' },
};

/** Invites a family member to add the first item of section, which is events or noticeboard. */
export default function EmptySectionCard({ section }) {
  const { translate } = useLocale();
  const { openRoute } = useAppNavigation();
  const { icon, tone, editorRouteName } = SECTIONS[section];
  return (
    <SurfaceCard isPadded={false}>
      <Row
        icon={icon}
        tone={tone}
        title={translate(`home.${section}.add`)}
        subtitle={translate(`home.${section}.examples`)}
        trailing={<Icon name="add" color="accentText" />}
        onPress={() => openRoute(editorRouteName)}
      />
    </SurfaceCard>
  );
}
