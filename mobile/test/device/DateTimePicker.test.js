import './native';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import DateTimePicker from '../../src/device/DateTimePicker';

const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(jest.fn());
jest.spyOn(DateTimePickerAndroid, 'dismiss').mockResolvedValue(true);

function buildPicker(props) {
  const defaultProps = { mode: 'time', value: '02:30', label: 'Start', language: 'fr' };
  return <DateTimePicker {...defaultProps} onChange={jest.fn()} onClose={jest.fn()} {...props} />;
}

function getShownDate() {
  return Platform.OS === 'android'
    ? openDialog.mock.lastCall[0].value
    : new Date(screen.getByLabelText('Start').props.date);
}

function pickDate(date) {
  const event = { nativeEvent: { timestamp: date.getTime() } };
  if (Platform.OS === 'android') {
    openDialog.mock.lastCall[0].onValueChange(event, date);
  } else {
    fireEvent(screen.getByLabelText('Start'), 'change', event);
  }
}

test('shows a date as that day in the native time zone', () => {
  render(buildPicker({ mode: 'date', value: '2027-02-01' }));
  expect(getShownDate()).toEqual(new Date('2027-02-01T00:00-05:00'));
});

test('shows a time as that time in the native time zone', () => {
  render(buildPicker());
  expect(getShownDate()).toEqual(new Date('2024-01-10T02:30-05:00'));
});

test.each([
  ['date', '2027-02-01', '2027-03-14'],
  ['time', '02:30', '23:05'],
])('reports a picked %s as a wall-clock string', (mode, value, expectedValue) => {
  const onChange = jest.fn();
  render(buildPicker({ mode, value, onChange }));
  pickDate(new Date('2027-03-14T23:05-04:00'));
  expect(onChange).toHaveBeenCalledWith(expectedValue);
});

test('a re-render replaces the handler without reopening the dialog', () => {
  const onChange = jest.fn();
  render(buildPicker());
  screen.rerender(buildPicker({ onChange }));
  pickDate(new Date('2027-01-01T09:00-05:00'));
  expect(onChange).toHaveBeenCalledWith('09:00');
  expect(openDialog).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
});
