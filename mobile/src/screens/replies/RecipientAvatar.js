import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';
import { GradientSurface, PulseView } from '../../components';
import { usePalette } from '../../context/PaletteContext';
import { radius } from '../../theme';
import MemberAvatar from '../shared/MemberAvatar';

const BADGE_RATIO = 0.3;
const PULSE_KEYFRAMES = {
  from: { transform: [{ scale: 1 }] },
  to: { transform: [{ scale: 0.85 }] },
};

function Glyph({ name, size }) {
  return <Ionicons name={name} size={Math.round(size * 0.55)} color={usePalette().actionText} />;
}

/**
 * The avatar of recipient, or a group of people for the whole family. The optional badge is
 * `{icon, background, isPulsing}`, where background is a palette token.
 */
export default function RecipientAvatar({ recipient, size, badge }) {
  const palette = usePalette();
  const badgeSize = Math.round(size * BADGE_RATIO);
  const badgeStyle = {
    width: badgeSize,
    height: badgeSize,
    backgroundColor: palette[badge?.background],
    borderColor: palette.screenBackground,
  };
  return (
    <View>
      {recipient ? (
        <MemberAvatar member={recipient} size={size} hasRing />
      ) : (
        <GradientSurface style={[styles.circle, { width: size, height: size }]}>
          <Glyph name="people" size={size} />
        </GradientSurface>
      )}
      {badge && (
        <PulseView
          keyframes={PULSE_KEYFRAMES}
          isActive={Boolean(badge.isPulsing)}
          style={[styles.circle, styles.badge, badgeStyle]}
        >
          <Glyph name={badge.icon} size={badgeSize} />
        </PulseView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  badge: { position: 'absolute', right: 0, bottom: 0, borderWidth: 4 },
});
