"""The API's stable error codes and the exception that carries one."""

from enum import StrEnum, auto


class ErrorCode(StrEnum):
    # Any request
    INVALID_REQUEST = auto()
    PAYLOAD_TOO_LARGE = auto()
    FORBIDDEN = auto()
    NOT_FOUND = auto()
    SERVICE_UNAVAILABLE = auto()

    # Accounts
    INVALID_CREDENTIALS = auto()
    INVALID_TOKEN = auto()
    EMAIL_TAKEN = auto()
    REGISTRATION_CLOSED = auto()
    ALREADY_MEMBER = auto()
    INVITE_INVALID = auto()
    INVITE_EXPIRED = auto()
    INVITE_USED = auto()
    INVITE_REVOKED = auto()
    RESET_CODE_INVALID = auto()
    RESET_CODE_EXPIRED = auto()
    RESET_CODE_USED = auto()
    WRONG_PASSWORD = auto()
    SSO_CANCELLED = auto()
    SSO_FAILED = auto()
    SSO_EMAIL_UNVERIFIED = auto()
    RATE_LIMITED = auto()

    # Members
    LAST_ADMIN = auto()
    ACCOUNT_DELETED = auto()

    # Sync
    USER_MISMATCH = auto()
    INVALID_ENTRY = auto()
    INVALID_CURSOR = auto()
    MISSING_REFERENCE = auto()

    # Media
    INVALID_MEDIA_FILE = auto()
    MEDIA_ALREADY_UPLOADED = auto()
    MEDIA_LIMIT_REACHED = auto()
    EVIDENCE_LOCKED = auto()

    # Exports
    INVALID_PACK_PERIOD = auto()
    EXPORT_TOO_LARGE = auto()
    PACK_QUEUE_FULL = auto()
    PACK_EXPIRED = auto()

    # Sites and templates
    REGION_IN_USE = auto()
    IMPORT_TOO_LARGE = auto()
    IMPORT_NOT_UTF8 = auto()
    IMPORT_UNREADABLE = auto()
    IMPORT_EMPTY = auto()

    # Clock
    ALREADY_CLOCKED_IN = auto()
    ALREADY_CLOCKED_OUT = auto()
    CLOCK_OUT_BEFORE_CLOCK_IN = auto()
    CLOCK_REASON_REQUIRED = auto()

    # Time reviews
    OWN_TIME_REVIEW = auto()
    CORRECTION_REQUIRED = auto()
    INVALID_CORRECTION = auto()

    # Checklists
    REQUIRED_ITEM_UNANSWERED = auto()

    # Tasks and handover
    INVALID_STATUS_TRANSITION = auto()
    TASK_PHOTO_REQUIRED = auto()
    ASSIGNEE_UNAVAILABLE = auto()


class ApiError(Exception):
    """A refusal with a 4xx status: an HTTP response, or one rejected entry of a push."""

    def __init__(self, status: int, code: ErrorCode, message: str) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.message = message


class ForbiddenError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(403, ErrorCode.FORBIDDEN, message)


class RateLimitError(ApiError):
    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(
            429, ErrorCode.RATE_LIMITED, f"rate limit exceeded, retry in {retry_after_seconds} s"
        )
        self.retry_after_seconds = retry_after_seconds
