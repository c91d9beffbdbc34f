import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  BottomSheet,
  FieldFrame,
  Icon,
  IconTile,
  LinkRow,
  Row,
  RowGroup,
  SurfaceCard,
} from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { spacing } from '../../theme';
import StoryThumbnail from '../shared/StoryThumbnail';

const THUMBNAIL_SIZE = 64;

function OptionThumbnail({ option }) {
  if (option.id === null) return <IconTile icon="sparkles" size={THUMBNAIL_SIZE} />;
  return <StoryThumbnail story={option} size={THUMBNAIL_SIZE} />;
}

function StorySheet({ stories, selectedId, onSelect, onClose }) {
  const { translate } = useLocale();

  function renderStory({ item: story }) {
    return (
      <SurfaceCard isPadded={false} style={styles.story}>
        <Row
          leading={<OptionThumbnail option={story} />}
          title={story.title}
          subtitle={story.authorName ?? story.description}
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
      <FlashList data={stories} keyExtractor={({ id }) => String(id)} renderItem={renderStory} />
    </BottomSheet>
  );
}

export default function StoryField({ control, stories }) {
  const { translate } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const options = [{ id: null, ...translate('schedules.automaticStory') }, ...stories];
  const findStory = (storyId) => options.find(({ id }) => id === storyId);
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
          leading={story && <OptionThumbnail option={story} />}
          title={story?.title ?? translate('schedules.editor.chooseStory')}
          subtitle={story?.authorName ?? story?.description}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      {isOpen && (
        <StorySheet
          stories={options}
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
