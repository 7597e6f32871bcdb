"""Which tasks a form's report covers."""

from sqlalchemy import ColumnElement, or_

from tickwell.core.calendar import Period
from tickwell.forms.form_types import FormType
from tickwell.models.tasks import Task

# A cash-up sent after midnight stays on its day, but a survey response has its own time.
IS_DATED_BY_DEADLINE = Task.submitted_at.is_(None) | (
    Task.recurrence_rule_id.is_not(None) & (Task.type != FormType.SURVEY)
)


def build_recorded_condition(period: Period) -> ColumnElement[bool]:
    return or_(
        IS_DATED_BY_DEADLINE & period.build_condition(Task.due_at),
        ~IS_DATED_BY_DEADLINE & period.build_condition(Task.submitted_at),
    )
