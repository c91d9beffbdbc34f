import { StyleSheet, View } from 'react-native';
import { PulseView, ScaledText, ScreenFrame } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { usePalette } from '../../context/PaletteContext';
import { useScreenInsets } from '../../hooks/ui/useScreenInsets';
import { radius, spacing } from '../../theme';
import PromptLayout from '../prompts/PromptLayout';
import VoiceHint from '../prompts/VoiceHint';
import MemberAvatar from '../shared/MemberAvatar';

// Fractions of the window's height.
const PHONE_AVATAR_RATIOS = { regular: 0.275, short: 0.24, landscape: 0.36 };
const TABLET_AVATAR_RATIOS = { portrait: 0.38, landscape: 0.5 };
// The avatar's size is divided by textScale to this power. A phone uses 0.5.
const TABLET_AVATAR_SHRINK_EXPONENT = 0.25;
const HALO_RATIO = 0.07;
const SHORT_WINDOW_HEIGHT = 700;
// A longer name in the largest variant would push the status line off screen.
const MAX_SHORT_NAME_LENGTH = 20;

const PULSE_KEYFRAMES = {
  from: { transform: [{ scale: 1 }] },
  to: { transform: [{ scale: 0.92 }] },
};

function Avatar({ member, size, isRinging }) {
  const palette = usePalette();
  return (
    <View style={{ padding: size * HALO_RATIO }}>
      <PulseView
        keyframes={PULSE_KEYFRAMES}
        isActive={isRinging}
        style={[
          StyleSheet.absoluteFill,
          styles.halo,
          { backgroundColor: palette.accentBackground },
        ]}
      />
      <MemberAvatar member={member} size={Math.round(size)} hasRing />
    </View>
  );
}

function PhoneLayout({ member, status, isRinging, children, ...promptProps }) {
  const { height, textScale, isLandscape } = useLayout();
  const { contentWidth } = useScreenInsets();
  // In landscape, PromptLayout gives the name one of two columns.
  const availableWidth = isLandscape ? (contentWidth - spacing.xl) / 2 : contentWidth;
  const isShort = height < SHORT_WINDOW_HEIGHT;
  const portraitShape = isShort ? 'short' : 'regular';
  const avatarRatio = PHONE_AVATAR_RATIOS[isLandscape ? 'landscape' : portraitShape];
  const nameProps =
    member.displayName.length > MAX_SHORT_NAME_LENGTH
      ? { variant: 'subtitle', maxScale: 1.2 }
      : { variant: isShort ? 'prompt' : 'display' };

  return (
    <PromptLayout {...promptProps}>
      <View style={styles.identity}>
        <Avatar
          member={member}
          size={(height * avatarRatio) / Math.sqrt(textScale)}
          isRinging={isRinging}
        />
        <ScaledText
          role="heading"
          align="center"
          availableWidth={availableWidth}
          style={!isShort && styles.name}
          {...nameProps}
        >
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
    </PromptLayout>
  );
}

function TabletLayout({
  member,
  status,
  question,
  voiceHint,
  isListening,
  isRinging,
  actions,
  children,
}) {
  const { height, textScale, isLandscape } = useLayout();
  const { contentWidth } = useScreenInsets();
  const avatarRatio = TABLET_AVATAR_RATIOS[isLandscape ? 'landscape' : 'portrait'];
  const avatarSize = (height * avatarRatio) / textScale ** TABLET_AVATAR_SHRINK_EXPONENT;
  const avatarWidth = avatarSize * (1 + 2 * HALO_RATIO) + spacing.xxl;
  const textProps = isLandscape
    ? { align: 'left', availableWidth: contentWidth - avatarWidth }
    : { align: 'center', availableWidth: contentWidth };
  const hasLongName = member.displayName.length > MAX_SHORT_NAME_LENGTH;
  const footer = <View style={isLandscape && styles.wideActions}>{actions}</View>;

  return (
    <ScreenFrame body="cued" maxWidth={Infinity} contentStyle={styles.centered} footer={footer}>
      <View style={isLandscape ? styles.row : styles.identity}>
        <Avatar member={member} size={avatarSize} isRinging={isRinging} />
        <View style={[styles.texts, { maxWidth: textProps.availableWidth }]}>
          <ScaledText
            role="heading"
            variant={hasLongName ? 'prompt' : 'largeDisplay'}
            {...textProps}
          >
            {member.displayName}
          </ScaledText>
          <ScaledText variant="title" weight="regular" color="secondaryText" {...textProps}>
            {status}
          </ScaledText>
          {question ? (
            <ScaledText variant="prompt" style={styles.name} {...textProps}>
              {question}
            </ScaledText>
          ) : null}
          <View style={[styles.details, styles.name, isLandscape && styles.leading]}>
            {voiceHint ? <VoiceHint text={voiceHint} isListening={isListening} /> : null}
            {children}
          </View>
        </View>
      </View>
    </ScreenFrame>
  );
}

/**
 * member's avatar and name, a status line and children, above actions. An optional question is
 * followed by its voiceHint.
 */
export default function CallLayout({ isRinging = false, ...props }) {
  const Layout = useLayout().isTablet ? TabletLayout : PhoneLayout;
  return <Layout isRinging={isRinging} {...props} />;
}

const styles = StyleSheet.create({
  halo: { borderRadius: radius.round },
  identity: { alignItems: 'center', gap: spacing.xs },
  name: { marginTop: spacing.md },
  details: { alignSelf: 'stretch', gap: spacing.sm },
  spacedDetails: { marginTop: spacing.lg },
  centered: { justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xxl },
  texts: { gap: spacing.xs },
  leading: { alignItems: 'flex-start' },
  wideActions: { paddingHorizontal: spacing.xxl, paddingBottom: spacing.md },
});
