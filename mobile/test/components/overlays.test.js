import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BottomSheet, Button, FullScreenOverlay, TextField } from '../../src/components';
import { fillField, pressControl, returnHome } from '../support/controls';
import { renderScreen } from '../support/renderScreen';

function NoteField() {
  const [note, setNote] = useState('');
  return <TextField label="Note" value={note} onChangeText={setNote} />;
}

function SheetTrigger({ title, children }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label={`Open ${title}`} onPress={() => setIsOpen(true)} />
      <BottomSheet isVisible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        {children}
      </BottomSheet>
    </>
  );
}

function OverlayFixture() {
  const [hasCall, setHasCall] = useState(false);
  return (
    <>
      <SheetTrigger title="Editor">
        <NoteField />
        <Button label="Start call" onPress={() => setHasCall(true)} />
      </SheetTrigger>
      {hasCall && (
        <FullScreenOverlay label="Call">
          <Button label="End call" onPress={() => setHasCall(false)} />
          <SheetTrigger title="Options" />
        </FullScreenOverlay>
      )}
    </>
  );
}

beforeEach(async () => {
  await renderScreen({ member: 'senior', element: <OverlayFixture /> });
  await pressControl('Open Editor');
});

test('an open sheet hides the screen below it from the screen reader', () => {
  expect(screen.queryByRole('button', { name: 'Open Editor' })).toBeNull();
});

test('Close dismisses a sheet', async () => {
  await pressControl('Close');

  expect(screen.queryByLabelText('Editor')).toBeNull();
});

test('returnHome closes a sheet', async () => {
  await returnHome();

  expect(screen.queryByLabelText('Editor')).toBeNull();
});

test('a call covers an open sheet', async () => {
  await pressControl('Start call');

  expect(screen.getByLabelText('Call')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Editor')).toBeNull();
});

test('a sheet keeps its typed text during a call', async () => {
  await fillField('Note', 'Bring flowers');

  await pressControl('Start call');
  await pressControl('End call');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Bring flowers');
});

test('a sheet opened during a call is above the call', async () => {
  await pressControl('Start call');
  await pressControl('Open Options');

  expect(screen.getByLabelText('Options')).toBeOnTheScreen();
});
