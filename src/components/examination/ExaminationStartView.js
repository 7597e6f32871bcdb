import { useDispatch } from 'react-redux';

import { hasText } from '../../domain/answers';
import { getTimeLimitMs } from '../../domain/examinations';
import { FORM_TYPES } from '../../domain/formTypes';
import { getPassThreshold } from '../../domain/scoring';
import { useNow } from '../../hooks/useNow';
import { startExamination } from '../../store/tasks/examinationThunks';
import { formatDayAndTime } from '../../utils/formatDates';
import { formatTaskTitle } from '../../utils/formatText';
import { OfflineAlert } from '../sync/OfflineAlert';
import { FormIntroduction } from '../taskForm/FormIntroduction';
import { TaskLockAlert } from '../taskForm/TaskLockAlert';
import {
  AppButton,
  AppText,
  InlineAlert,
  ListRow,
  ListSection,
  MetricRow,
  PaddedRow,
  ScreenLayout,
  ScrollBody,
  StackHeader,
} from '../ui';

export function ExaminationStartView({ task, template, lock }) {
  const now = useNow();
  const dispatch = useDispatch();
  const { items, timeLimitMin } = template;
  const takeOverLabel =
    now - new Date(task.startedAt) >= getTimeLimitMs(template)
      ? 'Submit from this phone'
      : 'Continue on this phone';
  const metrics = [
    { label: 'Questions', value: items.length },
    { label: 'Time limit', value: timeLimitMin ? `${timeLimitMin} min` : 'None' },
    { label: 'Pass mark', value: `${getPassThreshold(template)}%` },
  ];
  return (
    <ScreenLayout
      header={<StackHeader title="Test" />}
      footer={
        !lock && (
          <AppButton
            label={task.startedAt ? takeOverLabel : 'Start test'}
            onPress={() => dispatch(startExamination(task.id))}
          />
        )
      }>
      <ScrollBody>
        <TaskLockAlert task={task} lock={lock} />
        {task.startedAt && !lock && (
          <InlineAlert
            color="warning"
            icon="cellphone"
            message="You started this test on another phone. If you finish it here, answers that the other phone has not sent will not count."
          />
        )}
        <FormIntroduction
          icon={FORM_TYPES.test.icon}
          color={FORM_TYPES.test.color}
          title={formatTaskTitle(task)}
          message={`Due ${formatDayAndTime(task.dueAt, now)}`}
        />
        <ListSection>
          <MetricRow metrics={metrics} />
        </ListSection>
        <ListSection>
          <ListRow
            icon="numeric-1-circle-outline"
            title="One attempt"
            subtitle="Once you finish, your answers are final."
          />
          {timeLimitMin !== null && (
            <ListRow
              icon="timer-outline"
              title="The timer does not pause"
              subtitle="It keeps running if you leave. When it ends, the test submits itself."
            />
          )}
        </ListSection>
        {hasText(template.studyText) && (
          <ListSection title="Read this first">
            <PaddedRow>
              <AppText selectable>{template.studyText.trim()}</AppText>
            </PaddedRow>
          </ListSection>
        )}
        <OfflineAlert message="You can take it offline. The result comes once you are back online." />
      </ScrollBody>
    </ScreenLayout>
  );
}
