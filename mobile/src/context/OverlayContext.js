import { createContext, useContext, useMemo, useState } from 'react';

const OverlayListContext = createContext([]);
const OverlayActionsContext = createContext(null);

/** A new entry opens above the others, so a prompt covers a sheet without discarding its content. */
function upsertEntry(entries, entry) {
  if (!entries.some(({ id }) => id === entry.id)) return [...entries, entry];
  return entries.map((current) => (current.id === entry.id ? entry : current));
}

/**
 * Holds the open sheets and full-screen overlays, which OverlayOutlet renders above the navigator.
 * React Native's Modal is not used: iOS presents one at a time, and always above the app's views.
 */
export function OverlayProvider({ children }) {
  const [entries, setEntries] = useState([]);
  const actions = useMemo(
    () => ({
      upsertOverlay: (entry) => setEntries((current) => upsertEntry(current, entry)),
      removeOverlay: (id) => setEntries((current) => current.filter((entry) => entry.id !== id)),
    }),
    [],
  );
  return (
    <OverlayActionsContext value={actions}>
      <OverlayListContext value={entries}>{children}</OverlayListContext>
    </OverlayActionsContext>
  );
}

/** Returns the open overlays, lowest first. Only OverlayOutlet may subscribe to them. */
export function useOverlayList() {
  return useContext(OverlayListContext);
}

export function useOverlayActions() {
  return useContext(OverlayActionsContext);
}
