import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { MemberAvatar, ScaledText } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { usePalette } from '../../context/PaletteContext';
import { radius, spacing } from '../../theme';

const MAX_AVATAR_SIZE = 320;
const AVATAR_HEIGHT_RATIOS = { regular: 0.275, short: 0.22 };
const HALO_RATIO = 0.07;
const SHORT_WINDOW_HEIGHT = 700;

const PULSE_ANIMATION = {
  animationName: { from: { transform: [{ scale: 1 }] }, to: { transform: [{ scale: 0.92 }] } },
  animationDuration: 1000,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

/** The other member's face and name, a status line, and children below. */
export default function CallIdentity({ member, status, isRinging = false, children }) {
  const palette = usePalette();
  const { height, textScale, isTablet } = useLayout();
  const isMotionReduced = useReducedMotion();
  const isShort = height < SHORT_WINDOW_HEIGHT;
  const preferredSize = height * AVATAR_HEIGHT_RATIOS[isShort ? 'short' : 'regular'];
  const size = isTablet ? MAX_AVATAR_SIZE : Math.round(preferredSize / Math.sqrt(textScale));

  return (
    <View style={styles.identity}>
      <View style={{ padding: size * HALO_RATIO, marginBottom: isShort ? 0 : spacing.md }}>
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            { borderRadius: radius.round, backgroundColor: palette.accentBackground },
            isRinging && !isMotionReduced && PULSE_ANIMATION,
          ]}
        />
        <MemberAvatar member={member} size={size} hasRing />
      </View>
      <ScaledText role="heading" variant={isShort ? 'prompt' : 'display'} align="center">
        {member.displayName}
      </ScaledText>
      <ScaledText
        variant={isShort ? 'subheading' : 'heading'}
        weight="regular"
        color="secondaryText"
        align="center"
        maxScale={1.35}
      >
        {status}
      </ScaledText>
      <View style={[styles.details, !isShort && styles.spacedDetails]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs },
  details: { alignSelf: 'stretch', gap: spacing.sm },
  spacedDetails: { marginTop: spacing.lg },
});
