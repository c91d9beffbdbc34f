import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../context/LocaleContext';
import { useHomeMetrics } from '../../hooks/home/useHomeMetrics';
import { usePaneWidth } from './HomePane';
import NoticeCardTile from './NoticeCardTile';

const MIN_WIDE_PANE_WIDTH_EM = 28;

/**
 * Two cards a row, or up to five. A card whose text is wider takes more of it, so a phone number never
 * wraps. A card can have its own onPress and accessibilityHint.
 */
function NoticeCardGrid({ cards, onPress }) {
  const { translate } = useLocale();
  const { em, gap } = useHomeMetrics();
  const paneWidth = usePaneWidth();
  const columnCount = paneWidth >= MIN_WIDE_PANE_WIDTH_EM * em ? 5 : 2;
  const minWidth = Math.floor((paneWidth + gap) / columnCount - gap) - 1;
  return (
    <View style={[styles.grid, { gap }]}>
      {cards.map(({ id, label, value, ...card }) => (
        <NoticeCardTile
          key={id}
          label={label}
          value={value}
          accessibilityHint={card.accessibilityHint ?? translate('home.noticeboard.openHint')}
          onPress={card.onPress ?? onPress}
          style={[styles.card, { minWidth }]}
        />
      ))}
    </View>
  );
}

export default memo(NoticeCardGrid);

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  card: { flexGrow: 1, maxWidth: '100%' },
});
