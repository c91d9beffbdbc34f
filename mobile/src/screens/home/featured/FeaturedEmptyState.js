import { StyleSheet } from 'react-native';
import { EmptyState, QueryState, Skeleton, SurfaceCard } from '../../../components';
import { useAppNavigation } from '../../../context/AppNavigationContext';
import { useLocale } from '../../../context/LocaleContext';

/** What a family member sees while no story is featured. query is useFeaturedStories()'s result. */
export default function FeaturedEmptyState({ query }) {
  const { translate } = useLocale();
  const { openRoute } = useAppNavigation();
  const { hasAnyStory } = query;
  const action = {
    variant: 'tinted',
    icon: hasAnyStory ? 'images' : 'add',
    label: translate(hasAnyStory ? 'home.featured.openStories' : 'home.featured.addFirstStory'),
    onPress: () => openRoute(hasAnyStory ? 'Stories' : 'StoryEditor'),
  };

  return (
    <QueryState
      query={query}
      isEmpty
      skeleton={<Skeleton count={1} coverHeight={220} style={styles.card} />}
      emptyState={
        <SurfaceCard isPadded={false} style={styles.card}>
          <EmptyState
            icon="images"
            message={translate(hasAnyStory ? 'home.featured.noneFeatured' : 'home.featured.empty')}
            action={action}
          />
        </SurfaceCard>
      }
    />
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
