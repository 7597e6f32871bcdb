from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import ConfigDict, Field
from pydantic.json_schema import SkipJsonSchema

from tickwell import limits
from tickwell.departments.schemas import DepartmentRead
from tickwell.errors import ErrorBody
from tickwell.organisations.schemas import OrganisationRead
from tickwell.schemas import Schema
from tickwell.shifts.schemas import ShiftRead, ShiftWrite
from tickwell.tasks.schemas import TaskRead
from tickwell.tasks.writes import TaskWrite
from tickwell.tech_requests.schemas import TechRequestRead, TechRequestWrite
from tickwell.templates.schemas import TemplateRead, TemplateVersionRead
from tickwell.users.schemas import CurrentUserRead, DirectoryEntry


class PullResponse(Schema):
    cursor: str
    has_more: bool
    server_time: datetime
    user: CurrentUserRead
    organisation: OrganisationRead
    tasks: list[TaskRead]
    template_versions: list[TemplateVersionRead]
    templates: list[TemplateRead]
    users: list[DirectoryEntry]
    departments: list[DepartmentRead]
    shifts: list[ShiftRead]
    requests: list[TechRequestRead]
    removed_ids: list[UUID]


class MalformedWrite(Schema):
    """A write that violates its schema. It fails by itself, not with the rest of its batch."""

    model_config = ConfigDict(extra="allow")

    write_id: UUID


ValidWrite = Annotated[TaskWrite | ShiftWrite | TechRequestWrite, Field(discriminator="type")]
RecordRead = TaskRead | ShiftRead | TechRequestRead
Write = Annotated[ValidWrite | SkipJsonSchema[MalformedWrite], Field(union_mode="left_to_right")]


class PushRequest(Schema):
    writes: list[Write] = Field(max_length=limits.MAX_WRITES_PER_PUSH)


class WriteResult(Schema):
    write_id: UUID
    status: int = Field(description="The HTTP status that the write would have by itself.")
    error: ErrorBody | None = None
    record: RecordRead | None = Field(default=None, description="The record's current state.")


class PushResponse(Schema):
    results: list[WriteResult]
