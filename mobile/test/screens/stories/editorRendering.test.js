import { screen } from '@testing-library/react-native';
import { fillField } from '../../support/controls';
import { renderStory } from './editorSteps';

const mockRecordRender = jest.fn();

jest.mock('../../../src/components/forms/TextField', () => {
  const { default: TextField } = jest.requireActual('../../../src/components/forms/TextField');
  return function RecordedTextField(props) {
    mockRecordRender(props.label);
    return <TextField {...props} />;
  };
});

beforeEach(async () => {
  await renderStory('StoryEditor', { slideCount: 1000 });
  await screen.findByLabelText('Caption for photo 2');
});

test('of 1,000 slides, only those near the viewport are mounted', () => {
  expect(screen.getAllByLabelText(/^Caption for photo/).length).toBeLessThan(20);
});

test('typing in one of 1,000 captions re-renders only that row', async () => {
  mockRecordRender.mockClear();

  await fillField('Caption for photo 2', 'T');

  expect(mockRecordRender.mock.calls).toEqual([['Caption for photo 2']]);
});
