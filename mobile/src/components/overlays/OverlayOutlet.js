import { StyleSheet, View } from 'react-native';
import { useOverlayList } from '../../context/OverlayContext';
import { useAndroidBack } from '../../hooks/ui/useAndroidBack';

/** Renders the open overlays above children. Only the top layer is exposed to the screen reader. */
export default function OverlayOutlet({ children }) {
  const overlays = useOverlayList();
  const topOverlay = overlays.at(-1);
  useAndroidBack(Boolean(topOverlay), topOverlay?.onBack);

  return (
    <View style={styles.layer}>
      <View aria-hidden={Boolean(topOverlay)} collapsable={false} style={styles.layer}>
        {children}
      </View>
      {overlays.map((overlay) => (
        <View
          key={overlay.id}
          aria-hidden={overlay !== topOverlay}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          {overlay.element}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
});
