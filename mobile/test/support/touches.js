import { fireEvent, screen } from '@testing-library/react-native';
import { flushPromises } from './renderApp';

export const TOUCH_POINT = { pageX: 200, pageY: 700 };

/** Like pressControl, with the coordinates of a touch. Jest performs no layout, so any will do. */
export async function tapControl(name, { role = 'button', ...point } = {}) {
  const nativeEvent = { ...TOUCH_POINT, ...point };
  fireEvent.press(await screen.findByRole(role, { name }), { nativeEvent });
  await flushPromises();
}
