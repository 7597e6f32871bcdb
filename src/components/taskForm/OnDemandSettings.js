import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import { FORM_TYPES } from '../../domain/formTypes';
import limits from '../../domain/limits.json';
import { useOpenSheet } from '../../hooks/contexts';
import { selectDepartmentOptions } from '../../store/directory/directorySelectors';
import { deleteFormDraft, describeForm } from '../../store/tasks/onDemandThunks';
import { selectTask, selectTasks } from '../../store/tasks/taskSelectors';
import { sortByText } from '../../utils/collections';
import { SubjectRow } from '../assignment/SubjectRow';
import {
  ConfirmSheet,
  FormInput,
  FormSheet,
  IconAction,
  InlineGroup,
  ListRow,
  ListSection,
  OptionChip,
} from '../ui';

const MAX_SUGGESTION_COUNT = 12;

function selectUsedLabels(state, templateId) {
  const labels = selectTasks(state)
    .filter(task => task.templateId === templateId && task.label)
    .map(task => task.label);
  return sortByText([...new Set(labels)], String).slice(0, MAX_SUGGESTION_COUNT);
}

function LabelSheet({ task, onSave, onClose }) {
  const form = useForm({ defaultValues: { label: task.label } });
  const usedLabels = useSelector(state => selectUsedLabels(state, task.templateId), shallowEqual);

  function selectLabel(label) {
    onSave(label);
    onClose();
  }

  return (
    <FormSheet
      title="What is this one about?"
      form={form}
      confirmLabel="Save"
      onSubmit={({ label }) => onSave(label.trim())}
      onClose={onClose}>
      <FormInput
        control={form.control}
        name="label"
        label="Label"
        placeholder="For example, Forklift 2"
        maxLength={limits.MAX_NAME_LENGTH}
        autoFocus={usedLabels.length === 0}
      />
      <InlineGroup>
        {usedLabels.map(label => (
          <OptionChip key={label} role="button" label={label} onPress={() => selectLabel(label)} />
        ))}
      </InlineGroup>
    </FormSheet>
  );
}

/** What the author of a form started on demand sets in place of an assigner. */
export function OnDemandSettings({ task }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const departmentOptions = useSelector(selectDepartmentOptions);
  const isDraft = useSelector(state => selectTask(state, task.id)?.status === 'draft');
  const formType = FORM_TYPES[task.type];

  function confirmDeletion() {
    openSheet(ConfirmSheet, {
      title: 'Delete this draft?',
      message: 'Its answers and photos will not be submitted. This cannot be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
      onConfirm: () => {
        navigation.goBack();
        dispatch(deleteFormDraft(task.id));
      },
    });
  }

  return (
    <ListSection>
      <ListRow
        icon="tag-outline"
        title={task.label || 'Add a label'}
        titleColor={task.label ? undefined : 'primary'}
        action={
          isDraft && (
            <IconAction icon="trash-can-outline" label="Delete draft" onPress={confirmDeletion} />
          )
        }
        hasChevron={false}
        onPress={() =>
          openSheet(LabelSheet, {
            task,
            onSave: label => dispatch(describeForm(task.id, { label })),
          })
        }
      />
      {formType.hasSubject && departmentOptions.length > 0 && (
        <SubjectRow
          formType={formType}
          value={task.subjectDepartmentId}
          onChange={subjectDepartmentId => dispatch(describeForm(task.id, { subjectDepartmentId }))}
        />
      )}
    </ListSection>
  );
}
