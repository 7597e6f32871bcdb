"""Converts every exception into the API's one error format."""

import logging
from collections.abc import Sequence

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic_core import ErrorDetails
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from tickwell.core.errors import ApiError, ErrorCode, FieldError

logger = logging.getLogger(__name__)

CODE_BY_HTTP_STATUS = {
    401: ErrorCode.UNAUTHENTICATED,
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
}


def convert_validation_errors(details: Sequence[ErrorDetails]) -> ApiError:
    """Build a 422 error. It omits the rejected input, which can be a password."""
    # The first element of `loc` is not a field: it is "body", "query", "path" or a write's type.
    fields = [
        FieldError(
            path=".".join(map(str, detail["loc"][1:])), code=detail["type"], message=detail["msg"]
        )
        for detail in details
    ]
    message = f"{fields[0].path or 'body'}: {fields[0].message}"
    return ApiError(ErrorCode.VALIDATION_FAILED, message, fields)


def build_response(error: ApiError) -> JSONResponse:
    return JSONResponse(error.body.model_dump(mode="json"), status_code=error.status)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        return build_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        return build_response(convert_validation_errors(error.errors()))

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        code = CODE_BY_HTTP_STATUS.get(error.status_code, ErrorCode.BAD_REQUEST)
        response = build_response(ApiError(code, error.detail))
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(OperationalError)
    async def handle_database_error(request: Request, error: OperationalError) -> JSONResponse:
        logger.warning("Database operation failed on %s: %s", request.url.path, error.orig)
        message = "The database is unavailable or busy; retry the request"
        return build_response(ApiError(ErrorCode.SERVICE_UNAVAILABLE, message))


async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
    return build_response(ApiError(ErrorCode.INTERNAL_ERROR, "Internal server error"))
