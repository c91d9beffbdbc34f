import { createContext, useContext, useState } from 'react';
import { createNarrator } from '../utils/narration/narrator';
import { useServices } from './ServicesContext';

const NarratorContext = createContext(null);

export function NarratorProvider({ children }) {
  const services = useServices();
  const [narrator] = useState(() => createNarrator(services));
  return <NarratorContext value={narrator}>{children}</NarratorContext>;
}

/** Returns the result of createNarrator. Screens call useNarration instead. */
export function useNarrator() {
  return useContext(NarratorContext);
}
