from datetime import datetime

from fastapi import APIRouter
from sqlalchemy.orm import Session

from tickwell.access import login_sessions
from tickwell.access.dependencies import (
    ClientAddress,
    DatabasePool,
    DatabaseSession,
    DetachedAuthentication,
    RequestTime,
    Settings,
)
from tickwell.access.login_sessions import IssuedSession
from tickwell.access.tokens import encode_access_token
from tickwell.auth import service
from tickwell.auth.schemas import PasswordChange, RefreshTokenRequest, SessionRead, SignInRequest
from tickwell.core.settings import ApiSettings
from tickwell.users.queries import read_current_user

router = APIRouter(prefix="/auth", tags=["auth"])


def serialise_session(
    session: Session, issued: IssuedSession, settings: ApiSettings, now: datetime
) -> SessionRead:
    return SessionRead(
        access_token=encode_access_token(issued.id, secret=settings.jwt_secret, now=now),
        refresh_token=issued.refresh_token,
        user=read_current_user(session, issued.user_id),
    )


@router.post("/login")
async def sign_in(
    data: SignInRequest,
    database: DatabasePool,
    settings: Settings,
    client_address: ClientAddress,
    now: RequestTime,
) -> SessionRead:
    issued = await service.sign_in(database, data=data, client_address=client_address, now=now)
    return await database.run_transaction(serialise_session, issued, settings, now)


@router.post("/refresh")
def refresh_session(
    data: RefreshTokenRequest, session: DatabaseSession, settings: Settings, now: RequestTime
) -> SessionRead:
    issued = login_sessions.rotate_refresh_token(
        session, refresh_token=data.refresh_token, secret=settings.jwt_secret, now=now
    )
    return serialise_session(session, issued, settings, now)


@router.post("/logout", status_code=204)
def sign_out(data: RefreshTokenRequest, session: DatabaseSession, now: RequestTime) -> None:
    login_sessions.revoke_refresh_token(session, refresh_token=data.refresh_token, now=now)


@router.post("/password", status_code=204)
async def change_password(
    data: PasswordChange,
    database: DatabasePool,
    authentication: DetachedAuthentication,
    client_address: ClientAddress,
    now: RequestTime,
) -> None:
    await service.change_password(
        database, authentication=authentication, data=data, client_address=client_address, now=now
    )
