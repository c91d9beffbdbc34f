import { useState } from 'react';
import { ChoiceSheet, LinkRow, RowGroup, SwitchRow } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { useFieldLimits } from '../../../hooks/forms/useFieldLimits';
import { LANGUAGE_OPTIONS } from '../../../i18n';
import PhotoFrameRow from './PhotoFrameRow';
import QuietHoursGroup from './QuietHoursGroup';
import TextSizeCard from './TextSizeCard';
import WeatherLocationRow from './WeatherLocationRow';

const AUTO_RETURN_DELAYS_SEC = [30, 60, 90, 120, 180, 300, 600];

/** A row that shows the chosen option and opens the others in a sheet. */
function ChoiceRow({ icon, title, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <LinkRow
        icon={icon}
        title={title}
        subtitle={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet
        isVisible={isOpen}
        title={title}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

/** The settings that are edited both on a device and remotely. onChange gets the changed field. */
export default function SettingsForm({ values, isForSenior, onChange, onEditWeatherLocation }) {
  const { translate, formatDuration } = useLocale();
  const themeOptions = useFieldLimits('SettingValues').theme.enum.map((theme) => ({
    value: theme,
    label: translate(`settings.theme.${theme}`),
  }));
  const autoReturnOptions = AUTO_RETURN_DELAYS_SEC.map((delaySec) => ({
    value: delaySec,
    label: formatDuration(delaySec),
  }));

  return (
    <>
      <TextSizeCard
        fontScale={values.fontScale}
        onChange={(fontScale) => onChange({ fontScale })}
      />
      <RowGroup>
        <ChoiceRow
          icon="language"
          title={translate('account.language')}
          options={LANGUAGE_OPTIONS}
          value={values.language}
          onChange={(language) => onChange({ language })}
        />
        <ChoiceRow
          icon="contrast"
          title={translate('settings.theme.title')}
          options={themeOptions}
          value={values.theme}
          onChange={(theme) => onChange({ theme })}
        />
      </RowGroup>
      <RowGroup title={translate('settings.sections.home')}>
        <SwitchRow
          icon="leaf"
          title={translate('settings.simpleMode.title')}
          subtitle={translate('settings.simpleMode.description')}
          value={values.simpleMode}
          onChange={(simpleMode) => onChange({ simpleMode })}
        />
        {isForSenior && (
          <PhotoFrameRow showsPhotoFrame={values.showsPhotoFrame} onChange={onChange} />
        )}
        {isForSenior && (
          <SwitchRow
            icon="megaphone"
            {...translate('prompts.arrivals.setting')}
            value={values.announcesArrivals}
            onChange={(announcesArrivals) => onChange({ announcesArrivals })}
          />
        )}
        <WeatherLocationRow
          weatherLocation={values.weatherLocation}
          onPress={onEditWeatherLocation}
        />
        <ChoiceRow
          icon="timer"
          title={translate('settings.autoReturn.title')}
          options={autoReturnOptions}
          value={values.autoReturnSec}
          onChange={(autoReturnSec) => onChange({ autoReturnSec })}
        />
      </RowGroup>
      {isForSenior && (
        <QuietHoursGroup
          quietHours={values.quietHours}
          onChange={(quietHours) => onChange({ quietHours })}
        />
      )}
    </>
  );
}
