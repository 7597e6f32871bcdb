import limits from '../../domain/limits.json';
import { InputBox } from '../ui';

export function TextControl({ item, value, onChange, onBlur }) {
  return (
    <InputBox
      label={item.text}
      placeholder="Your answer"
      value={value ?? ''}
      maxLength={limits.MAX_LONG_TEXT_LENGTH}
      multiline
      onChangeText={text => onChange(text || null)}
      onBlur={onBlur}
    />
  );
}
