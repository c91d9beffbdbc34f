import { StyleSheet, View } from 'react-native';
import { GradientSurface, Icon, ScaledText } from '../../components';
import { usePalette } from '../../context/PaletteContext';
import { radius } from '../../theme';
import { getInitials } from '../../utils/text';
import CoverPhoto from './CoverPhoto';

// A thumbnail has 480 px, which is blurred in a larger avatar.
const MAX_THUMBNAIL_SIZE = 200;
const MAX_RING_WIDTH = 7;

function Portrait({ member, size }) {
  const palette = usePalette();
  const initials = getInitials(member?.displayName ?? '');
  const fontSize = Math.round(size * (initials.length > 1 ? 0.36 : 0.44));
  return (
    <View aria-hidden style={[styles.portrait, { width: size, height: size }]}>
      <GradientSurface style={StyleSheet.absoluteFill} />
      {initials ? (
        <ScaledText
          weight="semibold"
          color="actionText"
          style={{ fontSize, lineHeight: Math.round(fontSize * 1.3) }}
        >
          {initials}
        </ScaledText>
      ) : (
        <Icon name="person" size={size * 0.45} color="actionText" />
      )}
      {member?.photo && (
        <CoverPhoto
          mediaItem={member.photo}
          rendition={size > MAX_THUMBNAIL_SIZE ? 'display' : 'thumbnail'}
          contentFit="cover"
          placeholderColor={palette.transparent}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

/** The photo or initials of member, `{displayName, photo}`. size includes the optional ring. */
export default function MemberAvatar({ member, size = 48, hasRing = false }) {
  const palette = usePalette();
  if (!hasRing) return <Portrait member={member} size={size} />;

  const ringWidth = Math.min(MAX_RING_WIDTH, Math.max(2, Math.round(size * 0.028)));
  const ringStyle = { padding: ringWidth, borderRadius: size / 2 };
  return (
    <GradientSurface gradient="avatarRingGradient" style={[ringStyle, { width: size }]}>
      <View style={[ringStyle, { backgroundColor: palette.screenBackground }]}>
        <Portrait member={member} size={size - 4 * ringWidth} />
      </View>
    </GradientSurface>
  );
}

const styles = StyleSheet.create({
  portrait: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    overflow: 'hidden',
  },
});
