import { AnswerButtons, Button } from '../../src/components';
import { advanceTime } from '../support/dataRuntime';
import { pressControl, renderSeniorApp } from '../support/renderApp';

test.each([
  [500, 1],
  [600, 2],
])(
  'a guarded button pressed again after %d ms fires %d time(s)',
  async (delayMs, expectedCount) => {
    const onPress = jest.fn();
    await renderSeniorApp({ element: <Button label="Next" hasRepeatGuard onPress={onPress} /> });

    await pressControl('Next');
    await advanceTime(delayMs);
    await pressControl('Next');

    expect(onPress).toHaveBeenCalledTimes(expectedCount);
  },
);

test('a loading button ignores presses', async () => {
  const onPress = jest.fn();
  await renderSeniorApp({ element: <Button label="Save" isLoading onPress={onPress} /> });

  await pressControl('Save');

  expect(onPress).not.toHaveBeenCalled();
});

test('No is ignored immediately after Yes', async () => {
  const handlers = { onAccept: jest.fn(), onDecline: jest.fn() };
  await renderSeniorApp({ element: <AnswerButtons {...handlers} /> });

  await pressControl('Yes');
  await pressControl('No');

  expect(handlers.onAccept).toHaveBeenCalledTimes(1);
  expect(handlers.onDecline).not.toHaveBeenCalled();
});
