import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import ScaledText from '../text/ScaledText';
import SectionHeading from '../text/SectionHeading';
import PrintCollage from './PrintCollage';

const COLLAGE_WIDTH = 220;

export default function CollageHeading({ title, subtitle }) {
  return (
    <View style={styles.heading}>
      <View style={styles.artwork}>
        <PrintCollage width={COLLAGE_WIDTH} />
      </View>
      <SectionHeading variant="heading" weight="bold" align="center">
        {title}
      </SectionHeading>
      <ScaledText variant="secondary" color="secondaryText" align="center">
        {subtitle}
      </ScaledText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, paddingVertical: spacing.md },
  artwork: { alignSelf: 'center', marginBottom: spacing.md },
});
