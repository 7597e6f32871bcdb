"""Plays the restaurant's schedules forward, one day at a time."""

import json
from datetime import date, datetime, timedelta
from pathlib import Path
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from dev.demo.answers import balance_terms, generate_change
from dev.demo.context import DemoContext
from dev.demo.people import PEOPLE
from tickwell.core.calendar import Period, PeriodUnit
from tickwell.forms.form_types import FORM_RULES
from tickwell.forms.merging import AnswerChange
from tickwell.models.tasks import Task
from tickwell.recurrence.assignment import create_assignment
from tickwell.recurrence.job import reconcile_due_rules
from tickwell.recurrence.schemas import AssignmentCreate
from tickwell.reviews.schemas import ReviewCreate
from tickwell.reviews.service import create_review
from tickwell.templates.schemas import TemplateCreate
from tickwell.templates.service import create_template

TEMPLATES = json.loads(Path(__file__).with_name("templates.json").read_text(encoding="utf-8"))
CUSTOMER_NAMES = (None, None, None, "Mrs Albright", "Kenji")
REVIEW_DELAY = timedelta(hours=20)


def read_example(key: str) -> dict[str, object]:
    path = Path(__file__).parents[2] / "src" / "config" / "examples" / f"{key}.json"
    return json.loads(path.read_text(encoding="utf-8"))


def assign_template(
    demo: DemoContext, name: str, logins: list[str], *, at: datetime, **settings: object
) -> UUID:
    """Assign as the first assignee's manager, and return the id of one of the new tasks."""
    data = AssignmentCreate(
        id=uuid4(),
        template_id=demo.template_ids[name],
        assignee_ids=[demo.actors[login].id for login in logins],
        **settings,
    )
    manager = demo.actors[PEOPLE[logins[0]].manager_login]
    return create_assignment(demo.session, actor=manager, data=data, now=at).items[0].id


def create_templates(demo: DemoContext, start_date: date) -> None:
    at = demo.build_instant(start_date, 0)
    for entry in TEMPLATES:
        content = read_example(entry["example"]) if "example" in entry else {}
        content |= {name: entry[name] for name in entry.keys() - {"example", "author", "schedules"}}
        data = TemplateCreate.model_validate({"id": uuid4(), "status": "published"} | content)
        create_template(demo.session, actor=demo.actors[entry["author"]], data=data, now=at)
        demo.template_ids[data.name] = data.id
        for schedule in entry.get("schedules", []):
            due_at = demo.build_instant(start_date, schedule["hour"])
            assign_template(
                demo, data.name, schedule["logins"], at=at, due_at=due_at, **schedule["settings"]
            )


def generate_changes(
    demo: DemoContext, task: Task, *, failure_rate: float, at: datetime
) -> list[AnswerChange]:
    items = task.template.items
    changes = {
        item.id: generate_change(item, failure_rate=failure_rate, at=at, random=demo.random)
        for item in items
    }
    for item in items:
        if item.terms:
            balance_terms(item, changes)
    return list(changes.values())


def get_login(demo: DemoContext, task: Task) -> str:
    """Return the task's assignee or, for a shared one, the member whose turn it is."""
    logins = [login for login, actor in demo.actors.items() if task.is_assigned_to(actor.id)]
    return logins[(task.occurrence_date.day + task.time_index) % len(logins)]


def submit_changes(
    demo: DemoContext, task: Task, changes: list[AnswerChange], at: datetime
) -> None:
    submission = {"submission_number": 1, "submitted_at": at}
    demo.push_write(
        get_login(demo, task),
        at,
        type="task",
        record_id=task.id,
        changes=changes,
        submission=submission,
    )


def review_task(demo: DemoContext, task: Task, at: datetime, **fields: str) -> None:
    data = ReviewCreate(id=uuid4(), task_id=task.id, task_revision=task.revision, **fields)
    reviewer = demo.actors[PEOPLE[get_login(demo, task)].manager_login]
    create_review(demo.session, actor=reviewer, data=data, now=at)


def add_responses(demo: DemoContext, task: Task, at: datetime) -> None:
    for name in demo.random.sample(CUSTOMER_NAMES, 2):
        demo.push_write(
            get_login(demo, task),
            at,
            type="task",
            record_id=uuid4(),
            parent_task_id=task.id,
            anonymous=name is None,
            respondent_name=name,
            changes=generate_changes(demo, task, failure_rate=0.1, at=at),
            submission={"submission_number": 1, "submitted_at": at},
        )


def complete_task(demo: DemoContext, task: Task) -> None:
    failure_rate = PEOPLE[get_login(demo, task)].failure_rate
    sample = demo.random.random()
    is_missed, is_late = sample < failure_rate / 12, sample < failure_rate * 2
    at = task.due_at + timedelta(minutes=demo.random.randint(5, 50)) * (1 if is_late else -1)
    if is_missed or at > demo.now:
        return
    submit_changes(demo, task, generate_changes(demo, task, failure_rate=failure_rate, at=at), at)
    if FORM_RULES[task.type].collects_responses:
        add_responses(demo, task, at)
    if at + REVIEW_DELAY < demo.now:
        review_task(demo, task, at + REVIEW_DELAY, decision="accept")


def simulate_tasks(demo: DemoContext, day: date) -> None:
    org_id = demo.actors["ana"].org_id
    period = Period(PeriodUnit.DAY, day, demo.time_zone)
    reconcile_due_rules(demo.session, org_id=org_id, now=period.start)
    tasks = demo.session.scalars(
        select(Task)
        .options(joinedload(Task.template))
        .where(Task.org_id == org_id, period.build_condition(Task.due_at))
        .execution_options(populate_existing=True)
    )
    for task in sorted(
        tasks, key=lambda task: (task.due_at, task.template.name, get_login(demo, task))
    ):
        complete_task(demo, task)
