import { useNavigation } from '@react-navigation/native';

import { IconTile, ListRow, ListSection } from '../ui';

export function ExaminationOutcome({ task }) {
  const navigation = useNavigation();
  const hasCertificate = task.passed && !task.isSubmissionPending && !task.hasUnsavedGrades;
  return (
    hasCertificate && (
      <ListSection>
        <ListRow
          title="Certificate"
          leading={<IconTile icon="certificate-outline" color="success" />}
          onPress={() => navigation.navigate('Certificate', { task })}
        />
      </ListSection>
    )
  );
}
