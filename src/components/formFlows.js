import { ExaminationFlow } from './examination/ExaminationFlow';
import { ExaminationOutcome } from './examination/ExaminationOutcome';
import { ExaminationStartView } from './examination/ExaminationStartView';
import { SurveyFlow } from './survey/SurveyFlow';
import { SurveyOutcome } from './survey/SurveyOutcome';
import { TaskForm } from './taskForm/TaskForm';

/** The components for each `flow` in FORM_TYPES. `Outcome` leads the result. */
export const FORM_FLOWS = {
  form: { Fill: TaskForm },
  examination: { Fill: ExaminationFlow, Locked: ExaminationStartView, Outcome: ExaminationOutcome },
  survey: { Fill: SurveyFlow, Outcome: SurveyOutcome },
};
