"""Every type of record that phones hold. Push, pull, their schemas and live updates read it."""

from collections.abc import Callable, Collection, Sequence
from dataclasses import dataclass
from datetime import datetime
from functools import partial
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, CompoundSelect, Select
from sqlalchemy.orm import Session

from tickwell.access.revisions import WriteContext
from tickwell.access.scope import Actor
from tickwell.access.visibility import Visibility
from tickwell.core.changes import RecordWrite
from tickwell.core.schemas import Schema
from tickwell.departments.schemas import DepartmentRead
from tickwell.models.departments import Department
from tickwell.models.organisations import SyncedRecord
from tickwell.models.shifts import Shift
from tickwell.models.tasks import Task
from tickwell.models.tech_requests import TechRequest
from tickwell.models.templates import Template
from tickwell.models.users import User
from tickwell.shifts import sync as shifts
from tickwell.shifts.schemas import ShiftRead, ShiftWrite
from tickwell.sync import directory
from tickwell.tasks import sync as tasks
from tickwell.tasks.schemas import TaskRead
from tickwell.tasks.writes import TaskWrite
from tickwell.tech_requests import sync as tech_requests
from tickwell.tech_requests.schemas import TechRequestRead, TechRequestWrite
from tickwell.templates.schemas import TemplateRead
from tickwell.users.schemas import DirectoryEntry


@dataclass(frozen=True, kw_only=True)
class RecordType:
    # The field of PullResponse that lists its records.
    collection: str
    model: type[SyncedRecord]
    read_schema: type[Schema]
    # Takes the time before which closed records have left the phone.
    build_visibility: Callable[[Actor, datetime], Visibility]
    # Serialises those of the ids that the actor's phone may hold.
    read_records: Callable[[Session, Actor, Collection[UUID]], Sequence[Any]]
    # Takes the organisation's id and a condition on `model`, and selects the users to notify.
    select_audience_ids: Callable[
        [ColumnElement[UUID], ColumnElement[bool]], Select[UUID] | CompoundSelect[UUID]
    ]


@dataclass(frozen=True, kw_only=True)
class WritableRecordType(RecordType):
    """A type that phones also change offline. Its write schema has a `type` of its own."""

    write_schema: type[RecordWrite]
    # It may return some of the written records, which are then not read again.
    apply_writes: Callable[[WriteContext, Sequence[Any]], Sequence[Any] | None]


RECORD_TYPES = (
    WritableRecordType(
        collection="tasks",
        model=Task,
        read_schema=TaskRead,
        build_visibility=tasks.build_visibility,
        read_records=tasks.read_records,
        select_audience_ids=tasks.select_audience_ids,
        write_schema=TaskWrite,
        apply_writes=tasks.apply_writes,
    ),
    WritableRecordType(
        collection="shifts",
        model=Shift,
        read_schema=ShiftRead,
        build_visibility=shifts.build_visibility,
        read_records=shifts.read_records,
        select_audience_ids=shifts.select_audience_ids,
        write_schema=ShiftWrite,
        apply_writes=shifts.apply_writes,
    ),
    WritableRecordType(
        collection="requests",
        model=TechRequest,
        read_schema=TechRequestRead,
        build_visibility=tech_requests.build_visibility,
        read_records=tech_requests.read_records,
        select_audience_ids=tech_requests.select_audience_ids,
        write_schema=TechRequestWrite,
        apply_writes=tech_requests.apply_writes,
    ),
    RecordType(
        collection="templates",
        model=Template,
        read_schema=TemplateRead,
        build_visibility=directory.build_template_visibility,
        read_records=directory.read_templates,
        select_audience_ids=directory.select_template_audience_ids,
    ),
    RecordType(
        collection="users",
        model=User,
        read_schema=DirectoryEntry,
        build_visibility=partial(directory.build_visibility, User),
        read_records=directory.read_users,
        select_audience_ids=directory.select_user_audience_ids,
    ),
    RecordType(
        collection="departments",
        model=Department,
        read_schema=DepartmentRead,
        build_visibility=partial(directory.build_visibility, Department),
        read_records=directory.read_departments,
        select_audience_ids=directory.select_audience_ids,
    ),
)

TYPE_BY_WRITE_SCHEMA = {
    record_type.write_schema: record_type
    for record_type in RECORD_TYPES
    if isinstance(record_type, WritableRecordType)
}
