import { Avatar } from 'react-native-paper';

import { fontFamilies, useColors } from '../../theme';
import { getInitials } from '../../utils/formatText';

export function UserAvatar({ name, size = 36, isProminent }) {
  const colors = useColors();
  return (
    <Avatar.Text
      aria-hidden
      label={getInitials(name)}
      size={size}
      color={isProminent ? colors.onPrimary : colors.primary}
      maxFontSizeMultiplier={1}
      labelStyle={{ fontFamily: fontFamilies.semibold, fontSize: size * 0.36, lineHeight: size }}
      style={{ backgroundColor: isProminent ? colors.primary : colors.primaryContainer }}
    />
  );
}
