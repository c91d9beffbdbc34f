import { LinkRow, RowGroup } from '../../components';
import { useAppNavigation } from '../../context/AppNavigationContext';
import { useLocale } from '../../context/LocaleContext';

/** The `familyRows` that the route files declare, in one card per section. */
export default function FeatureRows() {
  const { translate } = useLocale();
  const { familyRows, openRoute } = useAppNavigation();
  const sections = [...new Set(familyRows.map(({ section }) => section))];

  return sections.map((section) => (
    <RowGroup key={section}>
      {familyRows
        .filter((row) => row.section === section)
        .map(({ icon, titleKey, routeName, component: RowComponent = LinkRow }) => (
          <RowComponent
            key={routeName}
            icon={icon}
            title={translate(titleKey)}
            onPress={() => openRoute(routeName)}
          />
        ))}
    </RowGroup>
  ));
}
