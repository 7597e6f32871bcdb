import { createContext, useContext } from 'react';

export const AdaptersContext = createContext(null);
export const SessionContext = createContext(null);
export const SheetContext = createContext(null);

export function useAdapters() {
  return useContext(AdaptersContext);
}

/** The session manager's current snapshot, with its signIn, signOut and restoreSession. */
export function useSession() {
  return useContext(SessionContext);
}

/** The signed-in user's saveState, requestSync and requestUploads. */
export function useRuntime() {
  return useSession().runtime;
}

/** Returns `openSheet(Component, props)`. The component also receives `onClose`. */
export function useOpenSheet() {
  return useContext(SheetContext);
}
