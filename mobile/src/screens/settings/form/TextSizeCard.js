import { StyleSheet } from 'react-native';
import { GradientSurface, ScaledText, Stepper, SurfaceCard } from '../../../components';
import { LayoutProvider } from '../../../context/LayoutContext';
import { useLocale } from '../../../context/LocaleContext';
import { useFieldLimits } from '../../../hooks/forms/useFieldLimits';
import { radius, spacing } from '../../../theme';

const FONT_SCALE_STEP = 10;

/** The preview is below the stepper, so that its growth does not move the buttons. */
export default function TextSizeCard({ fontScale, onChange }) {
  const { translate } = useLocale();
  const { minimum, maximum } = useFieldLimits('SettingValues').fontScale;

  return (
    <SurfaceCard>
      <Stepper
        label={translate('settings.textSize.title')}
        value={fontScale}
        min={minimum}
        max={maximum}
        step={FONT_SCALE_STEP}
        formatValue={(percent) => translate('settings.percent', { percent })}
        onChange={onChange}
      />
      <LayoutProvider fontScale={fontScale}>
        <GradientSurface style={styles.preview}>
          <ScaledText variant="secondary" color="actionText">
            {translate('settings.textSize.preview')}
          </ScaledText>
          <ScaledText variant="subheading" color="actionText">
            {translate('settings.textSize.sample')}
          </ScaledText>
        </GradientSurface>
      </LayoutProvider>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  preview: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.button,
  },
});
