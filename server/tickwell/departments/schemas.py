from uuid import UUID

from pydantic import Field

from tickwell.core.schemas import InputSchema, Name, Schema


class DepartmentUpdate(InputSchema):
    name: Name


class DepartmentCreate(InputSchema):
    id: UUID
    name: Name


class DepartmentRead(Schema):
    id: UUID
    name: str
    revision: int


class DepartmentSummary(DepartmentRead):
    member_count: int = Field(description="Members, active or not.")
    active_count: int = Field(description="Active members.")
    assignable_count: int = Field(description="Active members in the caller's scope.")
