from datetime import datetime
from types import GenericAlias
from typing import Annotated, Any, Union
from uuid import UUID

from pydantic import ConfigDict, Field, SerializeAsAny, create_model
from pydantic.json_schema import SkipJsonSchema

from tickwell.core import limits
from tickwell.core.errors import ErrorBody
from tickwell.core.schemas import InputSchema, Schema
from tickwell.forms.content import TemplateVersionRead
from tickwell.organisations.schemas import OrganisationRead
from tickwell.sync.cursor import CURSOR_PATTERN
from tickwell.sync.registry import RECORD_TYPES, TYPE_BY_WRITE_SCHEMA
from tickwell.users.schemas import CurrentUserRead


class PullQuery(InputSchema):
    since: str = Field(
        default="", pattern=CURSOR_PATTERN, description="The cursor of the previous response."
    )
    omit_held: bool = Field(
        default=False,
        description="After the first sync, leave out template versions, and the records that this "
        "login session's own pushes have returned. GET /tasks/{id} has a task's version.",
    )


class PullPage(Schema):
    cursor: str
    from_start: bool = Field(description="since was empty or ahead of the server's revision.")
    has_more: bool
    server_time: datetime
    user: CurrentUserRead
    organisation: OrganisationRead
    template_versions: list[TemplateVersionRead]
    removed_ids: list[UUID]


COLLECTION_FIELDS: dict[str, Any] = {
    entry.collection: (GenericAlias(list, entry.read_schema), []) for entry in RECORD_TYPES
}
PullResponse = create_model("PullResponse", __base__=PullPage, **COLLECTION_FIELDS)
RecordRead: Any = Union[*(entry.read_schema for entry in TYPE_BY_WRITE_SCHEMA.values())]
ValidWrite: Any = Annotated[Union[*TYPE_BY_WRITE_SCHEMA], Field(discriminator="type")]


class MalformedWrite(Schema):
    """A write that violates its schema. It fails by itself, not with the rest of its batch."""

    model_config = ConfigDict(extra="allow")

    write_id: UUID


Write = Annotated[ValidWrite | SkipJsonSchema[MalformedWrite], Field(union_mode="left_to_right")]


class PushRequest(InputSchema):
    writes: list[Write] = Field(max_length=limits.MAX_WRITES_PER_PUSH)


class WriteResult(Schema):
    write_id: UUID
    status: int = Field(description="The HTTP status that the write would have by itself.")
    error: ErrorBody | None
    is_history_only: bool = Field(description="It came too late to change the task's answers.")
    # Serialising by the union's schema would make a trial pass over every answer first.
    record: SerializeAsAny[RecordRead] | None = Field(description="The record's current state.")


class PushResponse(Schema):
    results: list[WriteResult]
