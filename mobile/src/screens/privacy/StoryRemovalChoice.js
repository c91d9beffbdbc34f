import { ChoiceGroup } from '../../components';
import { useLocale } from '../../context/LocaleContext';

/** Asks a departing member about their stories. value is true to remove them. */
export default function StoryRemovalChoice({ value, onChange }) {
  const { translate } = useLocale();
  const options = ['keep', 'remove'].map((choice) => ({
    value: choice === 'remove',
    label: translate(`privacy.stories.${choice}.title`),
    subtitle: translate(`privacy.stories.${choice}.description`),
  }));
  return (
    <ChoiceGroup
      title={translate('privacy.stories.title')}
      note={translate('privacy.stories.note')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
