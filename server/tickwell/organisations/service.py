"""Operator actions. They have no actor: only the CLI and dev tooling reach them."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import Session

from tickwell.access.channels import publish_revocation
from tickwell.access.passwords import password_context
from tickwell.access.revisions import advance_revision
from tickwell.access.scope import Actor
from tickwell.core.errors import ApiError, ErrorCode, NotFoundError
from tickwell.models.organisations import Organisation
from tickwell.models.users import Role, User
from tickwell.organisations.schemas import OrganisationCreate, OrganisationRead
from tickwell.users import service as users
from tickwell.users.schemas import normalise_login


def create_organisation(session: Session, *, data: OrganisationCreate) -> User:
    """Create an organisation and return its first admin."""
    organisation = Organisation(id=uuid4(), name=data.name, time_zone=data.time_zone)
    session.add(organisation)
    admin = User(
        id=uuid4(),
        org_id=organisation.id,
        revision=advance_revision(session, organisation.id),
        login=data.admin_login,
        display_name=data.admin_name,
        role=Role.ADMIN,
        password_hash=password_context.hash(data.temporary_password),
    )
    users.insert_user(session, admin)
    return admin


def list_organisations(session: Session) -> Sequence[Organisation]:
    return session.scalars(select(Organisation).order_by(Organisation.name)).all()


def set_organisation_active(session: Session, *, org_id: UUID, active: bool) -> None:
    organisation = session.get(Organisation, org_id)
    if organisation is None:
        raise NotFoundError("Organisation", org_id)
    advance_revision(session, org_id)
    organisation.active = active
    publish_revocation(session)


def get_user_by_login(session: Session, login: str) -> User:
    user = session.scalar(select(User).where(User.login == normalise_login(login)))
    if user is None:
        raise NotFoundError("Login", repr(login))
    return user


def reset_admin_password(
    session: Session, *, login: str, temporary_password: str, now: datetime
) -> None:
    admin = Actor.from_user(get_user_by_login(session, login))
    if not admin.is_admin:
        raise ApiError(ErrorCode.FORBIDDEN, f"Login {login!r} does not belong to an admin")
    users.reset_password(
        session,
        actor=admin,
        user_id=admin.id,
        password_hash=password_context.hash(temporary_password),
        now=now,
    )


def serialise_organisation(organisation: Organisation, now: datetime) -> OrganisationRead:
    offset = now.astimezone(ZoneInfo(organisation.time_zone)).replace(tzinfo=UTC) - now
    return OrganisationRead(
        id=organisation.id,
        name=organisation.name,
        time_zone=organisation.time_zone,
        utc_offset_minutes=offset // timedelta(minutes=1),
        active=organisation.active,
    )
