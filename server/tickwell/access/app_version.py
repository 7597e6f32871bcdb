"""Refuses apps that are too old to read what this server sends."""

from fastapi.requests import HTTPConnection
from packaging.version import InvalidVersion, Version

from tickwell.core.errors import ApiError, ErrorCode

APP_VERSION_HEADER = "X-App-Version"
# Raise it in a release that adds an item kind, a form type or another enum value that phones pull.
MIN_APP_VERSION = Version("2.0.0")


async def require_supported_app(connection: HTTPConnection) -> None:
    """A request without the header, such as a script's or a health check, is served."""
    header = connection.headers.get(APP_VERSION_HEADER)
    if header is None:
        return
    try:
        version = Version(header)
    except InvalidVersion as error:
        message = (
            f"{APP_VERSION_HEADER} is {header!r}; expected a version such as {MIN_APP_VERSION}"
        )
        raise ApiError(ErrorCode.BAD_REQUEST, message) from error
    if version < MIN_APP_VERSION:
        message = f"{APP_VERSION_HEADER} is {version}; the minimum is {MIN_APP_VERSION}"
        raise ApiError(ErrorCode.UPDATE_REQUIRED, message)
