import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { spacing } from '../../theme';
import SurfaceCard from '../surfaces/SurfaceCard';
import ScaledText from '../text/ScaledText';
import SectionHeading from '../text/SectionHeading';

/** A card of rows separated by dividers, with an optional title above and note below. */
export default function RowGroup({ title, note, children, ...cardProps }) {
  const palette = usePalette();
  const dividerStyle = { borderTopWidth: 1, borderColor: palette.divider };
  return (
    <View style={styles.group}>
      {title ? <SectionHeading style={styles.title}>{title}</SectionHeading> : null}
      <SurfaceCard isPadded={false} {...cardProps}>
        {Children.toArray(children).map((row, index) => (
          <View key={row.key} style={index > 0 && dividerStyle}>
            {row}
          </View>
        ))}
      </SurfaceCard>
      {note ? (
        <ScaledText variant="secondary" color="secondaryText">
          {note}
        </ScaledText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  title: { marginTop: spacing.sm },
});
