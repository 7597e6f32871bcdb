"""Stores what each user saw of a task, and compares it with the current answers."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session, joinedload

from tickwell.access.revisions import WriteContext
from tickwell.forms.answers import Answer, align_answers, list_photo_ids
from tickwell.forms.form_types import FORM_RULES
from tickwell.forms.scoring import FormScore, score_form
from tickwell.forms.visibility import list_visible_items
from tickwell.models.snapshots import Snapshot, SnapshotKind
from tickwell.models.tasks import Task
from tickwell.tasks.schemas import SnapshotRead


def update_photo_ids(task: Task) -> None:
    task.photo_ids = sorted({*list_photo_ids(task.answers), *task.snapshot_photo_ids})


def add_snapshot(
    context: WriteContext,
    task: Task,
    kind: SnapshotKind,
    *,
    answers: list[Answer],
    submitted_at: datetime,
    write_id: UUID | None = None,
) -> Snapshot:
    task.snapshot_count += 1
    snapshot = Snapshot(
        sequence=task.snapshot_count,
        kind=kind,
        submission_number=len(task.submissions) if kind is SnapshotKind.SUBMISSION else None,
        review_count=len(task.reviews),
        author_id=context.actor.id,
        write_id=write_id,
        submitted_at=submitted_at,
        received_at=context.now,
        answers=answers,
    )
    task.snapshots.add(snapshot)
    task.snapshot_photo_ids = sorted({*task.snapshot_photo_ids, *list_photo_ids(answers)})
    return snapshot


def load_snapshots(session: Session, task: Task) -> Sequence[Snapshot]:
    if task.snapshot_count == 0:
        return []
    return session.scalars(task.snapshots.select().options(joinedload(Snapshot.author))).all()


def is_reviewed(task: Task, snapshot: Snapshot) -> bool:
    return snapshot.review_count < len(task.reviews)


def load_unreviewed_snapshots(session: Session, task: Task) -> list[Snapshot]:
    return [
        snapshot for snapshot in load_snapshots(session, task) if not is_reviewed(task, snapshot)
    ]


def list_differing_item_ids(task: Task, snapshot: Snapshot) -> list[UUID]:
    items = task.template.items
    if snapshot.kind is SnapshotKind.LATE_DRAFT:
        changed_ids = {answer.item_id for answer in snapshot.answers}
        items = [item for item in items if item.id in changed_ids]
    pairs = zip(
        align_answers(items, task.answers), align_answers(items, snapshot.answers), strict=True
    )
    item_ids = [current.item_id for current, seen in pairs if current.content != seen.content]
    if not item_ids or snapshot.kind is SnapshotKind.LATE_DRAFT:
        return item_ids
    visible_ids = {
        item.id
        for answers in (task.answers, snapshot.answers)
        for item in list_visible_items(items, answers)
    }
    return [item_id for item_id in item_ids if item_id in visible_ids]


def score_answers(task: Task, answers: Sequence[Answer]) -> FormScore:
    template = task.template
    is_examination = FORM_RULES[task.type].is_examination
    return score_form(
        template.items, answers, template.pass_threshold, is_examination=is_examination
    )


def flag_differences(task: Task, unreviewed_snapshots: Sequence[Snapshot]) -> None:
    differing = [
        snapshot for snapshot in unreviewed_snapshots if list_differing_item_ids(task, snapshot)
    ]
    task.answers_differ = bool(differing)
    task.has_critical_snapshot = any(
        score_answers(task, snapshot.answers).critical_failure for snapshot in differing
    )


def read_snapshots(session: Session, task: Task) -> list[SnapshotRead]:
    return [
        SnapshotRead(
            kind=snapshot.kind,
            submission_number=snapshot.submission_number,
            author_id=snapshot.author_id,
            author_name=snapshot.author.display_name,
            submitted_at=snapshot.submitted_at,
            received_at=snapshot.received_at,
            answers=snapshot.answers,
            is_reviewed=is_reviewed(task, snapshot),
            differing_item_ids=list_differing_item_ids(task, snapshot),
        )
        for snapshot in load_snapshots(session, task)
    ]
