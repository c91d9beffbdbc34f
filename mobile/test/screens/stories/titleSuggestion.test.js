import { screen } from '@testing-library/react-native';
import { fillField, pressControl } from '../../support/controls';
import { renderNewStory } from './editorSteps';

async function openDetails() {
  await renderNewStory();
  await pressControl(/^All photos/);
  await pressControl('Photo 1', 'checkbox');
  await pressControl('Continue');
}

test('a story without text is offered the date as its title', async () => {
  await openDetails();

  await pressControl('Use “March 1, 2027”');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('March 1, 2027');
});

test('the suggestion follows the first caption', async () => {
  await openDetails();

  await fillField('Caption for photo 1', 'At the lake. We swam all day.');

  expect(screen.getByRole('button', { name: 'Use “At the lake”' })).toBeOnTheScreen();
});

test('a typed title ends the suggestion', async () => {
  await openDetails();

  await fillField('Title', 'Picnic');

  expect(screen.queryByRole('button', { name: /^Use/ })).toBeNull();
});
