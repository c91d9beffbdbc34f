import { createContext, useContext, useMemo, useState } from 'react';

const OverlayListContext = createContext([]);
const OverlayActionsContext = createContext(null);

function upsertEntry(entries, entry) {
  if (entries.some(({ id }) => id === entry.id)) {
    return entries.map((current) =>
      current.id === entry.id ? { ...entry, priority: current.priority } : current,
    );
  }
  // A sheet has no priority of its own. It opens above whatever is showing, and a call or prompt
  // that arrives later covers it without discarding its content.
  const priority = entry.priority ?? entries.at(-1)?.priority ?? 0;
  return [
    ...entries.filter((current) => current.priority <= priority),
    { ...entry, priority },
    ...entries.filter((current) => current.priority > priority),
  ];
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
