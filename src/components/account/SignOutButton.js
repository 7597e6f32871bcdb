import { useStore } from 'react-redux';

import { useOpenSheet, useSession } from '../../hooks/contexts';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectUnsentCount } from '../../store/queue/queueSelectors';
import { formatCount } from '../../utils/formatNumbers';
import { AppButton, ConfirmSheet } from '../ui';

function buildWarning({ unsentCount, isSaved, isSynced }) {
  const outcome = isSaved
    ? 'Unsent work stays on this phone and is sent when you next sign in here.'
    : 'This phone’s storage is full, so signing out will lose that work.';
  return [
    unsentCount > 0 &&
      `${formatCount(unsentCount, 'change has', 'changes have')} not been sent. ${outcome}`,
    !isSynced && 'You will need a connection to sign in again.',
  ]
    .filter(Boolean)
    .join('\n\n');
}

/** Sends the queue first, and asks before signing out only if work is unsent or the sync failed. */
export function SignOutButton() {
  const store = useStore();
  const openSheet = useOpenSheet();
  const { runtime, signOut } = useSession();

  const signOutAction = useAsyncAction(async () => {
    const isSynced = (await runtime.requestSync()) && (await runtime.requestUploads());
    const isSaved = await runtime.saveState();
    const message = buildWarning({
      unsentCount: selectUnsentCount(store.getState()),
      isSaved,
      isSynced,
    });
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
