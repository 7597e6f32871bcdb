import { TestFlow } from '../examination/TestFlow';
import { TestOutcome } from '../examination/TestOutcome';
import { SurveyFlow } from '../survey/SurveyFlow';
import { SurveyOutcome } from '../survey/SurveyOutcome';
import { TaskForm } from './TaskForm';

/** The components for each `flow` in FORM_TYPES. `Outcome` leads the result. */
export const FORM_FLOWS = {
  form: { Fill: TaskForm },
  examination: { Fill: TestFlow, Outcome: TestOutcome },
  survey: { Fill: SurveyFlow, Outcome: SurveyOutcome },
};
