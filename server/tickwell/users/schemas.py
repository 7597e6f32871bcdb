import unicodedata
from datetime import date
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field, ValidationInfo, field_validator
from pydantic_core import PydanticCustomError

from tickwell.access.passwords import NewPassword
from tickwell.core.calendar import CalendarDate
from tickwell.core.pagination import PageQuery
from tickwell.core.schemas import InputSchema, Name, Schema, ShortText
from tickwell.models.users import Role


def normalise_login(login: str) -> str:
    return unicodedata.normalize("NFC", login.strip().casefold())


Login = Annotated[Name, AfterValidator(normalise_login)]


class UserCreate(InputSchema):
    id: UUID
    display_name: Name
    login: Login
    temporary_password: NewPassword
    role: Role = Role.EMPLOYEE
    department_id: UUID | None = None
    manager_id: UUID | None = Field(
        default=None, description="Defaults to the caller, unless the caller is an admin."
    )


class UserUpdate(InputSchema):
    """Omitted fields keep their values. Null clears departmentId and managerId only."""

    display_name: Name | None = None
    login: Login | None = None
    role: Role | None = None
    active: bool | None = None
    department_id: UUID | None = None
    manager_id: UUID | None = None
    successor_id: UUID | None = Field(
        default=None, description="Takes over the staff of a deactivated or demoted manager."
    )


class ProfileUpdate(InputSchema):
    email: EmailStr | None = Field(description="Receives the digest; null stops it.")


class PasswordReset(InputSchema):
    temporary_password: NewPassword


class UserQuery(PageQuery):
    relation: Literal["scope", "staff"] = "scope"
    active: bool | None = None
    search: ShortText = ""


class DirectoryEntry(Schema):
    """What every manager may know about every user of the organisation."""

    id: UUID
    display_name: str
    role: Role
    active: bool
    department_id: UUID | None
    manager_id: UUID | None
    revision: int


class UserProfile(DirectoryEntry):
    department_name: str | None
    manager_name: str | None
    password_change_required: bool


class SetupProgress(Schema):
    has_people: bool
    has_template: bool
    has_assignment: bool


class CurrentUserRead(UserProfile):
    setup: SetupProgress | None = Field(
        default=None, description="For an admin, until the organisation has all three."
    )
    org_id: UUID
    login: str
    email: str | None


class UserRead(UserProfile):
    login: str | None = Field(description="Null unless the caller can edit the user.")
    can_edit: bool


class AbsenceCreate(InputSchema):
    id: UUID
    start_date: CalendarDate
    end_date: CalendarDate = Field(description="The last day away.")

    @field_validator("end_date")
    @classmethod
    def require_order(cls, end_date: date, info: ValidationInfo) -> date:
        if end_date < info.data.get("start_date", end_date):
            raise PydanticCustomError("end_before_start", "endDate must not be before startDate")
        return end_date


class AbsenceRead(Schema):
    id: UUID
    start_date: date
    end_date: date
