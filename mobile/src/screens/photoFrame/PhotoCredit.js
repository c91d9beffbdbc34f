import { parseISO } from 'date-fns';
import { StyleSheet, View } from 'react-native';
import { ScaledText } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { useStoryAuthor } from '../../hooks/stories/useStoryAuthor';
import { useCurrentMinute } from '../../hooks/ui/useCurrentMinute';
import { useMeasuredSize } from '../../hooks/ui/useMeasuredSize';
import { spacing } from '../../theme';
import { isLongTitle } from '../../utils/home/isLongTitle';
import { getSentDate } from '../../utils/stories/getSentDate';
import { shortenText } from '../../utils/text';
import MemberAvatar from '../shared/MemberAvatar';

const MAX_CAPTION_LENGTH = 110;

/** Returns the ScaledText props of the band, whose text takes its space from the photo. */
export function useBandTextProps() {
  const { isShort, isTablet, sizeClass } = useLayout();
  const isCompact = isShort || sizeClass === 'compact';
  const maxScale = (isCompact && 1.1) || (isTablet ? 1.4 : 1.25);
  return {
    primary: { variant: isCompact ? 'body' : 'heading', weight: 'semibold', maxScale },
    longPrimary: { variant: isTablet ? 'body' : 'secondary', weight: 'semibold', maxScale },
    secondary: { variant: isCompact ? 'label' : 'secondary', maxScale },
  };
}

export function getCreditText({ caption, story }) {
  return shortenText(caption || story.title, MAX_CAPTION_LENGTH);
}

/** A photo's caption, or else its story's title, with who sent it and when it was taken or sent. */
export default function PhotoCredit({ photo }) {
  const { mediaItem, story } = photo;
  const { translate, formatPastDay } = useLocale();
  const { isShort, isTablet } = useLayout();
  const textProps = useBandTextProps();
  const author = useStoryAuthor(story);
  const now = useCurrentMinute();
  const [{ width }, handleLayout] = useMeasuredSize();
  const text = getCreditText(photo);
  const date = mediaItem.takenAt ? parseISO(mediaItem.takenAt) : getSentDate(story);

  return (
    <View accessible style={styles.credit}>
      {!isShort && <MemberAvatar member={author} size={isTablet ? 68 : 48} />}
      <View onLayout={handleLayout} style={styles.text}>
        <ScaledText
          {...textProps[isLongTitle(text) ? 'longPrimary' : 'primary']}
          availableWidth={width}
        >
          {text}
        </ScaledText>
        <ScaledText {...textProps.secondary} color="secondaryText" availableWidth={width}>
          {`${translate('player.sender', { name: author.displayName })} · ${formatPastDay(date, now)}`}
        </ScaledText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  credit: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
