import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector, useStore } from 'react-redux';

/** Like useSelector, but keeps its last value while another screen covers this one. */
export function useFocusedSelector(selector) {
  const store = useStore();
  const isFocused = useIsFocused();
  const [lastValue, setLastValue] = useState(() => selector(store.getState()));
  const value = useSelector(state => (isFocused ? selector(state) : lastValue));
  if (value !== lastValue) {
    setLastValue(value);
  }
  return value;
}
