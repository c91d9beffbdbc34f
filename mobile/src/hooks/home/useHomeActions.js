import { useCallAvailability } from '../calls/useCallAvailability';

/** Lists the senior's Home buttons that would work now. countKey words count for a screen reader. */
export function useHomeActions() {
  const { canCall, missedCallCount } = useCallAvailability();
  return [
    {
      isAvailable: canCall,
      routeName: 'Contacts',
      icon: 'call',
      labelKey: 'home.actions.call',
      count: missedCallCount,
      countKey: 'home.actions.missedCalls',
    },
  ].filter(({ isAvailable }) => isAvailable);
}
