import { NEW_PASSWORD_RULES } from '../../utils/formRules';
import { generateTemporaryPassword } from '../../utils/passwords';
import { FormInput, LinkButton } from '../ui';

export function TemporaryPasswordInput({ form }) {
  const suggestPassword = () =>
    form.setValue('temporaryPassword', generateTemporaryPassword(), { shouldValidate: true });
  return (
    <FormInput
      control={form.control}
      name="temporaryPassword"
      label="Temporary password"
      hint="They replace it when they sign in."
      rules={{ validate: password => NEW_PASSWORD_RULES.validate(password.trim()) }}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      trailing={<LinkButton label="Generate" onPress={suggestPassword} />}
    />
  );
}
