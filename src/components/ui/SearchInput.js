import limits from '../../domain/limits.json';
import { AppIcon } from './AppIcon';
import { IconAction } from './IconAction';
import { InputBox } from './InputBox';

export function SearchInput({ value, onChange }) {
  return (
    <InputBox
      label="Search"
      placeholder="Search"
      value={value}
      maxLength={limits.MAX_NAME_LENGTH}
      autoCorrect={false}
      returnKeyType="search"
      leading={<AppIcon name="magnify" size={20} color="textMuted" />}
      trailing={
        value !== '' && (
          <IconAction icon="close" label="Clear" size={18} onPress={() => onChange('')} />
        )
      }
      onChangeText={onChange}
    />
  );
}
