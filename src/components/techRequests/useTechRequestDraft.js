import { useEffect } from 'react';
import { useStore } from 'react-redux';

import {
  discardTechRequestDraft,
  selectTechRequestDrafts,
  storeTechRequestDraft,
} from '../../store/device/deviceSlice';

/**
 * Keeps the edited fields of an open form on disk, so that they come back if the app is killed, as
 * the camera can do. It returns the function that deletes them.
 */
export function useTechRequestDraft({ setValue, subscribe }, key) {
  const store = useStore();

  useEffect(() => {
    const getDraft = () => selectTechRequestDrafts(store.getState())[key] ?? {};
    Object.entries(getDraft()).forEach(([name, value]) =>
      setValue(name, value, { shouldDirty: true }),
    );
    return subscribe({
      formState: { values: true },
      callback: ({ name, values }) => {
        if (name) {
          store.dispatch(
            storeTechRequestDraft({
              key,
              values: { ...getDraft(), [name]: values[name]?.slice() ?? null },
            }),
          );
        }
      },
    });
  }, [key, setValue, store, subscribe]);

  return () => store.dispatch(discardTechRequestDraft(key));
}
