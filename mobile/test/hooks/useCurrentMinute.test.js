import { subscribeToMinutes } from '../../src/hooks/ui/useCurrentMinute';

test('one timer notifies every subscriber of a new minute', () => {
  const listeners = [jest.fn(), jest.fn()];
  const unsubscribeFunctions = listeners.map((listener) => subscribeToMinutes(listener));
  const timerCount = jest.getTimerCount();

  jest.advanceTimersByTime(60_000);
  unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());

  expect(timerCount).toBe(1);
  listeners.forEach((listener) => expect(listener).toHaveBeenCalledTimes(1));
});

test('the timer stops with its last subscriber', () => {
  const unsubscribe = subscribeToMinutes(jest.fn());

  unsubscribe();

  expect(jest.getTimerCount()).toBe(0);
});
