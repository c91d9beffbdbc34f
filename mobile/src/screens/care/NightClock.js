import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { BasePressable, FullScreenOverlay, Icon, ScaledText } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { usePalette } from '../../context/PaletteContext';
import { useServices } from '../../context/ServicesContext';
import { useDeviceMinute } from '../../hooks/ui/useDeviceMinute';
import { spacing } from '../../theme';
import { capitalizeFirstLetter } from '../../utils/text';

const DAY_PART_ICONS = {
  beforeDawn: 'moon',
  morning: 'sunny-outline',
  afternoon: 'sunny',
  evening: 'moon-outline',
  night: 'moon',
};

const METRICS = {
  phone: {
    iconSize: 56,
    timeVariant: 'largeClock',
    periodVariant: 'heading',
    titleVariant: 'title',
    dateVariant: 'body',
    hintVariant: 'secondary',
  },
  tablet: {
    iconSize: 80,
    timeVariant: 'fullScreenClock',
    periodVariant: 'prompt',
    titleVariant: 'display',
    dateVariant: 'subtitle',
    hintVariant: 'subheading',
  },
};

function NightText(textProps) {
  return <ScaledText color="nightText" weight="regular" align="center" {...textProps} />;
}

/**
 * The whole screen is one button that calls onWake. The backlight is dim only while it is mounted,
 * so whatever replaces it has the usual brightness.
 */
export default function NightClock({ onWake }) {
  const { translate, formatClock, formatDate, formatTime, getDayPart } = useLocale();
  const { backlight } = useServices();
  const { isLandscape, isTablet } = useLayout();
  const metrics = isTablet ? METRICS.tablet : METRICS.phone;
  const palette = usePalette();
  const now = useDeviceMinute();
  const { time, period } = formatClock(now);
  const dayPart = getDayPart(now);
  const title = translate(`care.night.titles.${dayPart}`);
  const hint = translate('care.night.hint');

  useEffect(() => {
    backlight.setDimmed(true);
    return () => {
      backlight.setDimmed(false);
    };
  }, [backlight]);

  return (
    <FullScreenOverlay label={title}>
      <View style={[styles.background, { backgroundColor: palette.nightBackground }]}>
        <StatusBar hidden />
        <BasePressable
          label={[title, formatTime(now), hint].join(', ')}
          onPress={onWake}
          style={styles.content}
        >
          {(isTablet || !isLandscape) && (
            <Icon name={DAY_PART_ICONS[dayPart]} size={metrics.iconSize} color="nightText" />
          )}
          <View style={styles.timeRow}>
            <NightText variant={metrics.timeVariant} weight="medium">
              {time}
            </NightText>
            {period && (
              <NightText variant={metrics.periodVariant} maxScale={1.2}>
                {period}
              </NightText>
            )}
          </View>
          <NightText variant={metrics.titleVariant} weight="medium">
            {title}
          </NightText>
          <NightText variant={metrics.dateVariant} maxScale={1.4}>
            {capitalizeFirstLetter(formatDate(now, 'weekdayMonthDay'))}
          </NightText>
          <NightText variant={metrics.hintVariant} maxScale={1.3} style={styles.hint}>
            {hint}
          </NightText>
        </BasePressable>
      </View>
    </FullScreenOverlay>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1 },
  content: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  timeRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
  hint: { marginTop: spacing.xxl },
});
