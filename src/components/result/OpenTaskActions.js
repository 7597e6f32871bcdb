import { useNavigation } from '@react-navigation/native';

import { useOpenSheet } from '../../hooks/contexts';
import { CancelTasksSheet } from '../taskList/CancelTasksSheet';
import { MoveDeadlineSheet } from '../taskList/MoveDeadlineSheet';
import { AppButton, EqualColumns } from '../ui';

export function OpenTaskActions({ task }) {
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  return (
    <EqualColumns>
      <AppButton
        label="Cancel task"
        variant="secondary"
        onPress={() =>
          openSheet(CancelTasksSheet, { taskIds: [task.id], onCancelled: navigation.goBack })
        }
      />
      {task.dueAt && (
        <AppButton
          label="Move deadline"
          variant="secondary"
          onPress={() => openSheet(MoveDeadlineSheet, { task })}
        />
      )}
    </EqualColumns>
  );
}
