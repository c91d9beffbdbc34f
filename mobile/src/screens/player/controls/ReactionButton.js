import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { useStoryReaction } from '../../../hooks/stories/useStoryReaction';
import { useAnnouncement } from '../../../hooks/ui/useAnnouncement';

/** Sends the senior's StoryReaction, and then confirms it. */
export default function ReactionButton({ storyId }) {
  const { translate } = useLocale();
  const { hasReacted, sendReaction } = useStoryReaction(storyId);
  const [hadReacted] = useState(hasReacted);
  const label = translate(hasReacted ? 'player.reactionSent' : 'player.sendReaction');
  useAnnouncement(hasReacted && !hadReacted ? label : null);

  return (
    <Button
      variant={hasReacted ? 'dangerTinted' : 'reaction'}
      shape="compact"
      icon="heart"
      label={label}
      isDisabled={hasReacted}
      onPress={sendReaction}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  // The confirmation is a disabled button, but must stay readable.
  button: { opacity: 1 },
});
