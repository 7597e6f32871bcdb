import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useFormSubmit } from './useFormSubmit';

/** useFormSubmit for a screen that saves once and closes, unless `submitValues` returns false. */
export function useFormScreen(form, submitValues) {
  const navigation = useNavigation();
  const [isSaved, setIsSaved] = useState(false);
  const submission = useFormSubmit(form, async values => {
    if (!isSaved) {
      setIsSaved((await submitValues(values)) !== false);
    }
  });

  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return { ...submission, isSaved };
}
