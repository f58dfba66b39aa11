"""Requests and responses of sign-in, the current user and new organisations."""

from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from shiftproof.domain.enums import Role
from shiftproof.schemas.attendance import TimeEntryDocument
from shiftproof.schemas.base import ApiModel, Instant, Name

MIN_PASSWORD_LENGTH = 8
# bcrypt's input limit.
MAX_PASSWORD_BYTES = 72


def validate_password_size(password: str) -> str:
    if len(password.encode()) > MAX_PASSWORD_BYTES:
        raise ValueError(f"password must be at most {MAX_PASSWORD_BYTES} bytes in UTF-8")
    return password


EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]
OneTimeCode = Annotated[str, Field(min_length=1, max_length=100)]
NewPassword = Annotated[
    str, Field(min_length=MIN_PASSWORD_LENGTH), AfterValidator(validate_password_size)
]


class AuthOptions(ApiModel):
    """The sign-in methods that this server offers."""

    registration_open: bool
    sso_provider_name: str | None = Field(description="Null when there is no provider.")


class RegistrationRequest(ApiModel):
    display_name: Name
    email: EmailAddress
    password: NewPassword
    invite_code: OneTimeCode | None = None


class LoginRequest(ApiModel):
    email: EmailAddress
    password: str = Field(max_length=1000)
    invite_code: OneTimeCode | None = None


class ResetCodeRequest(ApiModel):
    email: EmailAddress


class PasswordResetRequest(ApiModel):
    email: EmailAddress
    code: OneTimeCode
    password: NewPassword
    invite_code: OneTimeCode | None = None


class PasswordChangeRequest(ApiModel):
    current_password: str = Field(max_length=1000, description="Ignored if the user has none.")
    new_password: NewPassword


class OidcStartRequest(ApiModel):
    code_challenge: str = Field(
        pattern=r"^[A-Za-z0-9_-]{43}$", description="The S256 challenge of the app's verifier."
    )
    return_url: str = Field(max_length=2000)


class OidcStartResponse(ApiModel):
    authorization_url: str


class OidcCallback(ApiModel):
    state: str = ""
    code: str | None = None
    error: str | None = None


class OidcTokenRequest(ApiModel):
    code: OneTimeCode
    code_verifier: str = Field(pattern=r"^[A-Za-z0-9._~-]{43,128}$")
    invite_code: OneTimeCode | None = None


class RefreshRequest(ApiModel):
    refresh_token: str = Field(max_length=2000, pattern=r"^[\w.-]+$")


class TokenPair(ApiModel):
    access_token: str
    refresh_token: str


class OwnMembership(ApiModel):
    org_id: UUID
    org_name: str
    role: Role
    site_ids: list[UUID]
    team_ids: list[UUID]
    open_clock_in: TimeEntryDocument | None


class Me(ApiModel):
    id: UUID
    display_name: str
    email: str | None
    has_password: bool
    deletion_requested_at: Instant | None
    memberships: list[OwnMembership]


class SignInResponse(TokenPair):
    me: Me


class OrgCreationRequest(ApiModel):
    id: UUID = Field(description="Chosen by the device, so that a retry creates no duplicate.")
    name: Name
