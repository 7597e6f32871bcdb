"""Makes rules' tasks match the rules. Repeating it changes nothing."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import date, datetime, timedelta
from itertools import chain
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, or_, select
from sqlalchemy.orm import defer, joinedload

from tickwell.access.revisions import RevisionContext
from tickwell.core.calendar import find_first_date
from tickwell.models.recurrence import RecurrenceRule
from tickwell.models.tasks import Task
from tickwell.models.templates import Template
from tickwell.recurrence.slot_tasks import (
    holds_slot,
    is_editable,
    is_scheduled_after,
    move_task,
    reuse_task,
    withdraw_task,
)
from tickwell.recurrence.slots import UNIT_BY_FREQUENCY, Slot, get_local_date, iterate_slots
from tickwell.recurrence.task_values import TaskBlueprint, insert_tasks
from tickwell.tasks.cancellation import apply_absences
from tickwell.tasks.membership import AssigneeResolver

HORIZON = timedelta(hours=72)

TASK_LOAD_OPTIONS = tuple(map(defer, (Task.answers, Task.member_ids, Task.named_member_ids)))

SlotKey = tuple[date, int]


def select_rules() -> Select[RecurrenceRule]:
    return (
        select(RecurrenceRule)
        .options(
            joinedload(RecurrenceRule.organisation),
            joinedload(RecurrenceRule.owner),
            joinedload(RecurrenceRule.department),
            joinedload(RecurrenceRule.template).defer(Template.items),
        )
        .where(RecurrenceRule.ended_at.is_(None))
        .execution_options(populate_existing=True)
    )


def build_current_task_condition(
    rules: Sequence[RecurrenceRule], now: datetime
) -> ColumnElement[bool]:
    """Match the rules' tasks that are not yet due, or in the current day, week or month."""
    rule_ids_by_date = defaultdict(list)
    for rule in rules:
        frequencies = {rule.freq, *(pattern.freq for pattern in rule.earlier_patterns)}
        today = get_local_date(rule, now)
        first_date = min(find_first_date(UNIT_BY_FREQUENCY[freq], today) for freq in frequencies)
        rule_ids_by_date[first_date].append(rule.id)
    is_upcoming = (Task.org_id == rules[0].org_id) & (Task.due_at > now)
    return or_(
        *(
            Task.assignment_id.in_(rule_ids) & ((Task.occurrence_date >= first_date) | is_upcoming)
            for first_date, rule_ids in rule_ids_by_date.items()
        )
    )


def resolve_slot(slot: Slot, tasks: Sequence[Task], now: datetime) -> Slot | None:
    """Return None for a slot that is past. An edit moves no deadline into or out of the past."""
    if any(holds_slot(task) and not is_scheduled_after(task, now) for task in tasks):
        return None
    if slot.due_at > now:
        return slot
    for task in tasks:
        if task.scheduled_at and task.scheduled_at > now and task.freq is slot.freq:
            return slot._replace(
                due_at=task.scheduled_at, opens_at=task.opens_at, closes_at=task.closes_at
            )
    return None


def reconcile_slot(
    context: RevisionContext,
    blueprint: TaskBlueprint,
    slot: Slot,
    tasks: Sequence[Task],
    owner_ids: Collection[UUID | None],
) -> list[dict[str, Any]]:
    """Update the slot's `tasks`, and return the rows of those that `owner_ids` still lack."""
    tasks_by_owner_id: dict[UUID | None, list[Task]] = {owner_id: [] for owner_id in owner_ids}
    for task in tasks:
        if task.slot_owner_id in tasks_by_owner_id:
            tasks_by_owner_id[task.slot_owner_id].append(task)
        elif holds_slot(task):
            withdraw_task(context, blueprint.template, task)
        has_same_mode = task.completion_mode is slot.completion_mode
        if has_same_mode and holds_slot(task) and is_editable(task, context.now):
            move_task(context, blueprint, slot, task)
    return [
        blueprint.build_row(context, slot, owner_id)
        for owner_id, owner_tasks in tasks_by_owner_id.items()
        if not reuse_task(context, blueprint, slot, owner_tasks)
    ]


def reconcile_rule(
    context: RevisionContext,
    rule: RecurrenceRule,
    tasks: Sequence[Task],
    resolver: AssigneeResolver,
) -> list[dict[str, Any]]:
    """Cover the slots within HORIZON, the next one, and any later one that has a task already."""
    now = context.now
    blueprint = TaskBlueprint(rule, rule.template, rule.owner_id, resolver)
    tasks_by_key: dict[SlotKey, list[Task]] = defaultdict(list)
    for task in tasks:
        tasks_by_key[task.occurrence_date, task.time_index].append(task)
    held_keys = {(task.occurrence_date, task.time_index) for task in tasks if holds_slot(task)}

    rows = []
    run_times: list[datetime] = []
    for rule_slot in iterate_slots(rule, now):
        key = (rule_slot.occurrence_date, rule_slot.time_index)
        if run_times and rule_slot.due_at > now + HORIZON and key not in held_keys:
            run_times.append(rule_slot.due_at - HORIZON)
            if all(held_key < key for held_key in held_keys):
                break
        elif slot := resolve_slot(rule_slot, tasks_by_key[key], now):
            owner_ids = blueprint.list_owner_ids(slot) if rule.active else []
            rows += reconcile_slot(context, blueprint, slot, tasks_by_key.pop(key), owner_ids)
            run_times.append(slot.due_at)

    for task in filter(holds_slot, chain.from_iterable(tasks_by_key.values())):
        withdraw_task(context, rule.template, task)
    run_times += [
        task.scheduled_at for task in tasks if task.scheduled_at and task.scheduled_at > now
    ]
    rule.next_run_at = min(run_times)
    return rows


def reconcile_rules(context: RevisionContext, *conditions: ColumnElement[bool]) -> None:
    """Call it after any change to the matching rules, their templates or their people."""
    session = context.session
    rules = session.scalars(
        select_rules().where(RecurrenceRule.org_id == context.org_id, *conditions)
    ).all()
    if not rules:
        return
    is_current = build_current_task_condition(rules, context.now)
    tasks_by_rule_id = defaultdict(list)
    for task in session.scalars(select(Task).options(*TASK_LOAD_OPTIONS).where(is_current)):
        tasks_by_rule_id[task.assignment_id].append(task)

    resolver = AssigneeResolver(context)
    rows = [
        row
        for rule in rules
        for row in reconcile_rule(context, rule, tasks_by_rule_id[rule.id], resolver)
    ]
    insert_tasks(session, rows)
    apply_absences(context, is_current)
