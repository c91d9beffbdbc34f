import { fireEvent, screen } from '@testing-library/react-native';
import { ChipGroup, DateTimeField, Stepper, SwitchRow, TextField } from '../../src/components';
import { pressControl } from '../support/controls';
import { renderScreen } from '../support/renderScreen';

async function renderControl(Control, props) {
  const onChange = jest.fn();
  await renderScreen({ element: <Control onChange={onChange} {...props} /> });
  return onChange;
}

test('the counter counts an emoji as one character', async () => {
  await renderControl(TextField, { label: 'Title', value: 'Cake🎂', maxLength: 5 });

  expect(screen.getByText('5 of 5')).toBeOnTheScreen();
});

test('the counter is hidden far from the limit', async () => {
  await renderControl(TextField, { label: 'Title', value: 'Cake', maxLength: 80 });

  expect(screen.queryByText('4 of 80')).toBeNull();
});

test('multiple chips report their values in the order of the options', async () => {
  const options = ['Sun', 'Mon', 'Tue'].map((label, value) => ({ label, value }));
  const onChange = await renderControl(ChipGroup, { options, value: [2], isMultiple: true });

  await pressControl('Sun', 'checkbox');

  expect(onChange).toHaveBeenCalledWith([0, 2]);
});

test('a stepper clamps its value to max', async () => {
  const props = { label: 'Size', value: 190, min: 100, max: 200, step: 25 };
  const onChange = await renderControl(Stepper, props);

  await pressControl('Increase: Size');

  expect(onChange).toHaveBeenCalledWith(200);
});

test('a switch row reports the opposite value', async () => {
  const onChange = await renderControl(SwitchRow, { title: 'Simple mode', value: false });

  await pressControl('Simple mode', 'switch');

  expect(onChange).toHaveBeenCalledWith(true);
});

test('a time field reports the value from the platform picker', async () => {
  const props = { label: 'Start', mode: 'time', value: '14:30' };
  const onChange = await renderControl(DateTimeField, props);

  await pressControl('Start, 2:30 p.m.');
  fireEvent.changeText(screen.getByTestId('time-picker'), '09:15');

  expect(onChange).toHaveBeenCalledWith('09:15');
});
