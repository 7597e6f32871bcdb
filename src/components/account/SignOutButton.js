import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';

import { useOpenSheet, useSession } from '../../hooks/contexts';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectPendingCount } from '../../store/queue/queueSelectors';
import { selectTemplateDrafts } from '../../store/templates/templateDraftsSlice';
import { formatCount } from '../../utils/formatNumbers';
import { AppButton, ConfirmSheet } from '../ui';

const SYNC_TIMEOUT_MS = 2_500;

function buildWarning(state, { isSaved, isSynced }) {
  const pendingCount = selectPendingCount(state);
  const draftCount = Object.keys(selectTemplateDrafts(state)).length;
  const addOutcome = (text, outcome) => (isSaved ? `${text} ${outcome}` : text);
  return [
    pendingCount > 0 &&
      addOutcome(
        `${formatCount(pendingCount, 'change has', 'changes have')} not been sent.`,
        'Unsent work stays on this phone and is sent when you next sign in here.',
      ),
    draftCount > 0 &&
      addOutcome(
        `${formatCount(draftCount, 'template has', 'templates have')} changes that are only on this phone.`,
        'They stay here until you sign in again and save or publish them.',
      ),
    !isSaved &&
      pendingCount + draftCount > 0 &&
      'This phone’s storage is full, so signing out will lose that work.',
    !isSynced && 'You will need a connection to sign in again.',
  ]
    .filter(Boolean)
    .join('\n\n');
}

async function sendQueue(runtime) {
  return (await runtime.requestSync()) && runtime.requestUploads();
}

/** Sends the queue first, and asks before signing out only if work is unsent or the sync failed. */
export function SignOutButton() {
  const store = useStore();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const { runtime, signOut } = useSession();

  const signOutAction = useAsyncAction(async () => {
    const timeout = new Promise(resolve => setTimeout(resolve, SYNC_TIMEOUT_MS, false));
    const isSynced = await Promise.race([sendQueue(runtime), timeout]);
    const message = buildWarning(store.getState(), {
      isSaved: await runtime.saveState(),
      isSynced,
    });
    if (!navigation.isFocused()) {
      return;
    }
    if (message) {
      openSheet(ConfirmSheet, {
        title: 'Sign out?',
        message,
        confirmLabel: 'Sign out',
        isDestructive: true,
        onConfirm: signOut,
      });
    } else {
      await signOut();
    }
  });

  return (
    <AppButton
      label="Sign out"
      variant="secondary"
      icon="logout"
      isLoading={signOutAction.isRunning}
      onPress={signOutAction.run}
    />
  );
}
