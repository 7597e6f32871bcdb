"""Last-writer-wins merging, field by field, for every type of record."""

from collections.abc import Iterable, Mapping, Sequence
from datetime import datetime
from functools import cache
from typing import Annotated, Any, ClassVar
from uuid import UUID

from pydantic import Field
from pydantic.alias_generators import to_camel

from tickwell.core import limits
from tickwell.core.errors import InvalidFieldError
from tickwell.core.schemas import Instant, Schema

MAX_CHANGE_COUNT = 200

# When each field, named as in JSON, was last edited. Each photo counts as the field "photo:<id>".
FieldTimestamps = dict[str, datetime]
AddedPhotoIds = Annotated[
    list[UUID], Field(max_length=limits.MAX_PHOTO_COUNT, description="The photos to add.")
]
RemovedPhotoIds = Annotated[list[UUID], Field(max_length=limits.MAX_MERGED_PHOTO_COUNT)]


get_json_name = cache(to_camel)


class RecordWrite(Schema):
    """A queued write. Each subclass adds a literal `type` and its `changes`."""

    write_id: UUID
    record_id: UUID


class FieldChange(Schema):
    """An edit to the fields that are present; omitted fields keep their values."""

    metadata_fields: ClassVar[frozenset[str]] = frozenset({"changed_at"})

    changed_at: Instant


class PhotoChange(FieldChange):
    metadata_fields = FieldChange.metadata_fields | {"photo_ids", "removed_photo_ids"}

    photo_ids: AddedPhotoIds = Field(default_factory=list)
    removed_photo_ids: RemovedPhotoIds = Field(default_factory=list)


def resolve_changes(
    timestamps: Mapping[str, datetime], changes: Iterable[FieldChange], now: datetime
) -> tuple[dict[str, Any], FieldTimestamps]:
    """Return the values that are at least as recent as `timestamps`, and the new timestamps."""
    values = {}
    new_timestamps = dict(timestamps)
    for change in changes:
        changed_at = min(change.changed_at, now)
        for name in change.model_fields_set - change.metadata_fields:
            json_name = get_json_name(name)
            if changed_at >= new_timestamps.get(json_name, changed_at):
                values[name] = getattr(change, name)
                new_timestamps[json_name] = changed_at
    return values, new_timestamps


def resolve_photo_changes(
    photo_ids: Sequence[UUID],
    timestamps: FieldTimestamps,
    changes: Iterable[PhotoChange],
    now: datetime,
) -> list[UUID]:
    """Return the photos whose latest change adds them, and update `timestamps`."""
    new_ids = dict.fromkeys(photo_ids)
    for change in changes:
        for photo_id in change.photo_ids + change.removed_photo_ids:
            name, changed_at = f"photo:{photo_id}", min(change.changed_at, now)
            if changed_at >= timestamps.get(name, changed_at):
                timestamps[name] = changed_at
                new_ids[photo_id] = None
                if photo_id in change.removed_photo_ids:
                    del new_ids[photo_id]
    if len(new_ids) > limits.MAX_MERGED_PHOTO_COUNT:
        message = f"photoIds would exceed {limits.MAX_MERGED_PHOTO_COUNT} photos in all"
        raise InvalidFieldError("photoIds", "too_many_photos", message)
    return list(new_ids)
