import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { BrandHeading } from '../../components/account/BrandHeading';
import {
  AppButton,
  DetailText,
  ErrorAlert,
  FormInput,
  InlineAlert,
  PasswordInput,
  ScreenLayout,
  ScrollBody,
} from '../../components/ui';
import limits from '../../domain/limits.json';
import { useSession } from '../../hooks/contexts';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { spacing } from '../../theme';
import { formatCount } from '../../utils/formatNumbers';
import { createRequiredRule } from '../../utils/formRules';

export function SignInScreen() {
  const { signIn, endCode, unsentCount, hasLostWork } = useSession();
  const form = useForm({ defaultValues: { login: '', password: '' } });
  const submission = useFormSubmit(form, signIn);

  return (
    <ScreenLayout isPlain>
      <ScrollBody contentStyle={styles.content}>
        <BrandHeading title="Sign in to Tickwell" subtitle="Your checklists, shifts and results" />
        <FormInput
          control={form.control}
          name="login"
          label="Login"
          rules={createRequiredRule('Enter your login.')}
          maxLength={limits.MAX_NAME_LENGTH}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="username"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordInput
          control={form.control}
          name="password"
          label="Password"
          rules={{ required: 'Enter your password.' }}
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={submission.run}
        />
        <ErrorAlert error={submission.error ?? (endCode && { code: endCode })} />
        {hasLostWork && (
          <InlineAlert message="This phone’s storage was full, so your latest unsent changes may not have been kept." />
        )}
        {unsentCount > 0 && (
          <InlineAlert
            color="warning"
            icon="content-save-outline"
            message={`${formatCount(unsentCount, 'unsent change is', 'unsent changes are')} kept on this phone until the same person signs in again.`}
          />
        )}
        <AppButton label="Sign in" isLoading={submission.isRunning} onPress={submission.run} />
        <DetailText align="center" style={styles.note}>
          Your manager gives you your login and password. Ask them if you cannot sign in.
        </DetailText>
      </ScrollBody>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.xl },
  note: { marginTop: 'auto', paddingTop: spacing.lg },
});
