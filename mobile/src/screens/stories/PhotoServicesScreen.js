import { StyleSheet, View } from 'react-native';
import {
  Button,
  QueryState,
  Row,
  ScaledText,
  ScreenFrame,
  Skeleton,
  SurfaceCard,
} from '../../components';
import { useConfirmation } from '../../context/ConfirmationContext';
import { useLocale } from '../../context/LocaleContext';
import { useCloudSources } from '../../hooks/stories/useCloudSources';
import { useAsyncAction } from '../../hooks/ui/useAsyncAction';
import { spacing } from '../../theme';

function PhotoServiceCard({ cloudSource: { source, displayName, isLinked }, setLinked }) {
  const { translate } = useLocale();
  const requestConfirmation = useConfirmation();
  const label = translate(isLinked ? 'stories.photoServices.unlink' : 'stories.photoServices.link');

  function confirmUnlink() {
    return requestConfirmation({
      title: translate('stories.photoServices.unlinkTitle', { name: displayName }),
      message: translate('stories.photoServices.unlinkMessage'),
      confirmLabel: label,
      isDestructive: true,
    });
  }

  const [toggleLink, isPending] = useAsyncAction(async () => {
    if (!isLinked || (await confirmUnlink())) await setLinked(source, !isLinked);
  });

  return (
    <SurfaceCard isPadded={false} style={styles.card}>
      <Row
        icon={isLinked ? 'cloud-done' : 'cloud-outline'}
        tone={isLinked ? 'success' : 'accent'}
        title={displayName}
        subtitle={translate(
          isLinked ? 'stories.photoServices.linked' : 'stories.photoServices.notLinked',
        )}
      />
      <View style={styles.action}>
        <Button
          variant={isLinked ? 'surface' : 'tinted'}
          shape="compact"
          icon={isLinked ? 'unlink' : 'link'}
          label={label}
          aria-label={`${label} ${displayName}`}
          isLoading={isPending}
          onPress={toggleLink}
        />
      </View>
    </SurfaceCard>
  );
}

export default function PhotoServicesScreen() {
  const { translate } = useLocale();
  const { cloudSources, setLinked, ...query } = useCloudSources();
  return (
    <ScreenFrame title={translate('stories.photoServices.title')}>
      <ScaledText color="secondaryText">
        {translate('stories.photoServices.introduction')}
      </ScaledText>
      <QueryState
        query={query}
        isEmpty={cloudSources.length === 0}
        skeleton={<Skeleton count={2} />}
      >
        {cloudSources.map((cloudSource) => (
          <PhotoServiceCard
            key={cloudSource.source}
            cloudSource={cloudSource}
            setLinked={setLinked}
          />
        ))}
      </QueryState>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  action: { padding: spacing.lg, paddingTop: spacing.xs },
});
