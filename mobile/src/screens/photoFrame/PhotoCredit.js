import { tz, TZDate } from '@date-fns/tz';
import { parseISO } from 'date-fns';
import { StyleSheet, View } from 'react-native';
import { ScaledText } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { useGroup } from '../../hooks/account/useGroup';
import { useDeviceMinute } from '../../hooks/ui/useDeviceMinute';
import { useMeasuredSize } from '../../hooks/ui/useMeasuredSize';
import { spacing } from '../../theme';
import { isLongTitle } from '../../utils/home/isLongTitle';
import { getSentDate } from '../../utils/stories/getSentDate';
import { shortenText } from '../../utils/text';
import MemberAvatar from '../shared/MemberAvatar';

const MAX_CAPTION_LENGTHS = { regular: 100, compact: 64 };

const listUnique = (values) => [...new Set(values)];

/** Returns FrameBand's ScaledText props. maxScale is low, because larger text shrinks the photo. */
export function useBandTextProps() {
  const { isTablet, isSmall } = useLayout();
  const maxScale = (isSmall && 1.1) || (isTablet ? 1.4 : 1.25);
  return {
    primary: { variant: isSmall ? 'body' : 'heading', weight: 'semibold', maxScale },
    longPrimary: { variant: isTablet ? 'body' : 'secondary', weight: 'semibold', maxScale },
    secondary: { variant: isSmall ? 'label' : 'secondary', maxScale },
  };
}

/** Returns the photos' captions, one line each from left to right, or else their stories' titles. */
function describePhotos(photos, maxLength) {
  const isOneStory = photos.every(({ story }) => story === photos[0].story);
  const captionedPhotos = photos.filter(({ caption }) => caption);
  const describedPhotos = isOneStory && captionedPhotos.length > 0 ? captionedPhotos : photos;
  const texts = listUnique(describedPhotos.map(({ caption, story }) => caption || story.title));
  return texts.map((text) => shortenText(text, maxLength / texts.length)).join('\n');
}

function getPhotoDate({ mediaItem, story }, { timeZone }) {
  return mediaItem.takenAt
    ? parseISO(mediaItem.takenAt, { in: tz(timeZone) })
    : new TZDate(getSentDate(story), timeZone);
}

/** The caption of one or two photos, who sent them and, if they share it, their day. */
export default function PhotoCredit({ photos }) {
  const { translate, formatPastDay } = useLocale();
  const { isTablet, isSmall } = useLayout();
  const { findMember } = useGroup();
  const textProps = useBandTextProps();
  const now = useDeviceMinute();
  const [{ width }, handleLayout] = useMeasuredSize();
  const text = describePhotos(photos, MAX_CAPTION_LENGTHS[isSmall ? 'compact' : 'regular']);
  const names = listUnique(photos.map(({ story }) => story.authorName));
  const days = listUnique(photos.map((photo) => formatPastDay(getPhotoDate(photo, now), now)));
  const author = names.length === 1 && findMember(photos[0].story.authorId);
  const sender = translate('player.sender', { name: names.join(', ') });

  return (
    <View accessible style={styles.credit}>
      {author && !isSmall && <MemberAvatar member={author} size={isTablet ? 68 : 48} />}
      <View onLayout={handleLayout} style={styles.text}>
        <ScaledText
          {...textProps[isLongTitle(text) ? 'longPrimary' : 'primary']}
          availableWidth={width}
        >
          {text}
        </ScaledText>
        <ScaledText {...textProps.secondary} color="secondaryText" availableWidth={width}>
          {days.length === 1 ? `${sender} · ${days[0]}` : sender}
        </ScaledText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  credit: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
