import { LinkRow, RowGroup } from '../../components';
import { useAppNavigation } from '../../context/AppNavigationContext';
import { useLocale } from '../../context/LocaleContext';

/** The `familyRows` that the route files declare, in one card per section. */
export default function FeatureRows({ isOwner }) {
  const { translate } = useLocale();
  const { familyRows, openRoute } = useAppNavigation();
  const visibleRows = familyRows.filter(({ isOwnerOnly }) => isOwner || !isOwnerOnly);
  const sections = [...new Set(visibleRows.map(({ section }) => section))];

  return sections.map((section) => (
    <RowGroup key={section}>
      {visibleRows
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
