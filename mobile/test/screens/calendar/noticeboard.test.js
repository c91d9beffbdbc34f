import { screen } from '@testing-library/react-native';
import { sortCards } from '../../../src/utils/noticeboard/cardOrder';
import { renderWithCalendar } from '../../support/calendar';
import { fillField, pressControl } from '../../support/controls';

const CARDS = [
  { label: 'Dr. Roy', value: '514 555-0142', order: 1024 },
  { label: 'TV news', value: 'Channel 6', order: 2048 },
];

async function renderNoticeboard() {
  const { server } = await renderWithCalendar({ route: 'Noticeboard', cards: CARDS });
  const collection = server.collections.noticeCards;
  const listLabels = () => sortCards(collection.listRows()).map(({ label }) => label);
  return { collection, listLabels };
}

test('a new card is added last', async () => {
  const { listLabels } = await renderNoticeboard();
  await screen.findByText('Channel 6');

  await pressControl('Add a card');
  await fillField('Label', 'Lunch');
  await fillField('Text', 'At noon');
  await pressControl('Save card');

  expect(listLabels()).toEqual(['Dr. Roy', 'TV news', 'Lunch']);
});

test('the preview follows the typed text', async () => {
  await renderNoticeboard();

  await pressControl('Edit: TV news');
  await fillField('Text', 'Channel 9');

  expect(screen.getByText('Channel 9')).toBeOnTheScreen();
});

test('a card without text is not saved', async () => {
  const { collection } = await renderNoticeboard();

  await pressControl('Edit: TV news');
  await fillField('Text', ' ');
  await pressControl('Save card');

  expect(screen.getByText('Please fill this in.')).toBeOnTheScreen();
  expect(collection.appliedWrites).toEqual([]);
});

test('Move up reorders the cards with one write', async () => {
  const { collection, listLabels } = await renderNoticeboard();

  await pressControl('Move up: TV news');

  expect(listLabels()).toEqual(['TV news', 'Dr. Roy']);
  expect(collection.appliedWrites).toHaveLength(1);
});

test('Delete card removes it after a confirmation', async () => {
  const { listLabels } = await renderNoticeboard();

  await pressControl('Edit: Dr. Roy');
  await pressControl('Delete card');
  await pressControl('Delete');

  expect(listLabels()).toEqual(['TV news']);
});
