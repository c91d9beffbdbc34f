import Icon from '../text/Icon';
import Row from './Row';
import RowGroup from './RowGroup';

/** Radio rows. Each option is `{value, label, subtitle?, icon?, leading?, isDisabled?}`. */
export default function ChoiceGroup({ title, label = title, note, options, value, onChange }) {
  return (
    <RowGroup role="radiogroup" aria-label={label} title={title} note={note}>
      {options.map(({ value: optionValue, label: optionLabel, ...rowProps }) => {
        const isChecked = optionValue === value;
        return (
          <Row
            key={String(optionValue)}
            role="radio"
            label={optionLabel}
            accessibilityHint={rowProps.subtitle}
            aria-checked={isChecked}
            title={optionLabel}
            trailing={
              <Icon
                name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
                size={30}
                color={isChecked ? 'accentText' : 'inputBorder'}
              />
            }
            onPress={() => onChange(optionValue)}
            {...rowProps}
          />
        );
      })}
    </RowGroup>
  );
}
