import { useState } from 'react';

import { FormInput } from './FormInput';
import { IconAction } from './IconAction';

export function PasswordInput(inputProps) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormInput
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconAction
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? 'Hide characters' : 'Show characters'}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...inputProps}
    />
  );
}
