import { useEffect } from 'react';
import { useStore } from 'react-redux';

import {
  discardRequestDraft,
  selectRequestDrafts,
  storeRequestDraft,
} from '../../store/deviceSlice';

/** Keeps an open form on disk, so that it comes back if the app is killed, as the camera can do. */
export function useRequestDraft(form, key) {
  const store = useStore();
  const { reset, subscribe } = form;

  useEffect(() => {
    const draft = selectRequestDrafts(store.getState())[key];
    if (draft) {
      reset(draft, { keepDefaultValues: true });
    }
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: ({ values }) =>
        store.dispatch(
          storeRequestDraft({ key, values: { ...values, photoIds: [...values.photoIds] } }),
        ),
    });
    return () => {
      unsubscribe();
      store.dispatch(discardRequestDraft(key));
    };
  }, [key, reset, store, subscribe]);
}
