"""Every failed request is answered with `{code, detail}`."""

import logging
from collections.abc import Mapping, Sequence
from enum import StrEnum, auto
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic_core import ErrorDetails
from starlette.exceptions import HTTPException

from towline_server.database import DATABASE_UNAVAILABLE_ERRORS
from towline_server.schemas import ApiModel

logger = logging.getLogger(__name__)

MAX_REPORTED_ERRORS = 5


class ErrorCode(StrEnum):
    INVALID_RESET_CODE = auto()
    INVALID_CREDENTIALS = auto()
    INVALID_TOKEN = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    STALE_DATA_EPOCH = auto()
    REQUEST_TOO_LARGE = auto()
    INVALID_REQUEST = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    DATABASE_UNAVAILABLE = auto()
    PURGE_PENDING = auto()


HTTP_STATUSES = {
    ErrorCode.INVALID_RESET_CODE: 400,
    ErrorCode.INVALID_CREDENTIALS: 401,
    ErrorCode.INVALID_TOKEN: 401,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.STALE_DATA_EPOCH: 409,
    ErrorCode.REQUEST_TOO_LARGE: 413,
    ErrorCode.INVALID_REQUEST: 422,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.DATABASE_UNAVAILABLE: 503,
    ErrorCode.PURGE_PENDING: 503,
}

ROUTING_ERROR_CODES = {404: ErrorCode.NOT_FOUND, 405: ErrorCode.METHOD_NOT_ALLOWED}


class ErrorResponse(ApiModel):
    code: ErrorCode
    detail: str


class ApiError(HTTPException):
    def __init__(self, code: ErrorCode, detail: str, headers: Mapping[str, str] | None = None):
        super().__init__(HTTP_STATUSES[code], detail, headers)
        self.code = code


def document_errors(*codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Return the OpenAPI `responses` of a route that can fail with `codes`."""
    all_codes = (*codes, ErrorCode.DATABASE_UNAVAILABLE)
    return {
        status: {
            "model": ErrorResponse,
            "description": ", ".join(code for code in all_codes if HTTP_STATUSES[code] == status),
        }
        for status in sorted(HTTP_STATUSES[code] for code in all_codes)
    }


def format_validation_errors(errors: Sequence[ErrorDetails]) -> str:
    """Name each invalid field, without its value, which may be a password."""
    return "; ".join(
        f"{'.'.join(map(str, error['loc']))}: {error['msg'].removeprefix('Value error, ')}"
        for error in errors[:MAX_REPORTED_ERRORS]
    )


def convert_to_api_error(error: Exception) -> ApiError:
    if isinstance(error, ApiError):
        return error
    if isinstance(error, HTTPException):
        code = ROUTING_ERROR_CODES.get(error.status_code, ErrorCode.INVALID_REQUEST)
        return ApiError(code, error.detail, error.headers)
    if isinstance(error, RequestValidationError):
        return ApiError(ErrorCode.INVALID_REQUEST, format_validation_errors(error.errors()))
    if isinstance(error, DATABASE_UNAVAILABLE_ERRORS):
        logger.warning("PostgreSQL is unavailable: %s", error)
        return ApiError(ErrorCode.DATABASE_UNAVAILABLE, "The database is unavailable.")
    return ApiError(ErrorCode.INTERNAL_ERROR, "The server failed to process the request.")


async def handle_error(_request: Request, error: Exception) -> JSONResponse:
    api_error = convert_to_api_error(error)
    body = ErrorResponse(code=api_error.code, detail=api_error.detail)
    return JSONResponse(body.model_dump(), api_error.status_code, api_error.headers)


def add_error_handlers(app: FastAPI) -> None:
    # Starlette logs and re-raises whatever reaches the handler of `Exception`,
    # so each expected error type needs its own registration.
    expected_errors = (HTTPException, RequestValidationError, *DATABASE_UNAVAILABLE_ERRORS)
    for error_type in (*expected_errors, Exception):
        app.add_exception_handler(error_type, handle_error)
