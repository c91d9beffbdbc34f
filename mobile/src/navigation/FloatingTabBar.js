import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { BasePressable, BottomFade, Icon, ScaledText, SurfaceCard } from '../components';
import { useLayout } from '../context/LayoutContext';
import { useLocale } from '../context/LocaleContext';
import { usePalette } from '../context/PaletteContext';
import { useToday } from '../hooks/activity/useToday';
import { radius, sizes, spacing } from '../theme';
import { findRoute, HOME_ROUTE_NAME } from './routes';

// The window width that the four longest labels need at 100%.
const LABEL_ROW_WIDTH = 330;
const MAX_LABEL_SCALE = 1.4;

function AttentionBadge({ count }) {
  const palette = usePalette();
  const colors = {
    backgroundColor: palette.declineBackground,
    borderColor: palette.cardBackground,
  };
  return (
    <View aria-hidden testID="attention-badge" style={[styles.badge, colors]}>
      <ScaledText variant="label" weight="bold" color="actionText" maxScale={1}>
        {count}
      </ScaledText>
    </View>
  );
}

function TabButton({ tab, attentionCount, isSelected, onPress }) {
  const { translate } = useLocale();
  const palette = usePalette();
  const { width, isLandscape, isTablet } = useLayout();
  const label = translate(tab.titleKey);
  const color = isSelected ? 'accentText' : 'secondaryText';
  const hasBadge = attentionCount > 0;
  const badgeText = translate('activity.today.attentionCount', { count: attentionCount });

  return (
    <BasePressable
      role="tab"
      label={label}
      aria-selected={isSelected}
      accessibilityValue={hasBadge ? { text: badgeText } : undefined}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={[
        styles.tab,
        isLandscape && !isTablet && styles.inlineTab,
        isSelected && { backgroundColor: palette.accentBackground },
      ]}
    >
      <View>
        <Icon name={isSelected ? tab.icon : `${tab.icon}-outline`} size={28} color={color} />
        {hasBadge && <AttentionBadge count={attentionCount} />}
      </View>
      <ScaledText
        variant="label"
        weight={isSelected ? 'semibold' : 'regular'}
        color={color}
        maxScale={Math.min(MAX_LABEL_SCALE, Math.max(1, width / LABEL_ROW_WIDTH))}
      >
        {label}
      </ScaledText>
    </BasePressable>
  );
}

export default function FloatingTabBar({ state, navigation, insets }) {
  const palette = usePalette();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const { attentionCount } = useToday();
  const paddingBottom = Math.max(insets.bottom, spacing.md);

  function selectTab(route) {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name, route.params);
  }

  return (
    <View
      onLayout={(event) => reportHeight(event.nativeEvent.layout.height)}
      style={[styles.container, { paddingBottom }]}
    >
      <BottomFade style={StyleSheet.absoluteFill} />
      <SurfaceCard role="tablist" style={[styles.bar, { boxShadow: palette.floatingShadow }]}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            tab={findRoute(route.name).tab}
            attentionCount={route.name === HOME_ROUTE_NAME ? attentionCount : 0}
            isSelected={index === state.index}
            onPress={() => selectTab(route)}
          />
        ))}
      </SurfaceCard>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: 10,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    gap: 0,
    width: '100%',
    maxWidth: sizes.readableWidth,
    padding: 6,
    borderRadius: radius.sheet,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 7,
    borderRadius: radius.sheet - 6,
  },
  inlineTab: { flexDirection: 'row', gap: spacing.lg },
  badge: {
    position: 'absolute',
    top: -10,
    left: 17,
    minWidth: 24,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderRadius: radius.round,
  },
});
