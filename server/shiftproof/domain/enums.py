"""Enumerations shared by models, schemas and rules."""

from enum import StrEnum, auto


class Collection(StrEnum):
    ORGS = "orgs"
    REGIONS = "regions"
    SITES = "sites"
    MEMBERS = "members"
    TEAMS = "teams"
    TEMPLATES = "templates"
    TEMPLATE_VERSIONS = "templateVersions"
    SHIFTS = "shifts"
    TIME_ENTRIES = "timeEntries"
    TIME_REVIEWS = "timeReviews"
    RUNS = "runs"
    RESPONSES = "responses"
    TASKS = "tasks"
    COMMENTS = "comments"
    INCIDENTS = "incidents"
    HANDOVERS = "handovers"
    ACKNOWLEDGEMENTS = "acknowledgements"
    MEDIA = "media"
    AUDIT_EVENTS = "auditEvents"


class Role(StrEnum):
    WORKER = auto()
    SUPERVISOR = auto()
    ADMIN = auto()


class TimeEntryType(StrEnum):
    IN = auto()
    OUT = auto()


class TimeEntryFlag(StrEnum):
    OUTSIDE_ZONE = auto()
    NO_FIX = auto()
    MOCK_LOCATION = auto()
    CLOCK_SKEW = auto()
    MISSED_CLOCK_OUT = auto()
    OVERLAP = auto()


class Schedule(StrEnum):
    DAILY = auto()
    ADHOC = auto()


class ItemKind(StrEnum):
    PASSFAIL = auto()
    NUMBER = auto()
    TEXT = auto()
    PHOTO = auto()
    SIGNATURE = auto()
    SCAN = auto()


class RunStatus(StrEnum):
    IN_PROGRESS = auto()
    COMPLETED = auto()
    ABANDONED = auto()


class ResponseResult(StrEnum):
    PASS = auto()
    FAIL = auto()
    NA = auto()


class TaskSource(StrEnum):
    MANUAL = auto()
    CORRECTIVE = auto()
    HANDOVER = auto()


class TaskStatus(StrEnum):
    OPEN = auto()
    IN_PROGRESS = auto()
    BLOCKED = auto()
    DONE = auto()
    CANCELLED = auto()


class TaskPriority(StrEnum):
    LOW = auto()
    MEDIUM = auto()
    HIGH = auto()
    CRITICAL = auto()


class IncidentSeverity(StrEnum):
    LOW = auto()
    MEDIUM = auto()
    HIGH = auto()


class MediaKind(StrEnum):
    PHOTO = auto()
    SIGNATURE = auto()


class MediaParent(StrEnum):
    RESPONSES = auto()
    TASKS = auto()
    INCIDENTS = auto()


class UploadState(StrEnum):
    PENDING = auto()
    UPLOADED = auto()
    FAILED = auto()


class PackStatus(StrEnum):
    QUEUED = auto()
    RUNNING = auto()
    READY = auto()
    FAILED = auto()


class AuditAction(StrEnum):
    CREATED = auto()
    EDITED = auto()
    DELETED = auto()
    STATUS_CHANGED = auto()
    REASSIGNED = auto()
    ANSWER_CHANGED = auto()
    APPROVED = auto()
    CORRECTED = auto()


class EntryOutcome(StrEnum):
    APPLIED = auto()
    SUPERSEDED = auto()
    REJECTED = auto()


class NotificationKind(StrEnum):
    TASK_ASSIGNED = auto()
    TASK_COMMENTED = auto()
    CORRECTIVE_TASK_CREATED = auto()
    COMPLETION_LOST = auto()
    LATE_FAILURE = auto()
    SHIFT_ADDED = auto()
    SHIFT_CHANGED = auto()
    SHIFT_CANCELLED = auto()
    CHECKLIST_OVERDUE = auto()
    HANDOVER_WAITING = auto()
    SERIOUS_INCIDENT = auto()
    ENTRY_TO_REVIEW = auto()
    # Devices schedule these reminders. The server stores only whether they are muted.
    SHIFT_STARTING = auto()
    CHECKLIST_DUE = auto()
    TASK_DUE = auto()
