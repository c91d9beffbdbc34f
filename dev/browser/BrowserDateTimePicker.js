/** Implements `DateTimePicker` with an HTML input, which stays open like the iOS wheel. */
export default function BrowserDateTimePicker({
  mode,
  value,
  minimumValue,
  label,
  language,
  colorScheme,
  textColor,
  accentColor,
  onChange,
}) {
  function handleChange({ target }) {
    if (target.validity.valid) {
      onChange(target.value);
    }
  }

  return (
    <input
      required
      type={mode}
      defaultValue={value}
      min={minimumValue}
      lang={language}
      aria-label={label}
      data-testid={`${mode}-picker`}
      style={{ ...inputStyle, colorScheme, color: textColor, borderColor: accentColor }}
      onChange={handleChange}
    />
  );
}

const inputStyle = {
  boxSizing: 'border-box',
  width: '100%',
  minHeight: 64,
  padding: '0 16px',
  borderWidth: 2,
  borderStyle: 'solid',
  borderRadius: 14,
  background: 'transparent',
  fontFamily: 'Lexend_400Regular, sans-serif',
  fontSize: 20,
};
