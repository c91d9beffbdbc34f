import { StyleSheet, View } from 'react-native';
import {
  Button,
  PrintCollage,
  ScaledText,
  ScreenFrame,
  SectionHeading,
  SurfaceCard,
} from '../../../components';
import { useLayout } from '../../../context/LayoutContext';
import { useLocale } from '../../../context/LocaleContext';
import { useSetGuestLanguage } from '../../../context/PreferencesContext';
import { useScreenInsets } from '../../../hooks/ui/useScreenInsets';
import { LANGUAGE_OPTIONS } from '../../../i18n';
import { spacing } from '../../../theme';

const COLUMN_WIDTH = 520;

function LanguageSwitch() {
  const { language } = useLocale();
  const setGuestLanguage = useSetGuestLanguage();
  const otherLanguage = LANGUAGE_OPTIONS.find(({ value }) => value !== language);
  return (
    <Button
      variant="text"
      shape="pill"
      icon="globe-outline"
      label={otherLanguage.label}
      accessibilityLanguage={otherLanguage.value}
      onPress={() => setGuestLanguage(otherLanguage.value)}
      style={styles.languageSwitch}
    />
  );
}

/** The artwork and name above a card that holds one step; side by side in landscape. */
export default function SignInLayout({ title, children }) {
  const { translate } = useLocale();
  const { height, isLandscape, isShort, sizeClass, textScale } = useLayout();
  const hasColumns = isLandscape && sizeClass === 'wide';
  const maxWidth = hasColumns ? 2 * COLUMN_WIDTH : COLUMN_WIDTH;
  const { contentWidth } = useScreenInsets(maxWidth);
  const collageWidth = hasColumns
    ? Math.min(contentWidth / 2 - spacing.xxl, height * 0.85)
    : Math.min(contentWidth, (height * 0.43) / textScale);

  return (
    <ScreenFrame maxWidth={maxWidth} contentStyle={hasColumns ? styles.columns : styles.stack}>
      <View
        style={[
          styles.brand,
          hasColumns && styles.column,
          hasColumns && isShort && styles.topColumn,
        ]}
      >
        <PrintCollage width={collageWidth} />
        <ScaledText role="heading" variant="prompt" style={styles.appName}>
          {translate('common.appName')}
        </ScaledText>
        <ScaledText color="secondaryText" align="center" maxScale={1.25}>
          {translate('account.signIn.tagline')}
        </ScaledText>
      </View>
      <View style={hasColumns && styles.column}>
        <SurfaceCard>
          <SectionHeading variant="heading" weight="bold">
            {title}
          </SectionHeading>
          {children}
        </SurfaceCard>
        <LanguageSwitch />
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  stack: { justifyContent: 'center', gap: spacing.xl },
  columns: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxl },
  column: { flex: 1 },
  // Centred beside a card that scrolls, the name would be off screen.
  topColumn: { alignSelf: 'flex-start' },
  brand: { alignItems: 'center' },
  appName: { marginTop: spacing.md, letterSpacing: -1 },
  languageSwitch: { alignSelf: 'center', marginTop: spacing.xs },
});
