import { PasswordForm } from '../../components/account/PasswordForm';
import { OfflineAlert } from '../../components/sync/OfflineAlert';
import { DetailText, StackHeader } from '../../components/ui';
import { showMessage } from '../../utils/showMessage';

export function ChangePasswordScreen({ navigation }) {
  function handleSaved() {
    showMessage('Password changed');
    navigation.goBack();
  }

  return (
    <PasswordForm
      header={<StackHeader title="Change password" />}
      currentLabel="Current password"
      topContent={<OfflineAlert message="Changing your password needs a connection." />}
      bottomContent={
        <DetailText>
          You will stay signed in here, and be signed out on your other phones.
        </DetailText>
      }
      onSaved={handleSaved}
    />
  );
}
