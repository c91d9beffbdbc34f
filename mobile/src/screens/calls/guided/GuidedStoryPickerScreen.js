import { StyleSheet } from 'react-native';
import {
  EmptyState,
  Icon,
  QueryState,
  Row,
  ScaledText,
  ScreenFrame,
  ScreenList,
  SurfaceCard,
} from '../../../components';
import { useAppNavigation } from '../../../context/AppNavigationContext';
import { useLayout } from '../../../context/LayoutContext';
import { useLocale } from '../../../context/LocaleContext';
import { useStartCall } from '../../../hooks/calls/useStartCall';
import { useStories } from '../../../hooks/stories/useStories';
import { radius, spacing } from '../../../theme';
import CoverPhoto from '../../shared/CoverPhoto';

// The other device can only open the version that the server has.
function isShareable({ isPending, isFailed, slideCount }) {
  return !isPending && !isFailed && slideCount > 0;
}

function StoryOption({ story, onPress }) {
  const { translate } = useLocale();
  const { shouldStack } = useLayout();
  return (
    <SurfaceCard isPadded={false}>
      <Row
        leading={
          !shouldStack && (
            <CoverPhoto mediaItem={story.cover} contentFit="cover" style={styles.cover} />
          )
        }
        title={story.title}
        subtitle={translate('calls.guided.slideCount', { count: story.slideCount })}
        trailing={<Icon name="videocam" color="accentText" />}
        onPress={onPress}
      />
    </SurfaceCard>
  );
}

/** Choosing a story starts a guided session with params.member. */
export default function GuidedStoryPickerScreen({ navigation, route }) {
  const { member } = route.params;
  const { translate } = useLocale();
  const { openRoute } = useAppNavigation();
  const startCall = useStartCall();
  const query = useStories();
  const stories = query.stories.filter(isShareable);

  async function startSession(story) {
    if (await startCall(member, 'guided', story.id)) navigation.goBack();
  }

  const emptyState = (
    <EmptyState
      icon="images"
      message={translate('calls.guided.empty', { name: member.displayName })}
      action={{
        icon: 'add',
        label: translate('calls.guided.createStory'),
        onPress: () => openRoute('StoryEditor'),
      }}
    />
  );

  return (
    <ScreenFrame title={translate('calls.guided.title')} body="fixed">
      <QueryState query={query} isEmpty={stories.length === 0} emptyState={emptyState}>
        <ScreenList
          data={stories}
          keyExtractor={({ id }) => id}
          ListHeaderComponent={
            <ScaledText variant="secondary" color="secondaryText" style={styles.introduction}>
              {translate('calls.guided.introduction', { name: member.displayName })}
            </ScaledText>
          }
          renderItem={({ item }) => <StoryOption story={item} onPress={() => startSession(item)} />}
        />
      </QueryState>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  introduction: { marginBottom: spacing.lg },
  cover: { width: 96, height: 96, borderRadius: radius.input, marginVertical: spacing.xs },
});
