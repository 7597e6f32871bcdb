import { TouchableRipple } from 'react-native-paper';

/** A container that shows the platform's press feedback within its rounded corners. */
export function PressableSurface({ role = 'button', children, ...touchableProps }) {
  return (
    <TouchableRipple borderless role={role} {...touchableProps}>
      <>{children}</>
    </TouchableRipple>
  );
}
