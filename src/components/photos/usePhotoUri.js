import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useAdapters } from '../../hooks/contexts';
import { logUnexpectedError } from '../../services/errors';
import { loadPhotoUri } from '../../store/photos/photoThunks';

const RETRY_DELAY_MS = 5_000;

/** Loads a photo as a local file, and keeps trying while it is missing or the phone is offline. */
export function usePhotoUri(photoId, size) {
  const dispatch = useDispatch();
  const { logger } = useAdapters();
  // The file moves to the cache when its upload finishes.
  const isQueued = useSelector(state => photoId in state.queue.photos);
  const [result, setResult] = useState({});

  useEffect(() => {
    let isCurrent = true;
    let timer;
    async function loadUri() {
      try {
        const uri = await dispatch(loadPhotoUri(photoId, size));
        if (isCurrent) {
          setResult({ photoId, uri });
        }
      } catch (error) {
        logUnexpectedError(logger, 'Loading a photo', error);
        if (isCurrent) {
          setResult({ photoId, error });
          timer = setTimeout(loadUri, RETRY_DELAY_MS);
        }
      }
    }
    loadUri();
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [dispatch, isQueued, logger, photoId, size]);

  return result.photoId === photoId ? result : {};
}
