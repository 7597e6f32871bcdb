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

export function DigestRow({ email }) {
  const openSheet = useOpenSheet();
  const updateProfile = useEndpoint(endpoints.updateProfile);

  function promptForAddress() {
    openSheet(TextPromptSheet, {
      title: 'Morning mail',
      message:
        'One mail at 07:00, on days when something needs you: critical failures, overdue tasks, reviews, urgent requests or long shifts.',
      input: EMAIL_INPUT,
      initialValue: email ?? '',
      confirmLabel: 'Save',
      onSubmit: address => updateProfile({ email: address || null }),
    });
  }

  return (
    <ListRow
      icon="email-outline"
      title="Morning mail"
      subtitle={email ?? 'Off'}
      onPress={promptForAddress}
    />
  );
}
