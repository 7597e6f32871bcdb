"""The catalogue of error codes, and the exception that services raise."""

from collections.abc import Sequence
from enum import StrEnum, auto

from tickwell.core import limits
from tickwell.core.schemas import Schema


class ErrorCode(StrEnum):
    BAD_REQUEST = auto()
    INVALID_CREDENTIALS = auto()
    UNAUTHENTICATED = auto()
    ACCOUNT_INACTIVE = auto()
    PASSWORD_CHANGE_REQUIRED = auto()
    FORBIDDEN = auto()
    OWN_TEST_OPEN = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    ID_CONFLICT = auto()
    STALE_REVISION = auto()
    LAST_ADMIN = auto()
    DEPARTMENT_NOT_EMPTY = auto()
    TEMPLATE_STATUS_CONFLICT = auto()
    TASK_ACCEPTED = auto()
    TASK_SUBMITTED = auto()
    TASK_CANCELLED = auto()
    TASK_NOT_SUBMITTED = auto()
    NOT_RETURNABLE = auto()
    SHIFT_CLOSED = auto()
    SHIFT_CORRECTED = auto()
    PAYLOAD_TOO_LARGE = auto()
    VALIDATION_FAILED = auto()
    UPDATE_REQUIRED = auto()
    TOO_MANY_ATTEMPTS = auto()
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()


HTTP_STATUS_BY_CODE = {
    ErrorCode.BAD_REQUEST: 400,
    ErrorCode.INVALID_CREDENTIALS: 401,
    ErrorCode.UNAUTHENTICATED: 401,
    ErrorCode.ACCOUNT_INACTIVE: 403,
    ErrorCode.PASSWORD_CHANGE_REQUIRED: 403,
    ErrorCode.FORBIDDEN: 403,
    ErrorCode.OWN_TEST_OPEN: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.ID_CONFLICT: 409,
    ErrorCode.STALE_REVISION: 409,
    ErrorCode.LAST_ADMIN: 409,
    ErrorCode.DEPARTMENT_NOT_EMPTY: 409,
    ErrorCode.TEMPLATE_STATUS_CONFLICT: 409,
    ErrorCode.TASK_ACCEPTED: 409,
    ErrorCode.TASK_SUBMITTED: 409,
    ErrorCode.TASK_CANCELLED: 409,
    ErrorCode.TASK_NOT_SUBMITTED: 409,
    ErrorCode.NOT_RETURNABLE: 409,
    ErrorCode.SHIFT_CLOSED: 409,
    ErrorCode.SHIFT_CORRECTED: 409,
    ErrorCode.PAYLOAD_TOO_LARGE: 413,
    ErrorCode.VALIDATION_FAILED: 422,
    ErrorCode.UPDATE_REQUIRED: 426,
    ErrorCode.TOO_MANY_ATTEMPTS: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
}


class FieldError(Schema):
    path: str
    code: str
    message: str


class ErrorBody(Schema):
    code: ErrorCode
    message: str
    fields: list[FieldError]


class ApiError(Exception):
    def __init__(self, code: ErrorCode, message: str, fields: Sequence[FieldError] = ()) -> None:
        super().__init__(message)
        self.status = HTTP_STATUS_BY_CODE[code]
        self.body = ErrorBody(
            code=code, message=message, fields=list(fields[: limits.MAX_FIELD_ERROR_COUNT])
        )


class NotFoundError(ApiError):
    """The record does not exist, or it is outside the caller's organisation or scope."""

    def __init__(self, record_type: str, record_id: object) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"{record_type} {record_id} was not found")


class IdConflictError(ApiError):
    """A create request names an id that belongs to a record that the caller did not create."""

    def __init__(self, record_id: object) -> None:
        super().__init__(ErrorCode.ID_CONFLICT, f"id {record_id} is already in use")


class StaleRevisionError(ApiError):
    def __init__(self, path: str, revision: int, current_revision: int) -> None:
        super().__init__(
            ErrorCode.STALE_REVISION, f"{path} is {revision}; the current one is {current_revision}"
        )


class InvalidFieldError(ApiError):
    def __init__(self, path: str, code: str, message: str) -> None:
        field = FieldError(path=path, code=code, message=message)
        super().__init__(ErrorCode.VALIDATION_FAILED, message, [field])
