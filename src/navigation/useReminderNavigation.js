import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAdapters } from '../hooks/contexts';

export function useReminderNavigation() {
  const navigation = useNavigation();
  const { notifications } = useAdapters();
  useEffect(
    () =>
      notifications.subscribeToPresses(({ name, params }) => {
        navigation.navigate(name, params, { pop: name === 'Main' });
      }),
    [navigation, notifications],
  );
}
