import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../context/AppNavigationContext';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { usePalette } from '../../context/PaletteContext';
import { spacing } from '../../theme';
import Button from './Button';

/** The senior's Home button. It belongs in the top left corner. */
export default function HomeButton(buttonProps) {
  const { translate } = useLocale();
  const { returnHome } = useAppNavigation();
  const { shouldStack } = useLayout();
  const { isDark } = usePalette();
  return (
    <Button
      // In the light palette, accentBackground equals the top of the screen's gradient.
      variant={isDark ? 'tinted' : 'surface'}
      shape="compact"
      icon="home"
      label={translate('common.home')}
      isStacked={shouldStack}
      onPress={returnHome}
      style={[styles.button, !shouldStack && styles.padded]}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start' },
  padded: { paddingHorizontal: spacing.lg },
});
