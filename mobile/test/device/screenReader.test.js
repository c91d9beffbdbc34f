import { AccessibilityInfo } from 'react-native';
import { screenReader } from '../../src/device/system/screenReader';

test('an announcement waits for what is being spoken', () => {
  screenReader.announceText('Saved');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Saved', {
    queue: true,
  });
});

test('the focus moves by an event, because setAccessibilityFocus is for the old renderer', () => {
  const view = {};

  screenReader.focusView(view);

  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(view, 'focus');
});
