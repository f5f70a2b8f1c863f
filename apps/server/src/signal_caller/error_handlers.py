"""Gives every failure the same JSON body: `{"code": ..., "message": ...}`."""

from collections.abc import Mapping

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import SQLAlchemyError
from starlette.exceptions import HTTPException

from signal_caller.database_errors import convert_database_error
from signal_caller.errors import ApiError, ErrorCode, ErrorResponse

CODES_BY_STATUS = {404: ErrorCode.NOT_FOUND, 413: ErrorCode.PAYLOAD_TOO_LARGE}


def _build_error_response(
    status_code: int, code: ErrorCode, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    body = ErrorResponse(code=code, message=message)
    return JSONResponse(body.model_dump(), status_code, headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return _build_error_response(error.status_code, error.code, error.message, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        first_error = error.errors()[0]
        source, *path = first_error["loc"]
        is_whole_source = not path or first_error["type"] == "json_invalid"
        parameter = source if is_whole_source else ".".join(map(str, path))
        reason = first_error["msg"].removeprefix("Value error, ")
        return _build_error_response(422, ErrorCode.INVALID_REQUEST, f"{parameter}: {reason}")

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        code = CODES_BY_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
        return _build_error_response(error.status_code, code, error.detail, error.headers)

    @app.exception_handler(SQLAlchemyError)
    async def handle_database_error(request: Request, error: SQLAlchemyError) -> JSONResponse:
        api_error = convert_database_error(error)
        if api_error is None:
            raise error
        return await handle_api_error(request, api_error)

    # Starlette re-raises the exception after this handler, so the server logs its traceback.
    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, __: Exception) -> JSONResponse:
        return _build_error_response(500, ErrorCode.INTERNAL_ERROR, "Internal server error.")
