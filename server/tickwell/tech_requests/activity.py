"""A request's history and notes. Entries are only ever added."""

from tickwell.access.revisions import WriteContext
from tickwell.core.errors import InvalidFieldError
from tickwell.forms.answers import has_text
from tickwell.forms.conflicts import is_same_session
from tickwell.models.tech_requests import ActivityEntry, ActivityKind, TechRequest
from tickwell.tech_requests.schemas import NoteCreate


def add_entry(context: WriteContext, request: TechRequest, entry: ActivityEntry) -> None:
    entry.author, entry.revision = context.actor.author, context.revision
    entry.created_at = max(min(entry.created_at, context.now), request.created_at)
    request.activity = sorted([*request.activity, entry], key=lambda other: other.created_at)


def add_note(context: WriteContext, request: TechRequest, note: NoteCreate) -> None:
    if not (has_text(note.text) or note.photo_ids):
        raise InvalidFieldError("notes", "required", f"Note {note.id} needs text or photoIds")
    if any(entry.id == note.id for entry in request.activity):
        return
    entry = ActivityEntry(
        id=note.id,
        kind=ActivityKind.NOTE,
        created_at=note.created_at or context.now,
        text=note.text.strip(),
        photo_ids=note.photo_ids,
    )
    add_entry(context, request, entry)
    request.note_photo_ids = [*request.note_photo_ids, *note.photo_ids]


def has_unseen_closure(context: WriteContext, request: TechRequest, base_revision: int) -> bool:
    """Whether another login session has closed the request since `base_revision`."""
    return request.closed_at is not None and any(
        entry.status is request.status
        and entry.is_applied
        and entry.revision > base_revision
        and not is_same_session(entry.author, context.actor.author)
        for entry in request.activity
    )
