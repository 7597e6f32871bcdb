from uuid import UUID

from pydantic import Field

from tickwell.schemas import Name, Schema


class DepartmentUpdate(Schema):
    name: Name


class DepartmentCreate(DepartmentUpdate):
    id: UUID


class DepartmentRead(Schema):
    id: UUID
    name: str
    revision: int


class DepartmentSummary(DepartmentRead):
    member_count: int = Field(description="Members, active or not.")
    active_count: int = Field(description="Active members.")
    assignable_count: int = Field(description="Active members in the caller's scope.")
