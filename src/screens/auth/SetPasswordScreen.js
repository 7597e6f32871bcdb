import { BrandHeading } from '../../components/account/BrandHeading';
import { PasswordForm } from '../../components/account/PasswordForm';
import { LinkButton } from '../../components/ui';
import { useSession } from '../../hooks/contexts';

export function SetPasswordScreen() {
  const { temporaryPassword, signOut } = useSession();
  return (
    <PasswordForm
      isPlain
      knownPassword={temporaryPassword}
      currentLabel="Temporary password"
      topContent={
        <BrandHeading
          icon="lock-outline"
          title="Set your password"
          subtitle="Replace the temporary password with one that only you know."
        />
      }
      bottomContent={<LinkButton label="Sign out" onPress={signOut} />}
    />
  );
}
