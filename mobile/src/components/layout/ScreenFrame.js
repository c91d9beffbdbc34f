import { createContext, useContext, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useLayout } from '../../context/LayoutContext';
import { usePalette } from '../../context/PaletteContext';
import { useSession } from '../../context/SessionContext';
import { useMeasuredSize } from '../../hooks/ui/useMeasuredSize';
import { useScreenInsets } from '../../hooks/ui/useScreenInsets';
import { sizes, spacing } from '../../theme';
import Button from '../buttons/Button';
import BottomFade from './BottomFade';
import CuedScrollView from './CuedScrollView';
import PinnedFooter from './PinnedFooter';
import ScreenBackground from './ScreenBackground';
import ScreenHeader from './ScreenHeader';

// Keeps a field's error message, or the button below it, visible above the keyboard.
const KEYBOARD_CLEARANCE = 104;

const BodyLayoutContext = createContext(null);

/** Returns the enclosing ScreenFrame's `{padding, keyboardOffset}` for a scrolling body. */
export function useBodyLayout() {
  return useContext(BodyLayoutContext);
}

function ScreenBody({ body, contentStyle, children }) {
  const { padding, keyboardOffset } = useBodyLayout();
  const scrollProps = { bottomOffset: keyboardOffset, keyboardShouldPersistTaps: 'handled' };
  const { paddingBottom, ...otherPadding } = padding;

  if (body === 'scroll') {
    return (
      <KeyboardAwareScrollView
        // Lets a hardware keyboard scroll content that has no control.
        tabIndex={0}
        contentContainerStyle={[styles.scrollContent, padding, contentStyle]}
        {...scrollProps}
      >
        {children}
      </KeyboardAwareScrollView>
    );
  }
  if (body === 'cued') {
    return (
      <CuedScrollView
        style={{ marginBottom: paddingBottom }}
        contentContainerStyle={[styles.scrollContent, otherPadding, contentStyle]}
        {...scrollProps}
      >
        {children}
      </CuedScrollView>
    );
  }
  return <View style={[styles.fixedContent, padding, contentStyle]}>{children}</View>;
}

/**
 * The frame of a screen: gradient, safe areas, header, body and a footer that stays above the
 * keyboard. body is `scroll`, `cued` (scrolls with a "More" button, for the senior) or `fixed`
 * (for a ScreenList or a custom layout). Pass `maxWidth={Infinity}` to fill a tablet.
 * mainAction holds the props of a Button, which is in the footer or the header.
 */
export default function ScreenFrame({
  title,
  action,
  onBack,
  mainAction,
  footer,
  body = 'scroll',
  maxWidth = sizes.readableWidth,
  contentStyle,
  children,
}) {
  const palette = usePalette();
  const { top, bottom, horizontal } = useScreenInsets(maxWidth);
  const [footerSize, handleFooterLayout] = useMeasuredSize();
  const { isShort, sizeClass } = useLayout();
  const { isSenior } = useSession();
  // A footer would leave a short window too little height, and be too wide across a tablet.
  // On the senior's device, Home and Back already fill the header.
  const isFullWidth = sizeClass === 'wide' && maxWidth === Infinity;
  const hasHeaderButton = !isSenior && (isShort || isFullWidth);
  const headerButton = mainAction && hasHeaderButton && <Button shape="pill" {...mainAction} />;
  const footerButton = mainAction && !hasHeaderButton && <Button {...mainAction} />;
  const hasFooter = Boolean(footer || footerButton);
  const bodyLayout = useMemo(
    () => ({
      padding: {
        paddingTop: spacing.xs,
        paddingHorizontal: horizontal,
        paddingBottom: hasFooter ? spacing.lg : bottom,
      },
      keyboardOffset: Math.max(KEYBOARD_CLEARANCE, footerSize.height + spacing.xxl),
    }),
    [horizontal, bottom, hasFooter, footerSize.height],
  );
  const footerStyle = {
    paddingHorizontal: horizontal,
    paddingBottom: bottom,
    backgroundColor: palette.screenBackground,
  };

  return (
    <ScreenBackground>
      <View style={[styles.header, { paddingTop: top }]}>
        {title ? (
          <ScreenHeader
            title={title}
            mainButton={headerButton}
            action={action}
            onBack={onBack}
            maxWidth={maxWidth}
          />
        ) : null}
      </View>
      <BodyLayoutContext value={bodyLayout}>
        <ScreenBody body={body} contentStyle={contentStyle}>
          {children}
        </ScreenBody>
      </BodyLayoutContext>
      {hasFooter && (
        <KeyboardStickyView offset={{ opened: bottom - spacing.md }}>
          <PinnedFooter onLayout={handleFooterLayout} style={[styles.footer, footerStyle]}>
            <BottomFade style={styles.footerFade} />
            {footer}
            {footerButton}
          </PinnedFooter>
        </KeyboardStickyView>
      )}
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  header: { zIndex: 1 },
  scrollContent: { flexGrow: 1, gap: spacing.md },
  fixedContent: { flex: 1, gap: spacing.md },
  footer: { paddingTop: spacing.md, gap: spacing.sm },
  footerFade: {
    position: 'absolute',
    top: -spacing.lg,
    left: 0,
    right: 0,
    height: spacing.xl,
    pointerEvents: 'none',
  },
});
