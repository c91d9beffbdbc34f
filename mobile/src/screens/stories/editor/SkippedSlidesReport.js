import { StyleSheet, View } from 'react-native';
import { Banner, Button, Row, ScreenList, SurfaceCard } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { spacing } from '../../../theme';
import MediaTile from '../../shared/MediaTile';
import StepFrame from './StepFrame';

const THUMBNAIL_SIZE = 80;

/** Lists the slides whose files could not be read. `story` is null when that was all of them. */
export default function SkippedSlidesReport({ story, skippedSlides, onClose }) {
  const { translate, describeError } = useLocale();
  const summary = story
    ? { tone: 'success', message: translate('stories.skipped.saved', { count: story.slideCount }) }
    : { tone: 'danger', message: translate('stories.skipped.notSaved') };

  return (
    <StepFrame
      title={translate('stories.skipped.title', { count: skippedSlides.length })}
      onBack={onClose}
      footer={
        <Button
          label={translate(story ? 'common.done' : 'common.discard.cancel')}
          onPress={onClose}
        />
      }
    >
      <ScreenList
        data={skippedSlides}
        keyExtractor={({ key }) => key}
        renderItem={({ item: { sourceItem, caption, code, index } }) => (
          <SurfaceCard isPadded={false}>
            <Row
              leading={<MediaTile sourceItem={sourceItem} size={THUMBNAIL_SIZE} />}
              title={
                caption || translate(`stories.itemNames.${sourceItem.kind}`, { number: index + 1 })
              }
              subtitle={describeError({ code })}
            />
          </SurfaceCard>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <Banner {...summary} />
          </View>
        }
      />
    </StepFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
});
