import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { loadPhotoUri } from '../../store/photoThunks';

const RETRY_DELAY_MS = 5_000;

/** Loads a photo as a local file, and keeps trying while it is missing or the phone is offline. */
export function usePhotoUri(photoId, size) {
  const dispatch = useDispatch();
  // The file moves to the cache when its upload finishes.
  const isQueued = useSelector(state => photoId in state.queue.photos);
  const [result, setResult] = useState({});

  useEffect(() => {
    let isCurrent = true;
    let timer;
    async function loadUri() {
      const [{ value: uri, reason: error }] = await Promise.allSettled([
        dispatch(loadPhotoUri(photoId, size)),
      ]);
      if (isCurrent) {
        setResult({ photoId, uri, error });
        timer = error && setTimeout(loadUri, RETRY_DELAY_MS);
      }
    }
    loadUri();
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [dispatch, isQueued, photoId, size]);

  return result.photoId === photoId ? result : {};
}
