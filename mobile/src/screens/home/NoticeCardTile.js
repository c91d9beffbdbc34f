import { StyleSheet, View } from 'react-native';
import { BasePressable, KeepTogetherView, ScaledText } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { usePalette } from '../../context/PaletteContext';
import { radius, spacing } from '../../theme';

/** One noticeboard card. With onPress it is a button. */
export default function NoticeCardTile({ label, value, style, ...pressableProps }) {
  const palette = usePalette();
  const { isTablet } = useLayout();
  const Container = pressableProps.onPress ? BasePressable : View;
  const containerProps = pressableProps.onPress
    ? { label: `${label}, ${value}`, ...pressableProps }
    : { accessible: true };

  return (
    <KeepTogetherView style={style}>
      <Container
        style={[
          styles.tile,
          isTablet && styles.tabletTile,
          { backgroundColor: palette.noticeCardBackground },
        ]}
        {...containerProps}
      >
        <ScaledText variant="secondary" color="noticeCardLabel">
          {label}
        </ScaledText>
        <ScaledText weight="semibold">{value}</ScaledText>
      </Container>
    </KeepTogetherView>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
  },
  tabletTile: { paddingHorizontal: 20, paddingVertical: 6 },
});
