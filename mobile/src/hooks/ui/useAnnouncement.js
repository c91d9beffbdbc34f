import { NavigationRouteContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect } from 'react';
import { usePromptCheck } from '../../context/ActivityContext';
import { useServices } from '../../context/ServicesContext';

/** Returns announceText(text) for the screen reader. A screen that a prompt covers stays silent. */
export function useAnnounceText() {
  const { screenReader } = useServices();
  const isPromptShown = usePromptCheck();
  const isInScreen = useContext(NavigationRouteContext) !== undefined;

  return useCallback(
    (text) => {
      const isCovered = isInScreen && isPromptShown();
      if (!isCovered) screenReader.announceText(text);
    },
    [screenReader, isPromptShown, isInScreen],
  );
}

/** Announces message whenever it changes to a non-empty value. */
export function useAnnouncement(message) {
  const announceText = useAnnounceText();
  useEffect(() => {
    if (message) announceText(message);
  }, [announceText, message]);
}
