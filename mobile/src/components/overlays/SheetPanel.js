import { BlurView } from 'expo-blur';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PaneLayoutProvider, useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { usePalette } from '../../context/PaletteContext';
import { useInputLock } from '../../context/settings/InputLockContext';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useMeasuredSize } from '../../hooks/ui/useMeasuredSize';
import { radius, sizes, spacing } from '../../theme';
import IconButton from '../buttons/IconButton';
import CuedScrollView from '../layout/CuedScrollView';
import PinnedFooter from '../layout/PinnedFooter';
import FadeInView from '../surfaces/FadeInView';
import ScaledText from '../text/ScaledText';

// The Close button is the accessible equivalent. Android shows the scrim without the blur.
function Backdrop({ onPress }) {
  const palette = usePalette();
  const { acceptPress } = useInputLock();

  function handleRelease(event) {
    if (acceptPress(event, { controlKey: 'backdrop' })) onPress();
  }

  return (
    <BlurView aria-hidden intensity={16} tint="dark" style={StyleSheet.absoluteFill}>
      <View
        testID="sheet-backdrop"
        onStartShouldSetResponder={() => true}
        onResponderRelease={handleRelease}
        style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }]}
      />
    </BlurView>
  );
}

function SheetHeader({ title, onClose }) {
  const { translate } = useLocale();
  const [titleSize, handleTitleLayout] = useMeasuredSize();
  return (
    <View style={styles.header}>
      <ScaledText
        role="heading"
        variant="heading"
        weight="bold"
        maxScale={1.35}
        numberOfLines={4}
        availableWidth={titleSize.width}
        onLayout={handleTitleLayout}
        style={styles.title}
      >
        {title}
      </ScaledText>
      <IconButton
        variant="surface"
        icon="close"
        label={translate('common.close')}
        onPress={onClose}
      />
    </View>
  );
}

function SheetBody({ footer, isScrollable, children }) {
  const { bottom } = useSafeAreaInsets();
  const { width, isShort } = useLayout();
  // In a short window, a footer below the content would leave it no height.
  const hasSideFooter = isShort && isScrollable && Boolean(footer && children);
  const paneWidth = hasSideFooter ? Math.min(width, sizes.readableWidth) / 2 : width;
  const footerStyle = [hasSideFooter && styles.sideFooter, { paddingBottom: bottom + spacing.lg }];

  return (
    <View style={[isScrollable ? styles.body : styles.fixedContent, hasSideFooter && styles.row]}>
      <PaneLayoutProvider width={paneWidth}>
        {isScrollable ? (
          <CuedScrollView
            // The whole sheet already avoids the keyboard.
            enabled={false}
            keyboardShouldPersistTaps="handled"
            style={hasSideFooter ? { marginBottom: bottom } : styles.body}
            contentContainerStyle={styles.content}
          >
            {children}
          </CuedScrollView>
        ) : (
          <View style={[styles.content, styles.fixedContent]}>{children}</View>
        )}
        {footer && <PinnedFooter style={[styles.footer, footerStyle]}>{footer}</PinnedFooter>}
      </PaneLayoutProvider>
    </View>
  );
}

/** The visible part of a BottomSheet. Without isScrollable it is full height, for a FlashList. */
export default function SheetPanel({ title, footer, isScrollable = true, onClose, children }) {
  const palette = usePalette();
  const safeArea = useSafeAreaInsets();
  useAnnouncement(title);
  const panelStyle = {
    marginTop: safeArea.top + spacing.xl,
    paddingBottom: footer ? 0 : safeArea.bottom,
    backgroundColor: palette.screenBackground,
    borderColor: palette.cardBorder,
    flexGrow: isScrollable ? 0 : 1,
  };

  return (
    <FadeInView style={StyleSheet.absoluteFill}>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Backdrop onPress={onClose} />
        <View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.panel, panelStyle]}
        >
          <SheetHeader title={title} onClose={onClose} />
          <SheetBody footer={footer} isScrollable={isScrollable}>
            {children}
          </SheetBody>
        </View>
      </KeyboardAvoidingView>
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.readableWidth,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
  row: { flexDirection: 'row' },
  // flex: -1 uses the content's height, and shrinks when that does not fit.
  body: { flex: -1 },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  fixedContent: { flex: 1 },
  footer: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  sideFooter: { width: '50%', alignSelf: 'flex-end', paddingLeft: 0 },
});
