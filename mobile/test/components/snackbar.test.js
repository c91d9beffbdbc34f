import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { openRoute, pressControl } from '../support/controls';
import { renderScreen } from '../support/renderScreen';

const FOOTER_HEIGHT = 240;

function layOutFooter(buttonName) {
  const layout = { width: 390, height: FOOTER_HEIGHT };
  fireEvent(screen.getByRole('button', { name: buttonName }), 'layout', {
    nativeEvent: { layout },
  });
}

function getSnackbarBottom() {
  return StyleSheet.flatten(screen.getByTestId('snackbar').props.style).bottom;
}

beforeEach(async () => {
  const { server } = await renderScreen({ route: 'Export' });
  server.failNext('POST /group/export/links', { status: 503, code: 'media_unavailable' });
  await pressControl('Download');
  await screen.findByTestId('snackbar');
});

test("the snackbar is above a screen's footer", () => {
  layOutFooter('Download');

  expect(getSnackbarBottom()).toBeGreaterThan(FOOTER_HEIGHT);
});

test('the snackbar ignores the footer of a screen that has lost focus', async () => {
  layOutFooter('Download');

  await openRoute('DeleteAccount');

  expect(getSnackbarBottom()).toBeLessThan(FOOTER_HEIGHT);
});

test("the snackbar is above a sheet's buttons", async () => {
  await openRoute('DeleteAccount');
  await pressControl('Delete everything');

  layOutFooter('Delete for good');

  expect(getSnackbarBottom()).toBeGreaterThan(FOOTER_HEIGHT);
});
