import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';

/** Fills its parent with the screen gradient, and matches the status bar to the palette. */
export default function ScreenBackground({ style, children, ...viewProps }) {
  const palette = usePalette();
  return (
    <View
      style={[styles.screen, { backgroundColor: palette.screenBackground }, style]}
      {...viewProps}
    >
      <StatusBar style={palette.isDark ? 'light' : 'dark'} />
      <LinearGradient
        colors={[palette.screenGradientStart, palette.screenBackground]}
        style={styles.gradient}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, height: '45%' },
});
