import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';

import { useColors } from '../../theme';

/** A decorative icon; the control or text beside it carries the label. */
export function AppIcon({ name, color = 'textSecondary', size = 22 }) {
  const colors = useColors();
  return <MaterialDesignIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
