import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, StackedButton } from '../../../components';
import { useLayout } from '../../../context/LayoutContext';
import { useLocale } from '../../../context/LocaleContext';
import { useStartCall } from '../../../hooks/calls/useStartCall';
import { useAnnouncement } from '../../../hooks/ui/useAnnouncement';
import { useMeasuredSize } from '../../../hooks/ui/useMeasuredSize';
import { capitalizeFirstLetter } from '../../../utils/text';
import AvatarCard from './AvatarCard';
import { computeAvatarGrid, GRID_GAP, PAGE_BUTTON_SIZES } from './avatarGrid';

function PageButton({ isLastPage, onPress }) {
  const { translate } = useLocale();
  const { isShort } = useLayout();
  const buttonProps = {
    variant: 'tinted',
    icon: isLastPage ? 'arrow-undo' : 'arrow-forward',
    label: translate(isLastPage ? 'calls.contacts.firstPage' : 'calls.contacts.nextPage'),
    onPress,
  };
  return isShort ? (
    <View style={{ width: PAGE_BUTTON_SIZES.width }}>
      <StackedButton {...buttonProps} />
    </View>
  ) : (
    <Button {...buttonProps} />
  );
}

/**
 * The senior's contacts as large avatars. It opens on the page of the newest of missedCalls. An avatar
 * starts a video call, or calls onRequestCall(member) where that is given.
 */
export default function AvatarPages({ contacts, missedCalls, onRequestCall }) {
  const { describeRelationship } = useLocale();
  const layout = useLayout();
  const startCall = useStartCall();
  const [measuredSize, handleLayout] = useMeasuredSize();
  // The index of a contact, not of a page, so that the contact stays in view after a rotation.
  const [selectedIndex, setSelectedIndex] = useState(null);
  const missedIndex = contacts.findIndex(({ id }) => id === missedCalls[0]?.callerId);
  const shownIndex = Math.min(selectedIndex ?? Math.max(0, missedIndex), contacts.length - 1);

  const names = contacts.map(({ displayName }) => displayName);
  const relationships = contacts.map(({ relationship }) =>
    relationship ? capitalizeFirstLetter(describeRelationship(relationship)) : '',
  );
  const area = measuredSize.height > 0 ? measuredSize : layout;
  const { pageSize, card, lastPageCard } = computeAvatarGrid(
    area,
    { names, relationships },
    layout,
  );
  const startIndex = shownIndex - (shownIndex % pageSize);
  const endIndex = startIndex + pageSize;
  const isLastPage = endIndex >= contacts.length;
  useAnnouncement(selectedIndex === null ? null : names.slice(startIndex, endIndex).join(', '));

  return (
    <View onLayout={handleLayout} style={styles.area}>
      <View style={[StyleSheet.absoluteFill, styles.pages, layout.isShort && styles.row]}>
        <View style={styles.cards}>
          {contacts.slice(startIndex, endIndex).map((member, index) => (
            <AvatarCard
              key={member.id}
              member={member}
              relationship={relationships[startIndex + index]}
              names={names}
              missedCall={missedCalls.find(({ callerId }) => callerId === member.id)}
              card={isLastPage ? lastPageCard : card}
              isRequest={Boolean(onRequestCall)}
              onPress={() => (onRequestCall ? onRequestCall(member) : startCall(member, 'video'))}
            />
          ))}
        </View>
        {pageSize < contacts.length && (
          <PageButton
            isLastPage={isLastPage}
            onPress={() => setSelectedIndex(isLastPage ? 0 : endIndex)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  pages: { gap: GRID_GAP },
  row: { flexDirection: 'row' },
  cards: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignContent: 'flex-start',
    gap: GRID_GAP,
  },
});
