import hashlib
from datetime import datetime, timedelta
from functools import cache
from uuid import UUID

import jwt
from pydantic import SecretStr

from tickwell.core.errors import ApiError, ErrorCode

ALGORITHM = "HS256"
ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)


def compute_sha256(text: str) -> str:
    return hashlib.sha256(text.encode()).hexdigest()


@cache
def load_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), ALGORITHM)


def encode_access_token(login_session_id: UUID, *, secret: SecretStr, now: datetime) -> str:
    claims = {"sid": str(login_session_id), "exp": now + ACCESS_TOKEN_LIFETIME}
    return jwt.encode(claims, load_key(secret), algorithm=ALGORITHM)


def decode_access_token(token: str, *, secret: SecretStr, now: datetime) -> UUID:
    """Return the id of the token's login session."""
    try:
        # PyJWT would compare `exp` with the system time and not with `now`.
        claims = jwt.decode(
            token,
            load_key(secret),
            algorithms=[ALGORITHM],
            options={"require": ["exp", "sid"], "verify_exp": False},
        )
    except jwt.InvalidTokenError as error:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "The access token is invalid") from error
    if claims["exp"] <= now.timestamp():
        raise ApiError(ErrorCode.UNAUTHENTICATED, "The access token has expired")
    return UUID(claims["sid"])
