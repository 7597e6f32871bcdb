"""Open work in every state, timed relative to the moment at which the demo is loaded."""

from datetime import timedelta
from uuid import uuid4

from dev.demo.context import DemoContext
from dev.demo.history import assign_template, generate_changes, review_task, submit_changes
from tickwell.models.tasks import Task
from tickwell.tasks.queries import get_task

DOOR_SEAL_INDEX = 6


def assign_task(
    demo: DemoContext, name: str, *logins: str, due_in_hours: int, label: str = ""
) -> Task:
    due_at = demo.now.replace(minute=0, second=0, microsecond=0) + timedelta(hours=due_in_hours)
    assigned_at = demo.now - timedelta(hours=3)
    completion_mode = "any" if len(logins) > 1 else "all"
    task_id = assign_template(
        demo,
        name,
        list(logins),
        at=assigned_at,
        due_at=due_at,
        label=label,
        completion_mode=completion_mode,
    )
    return get_task(demo.session, actor=demo.actors[logins[0]], task_id=task_id)


def create_open_tasks(demo: DemoContext) -> None:
    earlier = demo.now - timedelta(minutes=25)
    assign_task(demo, "Fire safety walk", "ana", due_in_hours=-1)
    assign_task(demo, "Allergen awareness", "ana", due_in_hours=6, label="Refresher")
    assign_task(demo, "Guest feedback", "ana", due_in_hours=5)
    assign_task(demo, "Food hygiene audit", "ana", due_in_hours=52)
    assign_task(demo, "Daily cash-up", "ana", due_in_hours=7, label="Takeaway till")

    draft = assign_task(demo, "Kitchen opening", "ana", "priya", due_in_hours=2, label="Prep room")
    changes = generate_changes(demo, draft, failure_rate=0, at=earlier)
    demo.push_write(
        "priya", earlier, type="task", record_id=draft.id, changes=changes[:DOOR_SEAL_INDEX]
    )

    returned = assign_task(demo, "Delivery intake", "ana", due_in_hours=3)
    submit_changes(
        demo, returned, generate_changes(demo, returned, failure_rate=0, at=earlier), earlier
    )
    review_task(demo, returned, demo.now, decision="return", comment="Add a photo of the label")


def create_finding(demo: DemoContext) -> Task:
    """Submit a checklist whose door seal item has failed, with a photo."""
    at = demo.now - timedelta(minutes=12)
    task = assign_task(demo, "Kitchen opening", "priya", due_in_hours=1, label="Cold room")
    changes = generate_changes(demo, task, failure_rate=0, at=at)
    finding = changes[DOOR_SEAL_INDEX]
    finding.value = "no"
    finding.comment = "Bottom seal is torn on the left door."
    finding.photo_ids = [uuid4()]
    submit_changes(demo, task, changes, at)
    demo.upload_picture("priya", "freezer", id=finding.photo_ids[0], task_id=task.id)
    return task
