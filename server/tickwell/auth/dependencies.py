from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from tickwell.auth.login_sessions import Authentication, authenticate_session
from tickwell.auth.tokens import decode_access_token
from tickwell.dependencies import DatabaseSession, RequestTime, Settings
from tickwell.errors import ApiError, ErrorCode
from tickwell.scope import Actor

BearerToken = Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())]


def authenticate_request(
    token: BearerToken, session: DatabaseSession, settings: Settings, now: RequestTime
) -> Authentication:
    login_session_id = decode_access_token(token.credentials, secret=settings.jwt_secret, now=now)
    return authenticate_session(session, login_session_id)


CurrentAuthentication = Annotated[Authentication, Depends(authenticate_request)]


async def get_actor(authentication: CurrentAuthentication) -> Actor:
    if authentication.password_change_required:
        message = "The temporary password must be replaced through POST /auth/password"
        raise ApiError(ErrorCode.PASSWORD_CHANGE_REQUIRED, message)
    return authentication.actor


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else ""


CurrentActor = Annotated[Actor, Depends(get_actor)]
ClientAddress = Annotated[str, Depends(get_client_address)]
