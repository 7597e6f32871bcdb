"""Applies generated changes to one department's rule, and checks its tasks after each."""

import os
from datetime import datetime, timedelta
from functools import partial
from uuid import UUID

from hypothesis import settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    rule,
    run_state_machine_as_test,
)
from sqlalchemy import select
from sqlalchemy.orm import Session

from tests.support.accounts import (
    create_absence,
    create_department,
    create_organisation,
    create_user,
)
from tests.support.api import generate_id, parse_success
from tests.support.recurrence import create_rule, put_rule, read_rule, set_rule_active
from tests.support.tasks import create_template, put_template, save_draft, submit_task
from tickwell.access.revisions import RevisionContext, advance_revision
from tickwell.models.recurrence import RecurrenceRule
from tickwell.models.tasks import Task
from tickwell.recurrence.reconciliation import reconcile_rules

user_indexes = st.integers(0, 1)
patterns = st.fixed_dictionaries(
    {
        "freq": st.sampled_from(["daily", "daily", "weekly", "monthly"]),
        "completionMode": st.sampled_from(["all", "any"]),
        "dueTimes": st.lists(
            st.sampled_from(["06:00", "12:00", "20:00"]), min_size=1, max_size=2, unique=True
        ),
    }
)


class RuleMachine(RuleBasedStateMachine):
    def __init__(self, client, clock):
        super().__init__()
        clock.reset_time()
        self.clock, self.engine = clock, client.app.state.engine
        self.admin = create_organisation(client, name="Generated", time_zone="UTC")
        self.department_id = create_department(self.admin, "Kitchen")["id"]
        self.users = [create_user(self.admin, departmentId=self.department_id) for _ in range(2)]
        self.member_ids = {UUID(user.id) for user in self.users}
        self.template = create_template(self.admin)
        self.absences, self.versions, self.started_ids = {}, {}, set()
        self.was_archived = False

    def build_settings(self, pattern, day_offset):
        due_times = pattern["dueTimes"][: None if pattern["freq"] == "daily" else 1]
        return pattern | {
            "dueTimes": due_times,
            "dueAt": (self.clock.now + timedelta(days=day_offset)).isoformat(),
        }

    def reconcile_rules(self, *conditions):
        with Session(self.engine) as session, session.begin():
            org_id = UUID(self.admin.org_id)
            context = RevisionContext(
                session, org_id, advance_revision(session, org_id), self.clock.now
            )
            reconcile_rules(context, *conditions)
        return context.revision

    def load_tasks(self):
        statement = select(Task).filter_by(assignment_id=self.rule["id"])
        with Session(self.engine) as session:
            return session.scalars(statement.order_by(Task.due_at, Task.revision)).all()

    @initialize(pattern=patterns)
    def create_rule(self, pattern):
        fields = self.build_settings(pattern, 0)
        self.rule = create_rule(
            self.admin, self.template, departmentId=self.department_id, **fields
        )

    @rule(pattern=patterns, day_offset=st.integers(0, 2))
    def edit_rule(self, pattern, day_offset):
        if self.member_ids:
            put_rule(self.admin, self.rule, **self.build_settings(pattern, day_offset))

    @rule(active=st.booleans())
    def set_active(self, active):
        self.admin.post(f"/templates/{self.template['id']}/restore")
        parse_success(set_rule_active(self.admin, self.rule, active=active))
        self.was_archived = False

    @rule()
    def archive_template(self):
        parse_success(self.admin.post(f"/templates/{self.template['id']}/archive"))
        self.was_archived = True

    @rule()
    def publish_template(self):
        if not self.was_archived:
            template = self.admin.get_json(f"/templates/{self.template['id']}")
            self.template = parse_success(put_template(self.admin, template, name=generate_id()))

    @rule(user_index=user_indexes)
    def toggle_membership(self, user_index):
        user_id = UUID(self.users[user_index].id)
        self.member_ids ^= {user_id}
        department_id = self.department_id if user_id in self.member_ids else None
        parse_success(self.admin.patch(f"/users/{user_id}", departmentId=department_id))

    @rule(user_index=user_indexes, day_offset=st.integers(-1, 2))
    def toggle_absence(self, user_index, day_offset):
        user = self.users[user_index]
        if absence := self.absences.pop(user.id, None):
            parse_success(self.admin.delete(f"/users/{user.id}/absences/{absence['id']}"))
        else:
            day = self.clock.now.date() + timedelta(days=day_offset)
            self.absences[user.id] = create_absence(self.admin, user, str(day))

    @rule(user_index=user_indexes, task_index=st.integers(0, 5), is_submission=st.booleans())
    def push_offline_write(self, user_index, task_index, is_submission):
        """Write to any task that the phone has ever held, whatever has become of it."""
        user = self.users[user_index]
        tasks = [
            task
            for task in self.load_tasks()
            if UUID(user.id) in (task.assignee_id, *task.member_ids, *task.former_member_ids)
        ]
        if tasks:
            task = tasks[task_index % len(tasks)]
            record = {"id": str(task.id), "items": self.template["items"]}
            push = submit_task if is_submission else partial(save_draft, value="no")
            push(user, record, at=self.clock.now.isoformat())
            self.started_ids |= set() if task.cancelled_at else {task.id}

    @rule(hour_count=st.sampled_from([1, 5, 17, 60, 200]))
    def pass_time(self, hour_count):
        self.clock.advance_time(hours=hour_count)
        self.reconcile_rules(RecurrenceRule.active, RecurrenceRule.next_run_at <= self.clock.now)

    @invariant()
    def check_tasks(self):
        revision = self.reconcile_rules()
        tasks, rule = self.load_tasks(), read_rule(self.admin, self.rule["id"])
        assert revision not in [task.revision for task in tasks], "reconciliation is idempotent"
        for task in tasks:
            assert self.versions.setdefault(task.id, task.template_version) == task.template_version
            if task.cancelled_at is None and task.submitted_at is None:
                self.check_open_task(task, rule)
            if task.id in self.started_ids:
                assert task.cancellation_cause != "schedule_changed", "started work is kept"
        if rule["active"] and self.member_ids and not self.absences:
            self.check_coverage([task for task in tasks if not task.cancelled_at], rule)

    def check_open_task(self, task, rule):
        now = self.clock.now
        absence = self.absences.get(str(task.assignee_id), {})
        assert absence.get("startDate") != str(task.due_at.date())
        if task.is_shared and task.closes_at > now:
            assert set(task.member_ids) == self.member_ids
        if task.status == "assigned" and task.due_at > now and not self.was_archived:
            assert rule["active"]
            assert task.member_ids or task.assignee_id in self.member_ids
            assert task.has_opened(now) or task.template_version == self.template["version"]

    def check_coverage(self, tasks, rule):
        assert datetime.fromisoformat(rule["nextDueAt"]) in [task.due_at for task in tasks]
        for user_id in self.member_ids:
            own_tasks = [task for task in tasks if task.slot_owner_id in (user_id, None)]
            assert any(task.due_at > self.clock.now for task in own_tasks), "a next task exists"
            slots = [
                (task.occurrence_date, task.time_index)
                for task in own_tasks
                if not task.submitted_at
            ]
            assert len(slots) == len(set(slots)), "nobody has two open tasks in a slot"


def test_invariants_hold_after_every_change(client, clock):
    example_count = int(os.environ.get("RULE_RUN_COUNT", "15"))

    run_state_machine_as_test(
        lambda: RuleMachine(client, clock),
        settings=settings(max_examples=example_count, stateful_step_count=20, phases=["generate"]),
    )
