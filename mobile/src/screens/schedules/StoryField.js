import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  BottomSheet,
  FieldFrame,
  Icon,
  LinkRow,
  Row,
  RowGroup,
  SurfaceCard,
} from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { spacing } from '../../theme';
import StoryThumbnail from '../shared/StoryThumbnail';

const THUMBNAIL_SIZE = 64;

function StorySheet({ stories, selectedId, onSelect, onClose }) {
  const { translate } = useLocale();

  function renderStory({ item: story }) {
    return (
      <SurfaceCard isPadded={false} style={styles.story}>
        <Row
          leading={<StoryThumbnail story={story} size={THUMBNAIL_SIZE} />}
          title={story.title}
          subtitle={story.authorName}
          trailing={
            story.id === selectedId && <Icon name="checkmark-circle" size={30} color="accentText" />
          }
          onPress={() => onSelect(story.id)}
        />
      </SurfaceCard>
    );
  }

  return (
    <BottomSheet
      title={translate('schedules.editor.chooseStory')}
      isScrollable={false}
      onClose={onClose}
    >
      <FlashList data={stories} keyExtractor={({ id }) => id} renderItem={renderStory} />
    </BottomSheet>
  );
}

export default function StoryField({ control, stories }) {
  const { translate } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const findStory = (storyId) => stories.find(({ id }) => id === storyId);
  const { field, fieldState } = useController({
    control,
    name: 'storyId',
    rules: { validate: (storyId) => Boolean(findStory(storyId)) },
  });
  const story = findStory(field.value);

  function selectStory(storyId) {
    setIsOpen(false);
    field.onChange(storyId);
  }

  return (
    <FieldFrame
      label={translate('schedules.editor.story')}
      error={fieldState.error && translate('schedules.editor.storyRequired')}
    >
      <RowGroup>
        <LinkRow
          icon={story ? null : 'images'}
          leading={story && <StoryThumbnail story={story} size={THUMBNAIL_SIZE} />}
          title={story?.title ?? translate('schedules.editor.chooseStory')}
          subtitle={story?.authorName}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      {isOpen && (
        <StorySheet
          stories={stories}
          selectedId={field.value}
          onSelect={selectStory}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  story: { marginBottom: spacing.md },
});
