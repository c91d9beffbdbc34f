import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Button, ScaledText, ScreenFrame, ScreenList } from '../../src/components';
import { pressControl } from '../support/controls';
import { renderScreen } from '../support/renderScreen';

function ShrinkingList() {
  const [rows, setRows] = useState(['First', 'Second', 'Third']);
  return (
    <ScreenFrame body="fixed">
      <Button label="Remove two" onPress={() => setRows(['Third'])} />
      <ScreenList
        data={rows}
        keyExtractor={(row) => row}
        renderItem={({ item }) => <ScaledText>{item}</ScaledText>}
      />
    </ScreenFrame>
  );
}

function getCellLayoutHandler(text) {
  let element = screen.getByText(text);
  while (!element.props.onLayout) element = element.parent;
  return element.props.onLayout;
}

test.each(['Second', 'Third'])(
  'a measurement of row "%s" that arrives after the list has shrunk does not throw',
  async (text) => {
    await renderScreen({ element: <ShrinkingList /> });
    const handleLayout = getCellLayoutHandler(text);
    await pressControl('Remove two');

    const event = { nativeEvent: { layout: { width: 390, height: 100 } } };

    expect(() => handleLayout(event)).not.toThrow();
  },
);
