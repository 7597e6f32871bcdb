import { TouchableRipple } from 'react-native-paper';

import { useColors } from '../../theme';

/** A container that shows the platform's press feedback within its rounded corners. */
export function PressableSurface({ role = 'button', children, ...touchableProps }) {
  const colors = useColors();
  // `borderless` clips the feedback. Its default ripple would replace the background before Android 9.
  const ripple = { color: colors.ripple, borderless: false, foreground: true };
  return (
    <TouchableRipple borderless background={ripple} role={role} {...touchableProps}>
      <>{children}</>
    </TouchableRipple>
  );
}
