"""Errors that the API reports as `{error: {code, message, details}}`."""

from typing import Any, ClassVar


class ApiError(Exception):
    """`code` and `details` are for the app to map to its own words; `message` is technical.

    The keys of `details` are camelCase. `details["field"]` names the request field concerned.
    With `should_commit`, the request's transaction is committed although the reply is an error.
    """

    status_code: ClassVar[int]

    def __init__(
        self,
        code: str,
        message: str,
        details: dict[str, Any] | None = None,
        *,
        should_commit: bool = False,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.details = details or {}
        self.should_commit = should_commit


class UnauthorizedError(ApiError):
    status_code = 401


class PaymentRequiredError(ApiError):
    status_code = 402


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404


class ConflictError(ApiError):
    status_code = 409


class PayloadTooLargeError(ApiError):
    status_code = 413


class UnsupportedMediaTypeError(ApiError):
    status_code = 415


class InvalidInputError(ApiError):
    status_code = 422


class RateLimitError(ApiError):
    status_code = 429


class UnavailableError(ApiError):
    status_code = 503
