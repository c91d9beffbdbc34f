import { StyleSheet } from 'react-native';
import { BasePressable, KeepTogetherView, ScaledText } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { usePalette } from '../../context/PaletteContext';
import { radius, spacing } from '../../theme';

/** One noticeboard card. With onPress it is a button. */
export default function NoticeCardTile({ label, value, style, ...pressableProps }) {
  const palette = usePalette();
  const { isTablet } = useLayout();
  const Container = pressableProps.onPress ? BasePressable : KeepTogetherView;
  const containerProps = pressableProps.onPress
    ? { label: `${label}, ${value}`, ...pressableProps }
    : { accessible: true };

  return (
    <Container
      style={[
        styles.tile,
        isTablet && styles.tabletTile,
        { backgroundColor: palette.noticeCardBackground },
        style,
      ]}
      {...containerProps}
    >
      <ScaledText variant="secondary" color="noticeCardLabel">
        {label}
      </ScaledText>
      <ScaledText weight="semibold">{value}</ScaledText>
    </Container>
  );
}

const styles = StyleSheet.create({
  tile: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs, borderRadius: radius.button },
  tabletTile: { paddingHorizontal: 20, paddingVertical: 6 },
});
