import { StyleSheet, View } from 'react-native';
import { PulseView, ScaledText } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { usePalette } from '../../context/PaletteContext';
import { radius, spacing } from '../../theme';
import MemberAvatar from '../shared/MemberAvatar';

const TABLET_AVATAR_SIZE = 300;
const AVATAR_HEIGHT_RATIOS = { regular: 0.275, short: 0.24, landscape: 0.36 };
const HALO_RATIO = 0.07;
const SHORT_WINDOW_HEIGHT = 700;
// A longer name in the largest type would push the status line off screen.
const MAX_SHORT_NAME_LENGTH = 20;

const PULSE_KEYFRAMES = {
  from: { transform: [{ scale: 1 }] },
  to: { transform: [{ scale: 0.92 }] },
};

function computeAvatarSize({ height, textScale, isTablet, isLandscape }) {
  const portraitShape = height < SHORT_WINDOW_HEIGHT ? 'short' : 'regular';
  const heightRatio = AVATAR_HEIGHT_RATIOS[isLandscape ? 'landscape' : portraitShape];
  const fullSize = isTablet ? TABLET_AVATAR_SIZE : height * heightRatio;
  return Math.round(fullSize / Math.sqrt(textScale));
}

/** The other member's face and name, a status line, and children below. */
export default function CallIdentity({ member, status, isRinging = false, children }) {
  const palette = usePalette();
  const layout = useLayout();
  const isShort = layout.height < SHORT_WINDOW_HEIGHT;
  const size = computeAvatarSize(layout);
  const shortNameVariant = isShort ? 'prompt' : 'display';
  const nameProps =
    member.displayName.length > MAX_SHORT_NAME_LENGTH
      ? { variant: 'subtitle', maxScale: 1.2 }
      : { variant: shortNameVariant };

  return (
    <View style={styles.identity}>
      <View style={{ padding: size * HALO_RATIO, marginBottom: isShort ? 0 : spacing.md }}>
        <PulseView
          keyframes={PULSE_KEYFRAMES}
          isActive={isRinging}
          style={[
            StyleSheet.absoluteFill,
            { borderRadius: radius.round, backgroundColor: palette.accentBackground },
          ]}
        />
        <MemberAvatar member={member} size={size} hasRing />
      </View>
      <ScaledText role="heading" align="center" {...nameProps}>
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
