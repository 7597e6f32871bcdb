import { useState } from 'react';

import { FORM_TYPES } from '../../domain/formTypes';
import { applyGrades } from '../../domain/tasks';
import { RetakeButton } from '../examination/RetakeButton';
import { AppButton, EqualColumns, ErrorAlert, IconAction, ScreenLayout } from '../ui';
import { ResultHeader } from './ResultHeader';
import { ResultReport } from './ResultReport';
import { useReviewActions } from './useReviewActions';

/** The report of a submission that the user can grade, accept or return. */
export function ReviewView({ task, ...reportProps }) {
  const formType = FORM_TYPES[task.type];
  const [grades, setGrades] = useState({});
  const { acceptance, promptForReturn, promptForAcceptance } = useReviewActions(task, grades);
  return (
    <ScreenLayout
      header={
        <ResultHeader
          task={task}
          action={
            <IconAction
              icon="comment-check-outline"
              label="Accept with a comment"
              onPress={promptForAcceptance}
            />
          }
        />
      }
      footer={
        <>
          <ErrorAlert error={acceptance.error} />
          <EqualColumns>
            {formType.isReturnable && (
              <AppButton label="Return" variant="secondary" onPress={promptForReturn} />
            )}
            {formType.isExamination && <RetakeButton task={task} />}
            <AppButton label="Accept" isLoading={acceptance.isRunning} onPress={acceptance.run} />
          </EqualColumns>
        </>
      }>
      <ResultReport
        task={applyGrades(task, task.template, grades)}
        template={task.template}
        onGrade={(itemId, points) => setGrades({ ...grades, [itemId]: points })}
        {...reportProps}
      />
    </ScreenLayout>
  );
}
