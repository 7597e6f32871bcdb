from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from tickwell.access.passwords import NewPassword
from tickwell.core.schemas import InputSchema, Name, Schema
from tickwell.users.schemas import Login


def validate_time_zone(name: str) -> str:
    if name not in available_timezones():
        raise ValueError(f"{name!r} is not an IANA time zone name, such as 'Europe/Berlin'")
    return name


class OrganisationCreate(InputSchema):
    name: Name
    time_zone: Annotated[str, AfterValidator(validate_time_zone)]
    admin_login: Login
    admin_name: Name
    temporary_password: NewPassword


class OrganisationRead(Schema):
    id: UUID
    name: str
    time_zone: str
    utc_offset_minutes: int = Field(description="That zone's offset at present.")
    active: bool
