from datetime import timedelta
from uuid import UUID, uuid4

from dev.demo.context import DemoContext
from dev.demo.today import DOOR_SEAL_INDEX
from tickwell.models.tasks import Task
from tickwell.tech_requests.schemas import TechRequestCreate, TechRequestUpdate
from tickwell.tech_requests.service import create_tech_request, update_tech_request

# The author, the age in hours, the status and the picture of each request, then its fields.
REQUESTS = [
    ("ana", 22, "new", "basin", {"title": "Hand basin drains slowly", "location": "Prep room"}),
    (
        "ana",
        70,
        "new",
        None,
        {"title": "Flickering light", "location": "Stock room", "priority": "low"},
    ),
    (
        "sam",
        30,
        "in_progress",
        None,
        {"title": "Glass washer does not heat", "location": "Bar", "priority": "high"},
    ),
    (
        "ana",
        50,
        "in_progress",
        None,
        {"title": "Oven door hinge is loose", "location": "Cook line"},
    ),
    ("ana", 140, "done", None, {"title": "Back door sticks", "location": "Delivery entrance"}),
    ("leila", 200, "rejected", None, {"title": "Repaint the terrace fence", "priority": "low"}),
]


NOTES = {
    "in_progress": "The part is ordered, and should arrive tomorrow.",
    "rejected": "The whole fence is being replaced in spring.",
}


def raise_tech_request(
    demo: DemoContext, login: str, age: timedelta, picture: str | None, **fields: object
) -> UUID:
    data = TechRequestCreate(id=uuid4(), photo_ids=[uuid4()] if picture else [], **fields)
    create_tech_request(demo.session, actor=demo.actors[login], data=data, now=demo.now - age)
    if picture:
        demo.upload_picture(login, picture, id=data.photo_ids[0], request_id=data.id)
    return data.id


def create_tech_requests(demo: DemoContext, finding: Task) -> None:
    raise_tech_request(
        demo,
        "priya",
        timedelta(minutes=10),
        "freezer",
        title="Replace freezer door seal",
        location="Cold room",
        description="Bottom seal is torn on the left door.",
        priority="high",
        task_id=finding.id,
        item_id=finding.template.items[DOOR_SEAL_INDEX].id,
    )
    for login, age_hours, status, picture, fields in REQUESTS:
        age = timedelta(hours=age_hours)
        request_id = raise_tech_request(demo, login, age, picture, **fields)
        assignee_id = demo.actors["tom"].id if status in ("in_progress", "done") else None
        notes = [{"id": uuid4(), "text": NOTES[status]}] if status in NOTES else []
        data = TechRequestUpdate(status=status, assignee_id=assignee_id, notes=notes)
        update_tech_request(
            demo.session,
            actor=demo.actors["marta"],
            request_id=request_id,
            data=data,
            now=demo.now - age / 2,
        )
