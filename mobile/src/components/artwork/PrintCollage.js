import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import beachPrint from '../../../assets/prints/beach.svg';
import birthdayPrint from '../../../assets/prints/birthday.svg';
import hillsPrint from '../../../assets/prints/hills.svg';
import { usePalette } from '../../context/PaletteContext';

const HEIGHT_RATIO = 0.63;
const PRINT_ASPECT_RATIO = 0.8;

// Positions and widths are fractions of the collage's width. The last print is on top.
const PRINTS = [
  { source: beachPrint, left: 0.025, top: 0.105, width: 0.385, rotation: '-10deg' },
  { source: birthdayPrint, left: 0.59, top: 0.09, width: 0.385, rotation: '9deg' },
  { source: hillsPrint, left: 0.27, top: 0.005, width: 0.46, rotation: '-1deg' },
];

/** Three tilted, decorative prints. */
export default function PrintCollage({ width }) {
  const palette = usePalette();
  const borderWidth = width * 0.014;
  const borderRadius = width * 0.055;

  return (
    <View aria-hidden style={{ width, height: width * HEIGHT_RATIO }}>
      {PRINTS.map((print) => (
        <View
          key={print.rotation}
          style={[
            styles.print,
            {
              left: width * print.left,
              top: width * print.top,
              width: width * print.width,
              padding: borderWidth,
              borderRadius,
              backgroundColor: palette.printBorder,
              boxShadow: palette.floatingShadow,
              transform: [{ rotate: print.rotation }],
            },
          ]}
        >
          <Image
            source={print.source}
            accessibilityLabel=""
            style={[styles.image, { borderRadius: borderRadius - borderWidth }]}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  print: { position: 'absolute', aspectRatio: PRINT_ASPECT_RATIO },
  image: { flex: 1 },
});
