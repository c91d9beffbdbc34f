import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconText } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { usePalette } from '../../../context/PaletteContext';
import { useStoryReaction } from '../../../hooks/stories/useStoryReaction';
import { useAnnouncement } from '../../../hooks/ui/useAnnouncement';
import { radius, sizes, spacing } from '../../../theme';

/** Sends the senior's StoryReaction, and then confirms it. */
export default function ReactionButton({ storyId }) {
  const { translate } = useLocale();
  const palette = usePalette();
  const { hasReacted, sendReaction } = useStoryReaction(storyId);
  const [hadReacted] = useState(hasReacted);
  const confirmation = translate('player.reactionSent');
  useAnnouncement(hasReacted && !hadReacted ? confirmation : null);

  if (!hasReacted) {
    return (
      <Button
        variant="danger"
        icon="heart"
        label={translate('player.sendReaction')}
        maxScale={1.4}
        hasRepeatGuard
        onPress={sendReaction}
        style={styles.control}
      />
    );
  }
  return (
    <View
      style={[styles.control, styles.confirmation, { backgroundColor: palette.dangerBackground }]}
    >
      <IconText icon="heart" variant="body" weight="semibold" color="dangerText" maxScale={1.2}>
        {confirmation}
      </IconText>
    </View>
  );
}

const styles = StyleSheet.create({
  control: { minHeight: sizes.button + spacing.sm },
  confirmation: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.button,
  },
});
