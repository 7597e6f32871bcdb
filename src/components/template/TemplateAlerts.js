import { useSelector } from 'react-redux';

import { FORM_TYPES } from '../../domain/formTypes';
import { selectUsersById } from '../../store/directory/directorySelectors';
import { OfflineAlert } from '../sync/OfflineAlert';
import { StorageAlert } from '../sync/StorageAlert';
import { InlineAlert } from '../ui';

const SETTING_LABELS = {
  name: 'name',
  type: 'type',
  passThreshold: 'pass mark',
  timeLimitMin: 'time limit',
  studyText: 'study text',
  validMonths: 'months a pass is valid',
  countsTowardsQuality: 'switch “Score counts towards efficiency”',
  onDemand: 'choice “Start at any time”',
};

function formatSetting(value) {
  return { true: 'on', false: 'off' }[value] ?? value ?? 'none';
}

function describeConflicts({ conflicts, base }) {
  return [
    'Their changes are now combined with yours. Check the result, then save or publish again.',
    ...conflicts.itemTexts.map(text => `You both changed “${text}”, so it is here twice.`),
    ...conflicts.settingNames.map(
      name =>
        `They set the ${SETTING_LABELS[name]} to “${formatSetting(base[name])}”; yours is kept.`,
    ),
  ].join('\n');
}

export function TemplateAlerts({ editor: { template, draft, isOwned, isEditable } }) {
  const authorName = useSelector(state => selectUsersById(state)[template?.authorId]?.displayName);
  return (
    <>
      <StorageAlert />
      {isEditable && (
        <OfflineAlert message="You are offline. Your edits stay on this phone until you can publish." />
      )}
      {draft.conflicts && (
        <InlineAlert
          color="info"
          icon="source-merge"
          title="Someone else changed this template"
          message={describeConflicts(draft)}
        />
      )}
      {!isOwned && (
        <InlineAlert
          color="info"
          icon="lock-outline"
          message={`Only ${authorName ?? 'its author'} or an admin can ${FORM_TYPES[template.type].isExamination ? 'see this test’s questions or edit it' : 'edit this template'}.`}
        />
      )}
      {template?.status === 'archived' && (
        <InlineAlert
          color="neutral"
          icon="archive-outline"
          message="An archived template cannot be assigned or edited until it is restored."
        />
      )}
    </>
  );
}
