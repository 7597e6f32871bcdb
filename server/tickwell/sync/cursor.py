"""A position in an organisation's changes, which are ordered by revision and then by record id."""

from typing import NamedTuple
from uuid import UUID

CURSOR_PATTERN = r"^([0-9]{1,18}(\.[0-9a-f]{32}\.[0-9]{1,18})?)?$"
MAX_UUID = UUID("f" * 32)


class Cursor(NamedTuple):
    revision: int
    record_id: UUID = MAX_UUID
    # During a pull from the start, the revision at which it began; otherwise 0. The phone cannot
    # hold a record that was removed before then.
    start_revision: int = 0


def parse_cursor(text: str) -> Cursor:
    if "." not in text:
        return Cursor(int(text or 0))
    revision, record_id, start_revision = text.split(".")
    return Cursor(int(revision), UUID(record_id), int(start_revision))


def format_cursor(cursor: Cursor) -> str:
    if cursor == Cursor(cursor.revision):
        return str(cursor.revision)
    return f"{cursor.revision}.{cursor.record_id.hex}.{cursor.start_revision}"
