"""Gives every refusal the `ErrorResponse` body."""

import logging

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from shiftproof.database import OPERATIONAL_ERRORS, is_outage
from shiftproof.errors import ApiError, ErrorCode, RateLimitError
from shiftproof.validation import describe_validation_errors

HTTP_ERROR_CODES = {404: ErrorCode.NOT_FOUND, 413: ErrorCode.PAYLOAD_TOO_LARGE}
OUTAGE_RETRY_AFTER_SECONDS = 5

logger = logging.getLogger(__name__)


def create_error_response(status: int, code: ErrorCode, message: str) -> JSONResponse:
    return JSONResponse({"code": code, "message": message}, status)


def create_unavailable_response() -> JSONResponse:
    response = create_error_response(503, ErrorCode.SERVICE_UNAVAILABLE, "service unavailable")
    response.headers["Retry-After"] = str(OUTAGE_RETRY_AFTER_SECONDS)
    return response


async def handle_operational_error(_: Request, error: Exception) -> JSONResponse:
    if not is_outage(error):
        raise error
    logger.warning("database unavailable: %s", type(error).__name__)
    return create_unavailable_response()


def register_error_handlers(app: FastAPI) -> None:
    for error_class in OPERATIONAL_ERRORS:
        app.add_exception_handler(error_class, handle_operational_error)

    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error.status, error.code, error.message)

    @app.exception_handler(RateLimitError)
    async def handle_rate_limit_error(_: Request, error: RateLimitError) -> JSONResponse:
        response = create_error_response(error.status, error.code, error.message)
        response.headers["Retry-After"] = str(error.retry_after_seconds)
        return response

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        message = describe_validation_errors(error.errors())
        return create_error_response(422, ErrorCode.INVALID_REQUEST, message)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        code = HTTP_ERROR_CODES.get(error.status_code, ErrorCode.INVALID_REQUEST)
        response = create_error_response(error.status_code, code, error.detail)
        response.headers.update(error.headers or {})
        return response
