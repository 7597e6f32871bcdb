import { useOpenSheet } from '../../hooks/contexts';
import { useEndpoint } from '../../hooks/useEndpoint';
import * as endpoints from '../../services/endpoints';
import { ListRow, TextPromptSheet } from '../ui';

const EMAIL_INPUT = {
  name: 'email',
  label: 'Email address',
  hint: 'Leave it empty to get no mail.',
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'email',
};

export function MailAddressRow({ email }) {
  const openSheet = useOpenSheet();
  const updateProfile = useEndpoint(endpoints.updateProfile);

  function promptForAddress() {
    openSheet(TextPromptSheet, {
      title: 'Mail',
      message:
        'Critical failures and high-priority requests are mailed at once. A summary follows at 07:00, on days when something needs you.',
      input: EMAIL_INPUT,
      initialValue: email ?? '',
      confirmLabel: 'Save',
      onSubmit: address => updateProfile({ email: address || null }),
    });
  }

  return (
    <ListRow
      icon="email-outline"
      title="Mail"
      subtitle={email ?? 'Off'}
      onPress={promptForAddress}
    />
  );
}
