import { StyleSheet, View } from 'react-native';
import { ScaledText, SurfaceCard } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { useMeasuredSize } from '../../hooks/ui/useMeasuredSize';

export default function PlayCountTile({ labelKey, playCount }) {
  const { translate } = useLocale();
  const [{ width }, handleLayout] = useMeasuredSize();
  return (
    <SurfaceCard accessible style={styles.tile}>
      <View onLayout={handleLayout}>
        <ScaledText variant="prompt">{playCount}</ScaledText>
        <ScaledText variant="secondary" color="secondaryText" availableWidth={width}>
          {translate(labelKey, { count: playCount })}
        </ScaledText>
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
});
