from typing import Annotated
from uuid import UUID

from fastapi_users.schemas import BaseUserCreate
from pydantic import EmailStr, Field

from fanari.admin.models import StaffLanguage, StaffRole, StaffStatus
from fanari.core.schemas import ApiModel, UtcDateTime

MIN_PASSWORD_LENGTH = 12
MAX_PASSWORD_LENGTH = 256

NewPassword = Annotated[str, Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)]


class NewAccount(BaseUserCreate):
    password: NewPassword
    language: StaffLanguage


class StaffMember(ApiModel):
    id: UUID
    email: str
    role: StaffRole
    status: StaffStatus
    language: StaffLanguage = Field(description="The language of the mail sent to this member.")
    last_sign_in_at: UtcDateTime | None


class Credentials(ApiModel):
    email: EmailStr
    password: str = Field(min_length=1, max_length=MAX_PASSWORD_LENGTH)


class PasswordResetRequest(ApiModel):
    email: EmailStr


class PasswordReset(ApiModel):
    token: str = Field(max_length=2000, description="From an invitation or a reset link.")
    password: NewPassword


class StaffPreferences(ApiModel):
    language: StaffLanguage


class Invitation(ApiModel):
    email: EmailStr
    role: StaffRole
    language: StaffLanguage


class StaffAccessChange(ApiModel):
    """A field that is left out keeps its value."""

    role: StaffRole | None = None
    is_active: bool | None = None
