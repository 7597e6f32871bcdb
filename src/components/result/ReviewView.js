import { useState } from 'react';

import { FORM_TYPES } from '../../domain/formTypes';
import { applyGrades } from '../../domain/tasks';
import { RetakeButton } from '../examination/RetakeButton';
import { AppButton, DiscardGuard, EqualColumns, ErrorAlert, IconAction, ScreenLayout } from '../ui';
import { ResultHeader } from './ResultHeader';
import { ResultReport } from './ResultReport';
import { useReviewActions } from './useReviewActions';

/** The report of a submission that the user can grade, accept or return. */
export function ReviewView({ task, ...reportProps }) {
  const formType = FORM_TYPES[task.type];
  const [grades, setGrades] = useState({});
  const gradedTask = applyGrades(task, task.template, grades);
  const { acceptance, isDecided, requestAcceptance, promptForReturn, promptForAcceptance } =
    useReviewActions(gradedTask, grades);
  function setGrade(itemId, points) {
    const { [itemId]: previousPoints, ...otherGrades } = grades;
    setGrades(points === null ? otherGrades : { ...otherGrades, [itemId]: points });
  }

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
            {formType.isExamination && task.passed === false && !task.retake && (
              <RetakeButton task={task} />
            )}
            <AppButton
              label="Accept"
              isLoading={acceptance.isRunning}
              onPress={requestAcceptance}
            />
          </EqualColumns>
        </>
      }>
      <DiscardGuard
        isDirty={Object.keys(grades).length > 0}
        submission={{ ...acceptance, isSaved: isDecided }}
      />
      <ResultReport
        task={gradedTask}
        template={task.template}
        onGrade={setGrade}
        {...reportProps}
      />
    </ScreenLayout>
  );
}
