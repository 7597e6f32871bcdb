"""Last-writer-wins merging, field by field, for every type of record."""

from collections.abc import Iterable, Mapping
from datetime import datetime
from typing import Any, ClassVar
from uuid import UUID

from tickwell.core.schemas import Instant, Schema

MAX_CHANGE_COUNT = 200

# When each field, named as in JSON, was last edited.
FieldTimestamps = dict[str, datetime]


class RecordWrite(Schema):
    """A queued write. Each subclass adds a literal `type` and its `changes`."""

    write_id: UUID
    record_id: UUID


class FieldChange(Schema):
    """An edit to the fields that are present; omitted fields keep their values."""

    metadata_fields: ClassVar[frozenset[str]] = frozenset({"changed_at"})

    changed_at: Instant


def resolve_changes(
    timestamps: Mapping[str, datetime], changes: Iterable[FieldChange], now: datetime
) -> tuple[dict[str, Any], FieldTimestamps]:
    """Return the values that are at least as recent as `timestamps`, and the new timestamps."""
    values = {}
    new_timestamps = dict(timestamps)
    for change in changes:
        changed_at = min(change.changed_at, now)
        fields = type(change).model_fields
        for name in change.model_fields_set - change.metadata_fields:
            json_name = fields[name].alias or name
            if changed_at >= new_timestamps.get(json_name, changed_at):
                values[name] = getattr(change, name)
                new_timestamps[json_name] = changed_at
    return values, new_timestamps
