import { StyleSheet, View } from 'react-native';
import { ScaledText, SectionHeading } from '../../components';
import { spacing } from '../../theme';
import PrintCollage from '../account/signIn/PrintCollage';

const COLLAGE_WIDTH = 220;

export default function PrintsHeading({ title, subtitle }) {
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
