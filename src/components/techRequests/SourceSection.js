import { formatFinding } from '../../utils/formatAnswers';
import { joinDetails } from '../../utils/formatText';
import { FormTypeTile } from '../taskList/FormTypeTile';
import { ListRow, ListSection } from '../ui';

export function SourceSection({ source: { item, answer, templateName, label, type }, onPress }) {
  return (
    <ListSection>
      <ListRow
        title={formatFinding({ item, answer })}
        subtitle={joinDetails(templateName, label)}
        leading={<FormTypeTile type={type} />}
        onPress={onPress}
      />
    </ListSection>
  );
}
