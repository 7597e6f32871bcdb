import { Text } from 'react-native';

import { textStyles, useColors } from '../../theme';

/** `variant` names a text style and `color` a colour of the theme. */
export function AppText({ variant = 'body', color = 'text', align, style, ...textProps }) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[textStyles[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
