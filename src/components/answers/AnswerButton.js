import { AppIcon, AppText, OptionButton } from '../ui';

const ICONS_BY_COLOR = { success: 'check', error: 'close' };

export function AnswerButton({ label, isSelected, color, onPress, ...optionProps }) {
  const icon = isSelected && ICONS_BY_COLOR[color];
  return (
    <OptionButton
      label={label}
      isSelected={isSelected}
      color={color}
      onPress={onPress}
      {...optionProps}>
      {icon && <AppIcon name={icon} size={18} color={color} />}
      <AppText variant="button" color={isSelected ? color : 'text'}>
        {label}
      </AppText>
    </OptionButton>
  );
}
