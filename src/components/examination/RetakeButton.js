import { useNavigation } from '@react-navigation/native';

import { AppButton } from '../ui';

export function RetakeButton({ task }) {
  const navigation = useNavigation();
  const params = {
    templateId: task.templateId,
    people: [{ id: task.assigneeId, displayName: task.assigneeName }],
    label: task.label || 'Retake',
  };
  return (
    <AppButton
      label="Assign a retake"
      variant="secondary"
      onPress={() => navigation.navigate('Assign', params)}
    />
  );
}
