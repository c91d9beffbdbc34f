import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { sizes } from '../../theme';
import Icon from '../text/Icon';

/** An icon on a tinted square. tone is accent, success, warning or danger. */
export default function IconTile({ icon, tone = 'accent', size = sizes.iconTile }) {
  const palette = usePalette();
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size * 0.3,
    backgroundColor: palette[`${tone}Background`],
  };
  return (
    <View style={[styles.tile, tileStyle]}>
      <Icon name={icon} size={size * 0.54} color={`${tone}Text`} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
