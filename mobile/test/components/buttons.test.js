import { screen } from '@testing-library/react-native';
import { AnswerButtons, Button, HomeButton } from '../../src/components';
import { SeniorInputLock } from '../../src/navigation/background/deviceGuards';
import { pressControl, tapControl } from '../support/controls';
import { advanceTime } from '../support/dataRuntime';
import { renderScreen } from '../support/renderScreen';

test.each([
  [500, 1],
  [600, 2],
])(
  'a button that a screen reader presses again after %d ms fires %d time(s)',
  async (delayMs, expectedCount) => {
    const onPress = jest.fn();
    await renderScreen({ member: 'senior', element: <Button label="Next" onPress={onPress} /> });

    await pressControl('Next');
    await advanceTime(delayMs);
    await pressControl('Next');

    expect(onPress).toHaveBeenCalledTimes(expectedCount);
  },
);

test.each([
  [
    'a regular button',
    <Button key="regular" icon="add" label="Save the story" />,
    'Save the story',
  ],
  ['a pill', <Button key="pill" shape="pill" icon="add" label="New" />, 'New'],
  ['Home', <HomeButton key="home" />, 'Home'],
])('the label of %s reaches 200%%', async (_description, element, label) => {
  await renderScreen({ member: 'senior', element, settings: { fontScale: 200 } });

  expect(screen.getByText(label)).toHaveStyle({ fontSize: 40 });
});

test('a label shrinks when its longest word does not fit', async () => {
  const element = <Button label="Suivant" availableWidth={100} />;
  await renderScreen({ member: 'senior', element, settings: { fontScale: 200 } });

  expect(screen.getByText('Suivant')).toHaveStyle({ fontSize: 25 });
});

test('a loading button ignores presses', async () => {
  const onPress = jest.fn();
  await renderScreen({
    member: 'senior',
    element: <Button label="Save" isLoading onPress={onPress} />,
  });

  await pressControl('Save');

  expect(onPress).not.toHaveBeenCalled();
});

test('No is ignored immediately after Yes', async () => {
  const handlers = { onAccept: jest.fn(), onDecline: jest.fn() };
  await renderScreen({
    member: 'senior',
    element: (
      <>
        <AnswerButtons {...handlers} />
        <SeniorInputLock />
      </>
    ),
  });
  await advanceTime(600);

  await tapControl('Yes', { pageX: 300 });
  await tapControl('No', { pageX: 90 });

  expect(handlers.onAccept).toHaveBeenCalledTimes(1);
  expect(handlers.onDecline).not.toHaveBeenCalled();
});
