import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Banner,
  Icon,
  ScaledText,
  ScreenFrame,
  SectionHeading,
  SurfaceCard,
} from '../../../components';
import { LayoutProvider } from '../../../context/LayoutContext';
import { useLocale } from '../../../context/LocaleContext';
import { useRemoteSettings } from '../../../hooks/care/useRemoteSettings';
import { spacing } from '../../../theme';
import { DEFAULT_QUIET_HOURS } from '../../../utils/care/quietHours';
import QuietHoursGroup from '../../settings/form/QuietHoursGroup';
import SkipButton from './SkipButton';

const FONT_SCALES = [100, 130, 160];

function TextSizeOption({ fontScale, ...pressableProps }) {
  const { translate } = useLocale();
  const label = translate(`account.firstRun.sizes.${fontScale}`);
  return (
    <SurfaceCard label={label} style={styles.option} {...pressableProps}>
      <View style={styles.sample}>
        <LayoutProvider fontScale={fontScale}>
          <ScaledText weight="semibold" color="accentText">
            {label}
          </ScaledText>
        </LayoutProvider>
      </View>
      <Icon name="chevron-forward" size={24} color="secondaryText" />
    </SurfaceCard>
  );
}

/** Asks for the senior's quiet hours and text size. Choosing the size saves both and ends the step. */
export default function SeniorSettingsStep({ senior: { displayName: name }, progress, onDone }) {
  const { translate } = useLocale();
  const { submitSettings, isSaving } = useRemoteSettings();
  const [quietHours, setQuietHours] = useState(DEFAULT_QUIET_HOURS);

  return (
    <ScreenFrame
      title={translate('account.firstRun.settingsTitle')}
      action={<SkipButton onPress={onDone} />}
    >
      {progress}
      <Banner tone="success" message={translate('account.firstRun.paired', { name })} />
      <QuietHoursGroup quietHours={quietHours} onChange={setQuietHours} />
      <SectionHeading>{translate('account.firstRun.textSize', { name })}</SectionHeading>
      {FONT_SCALES.map((fontScale) => (
        <TextSizeOption
          key={fontScale}
          fontScale={fontScale}
          isDisabled={isSaving}
          onPress={() => submitSettings({ fontScale, quietHours }, onDone)}
        />
      ))}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm },
  sample: { flex: 1 },
});
