from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field, StringConstraints

from vitrine.schemas import RequestSchema, Schema

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 200
RESET_CODE_LENGTH = 6

Email = Annotated[EmailStr, AfterValidator(str.lower)]
Password = Annotated[str, StringConstraints(strip_whitespace=False, max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[Password, StringConstraints(min_length=MIN_PASSWORD_LENGTH)]


class SignUpRequest(RequestSchema):
    email: Email
    password: NewPassword


class LogInRequest(RequestSchema):
    email: Email
    password: Password


class PasswordResetRequest(RequestSchema):
    email: Email


class PasswordResetConfirmation(RequestSchema):
    email: Email
    code: str = Field(max_length=40, description=f"The {RESET_CODE_LENGTH} digits from the mail.")
    password: NewPassword


class PasswordChange(RequestSchema):
    current_password: Password
    new_password: NewPassword


class AccountDeletion(RequestSchema):
    password: Password


class User(Schema):
    id: UUID
    email: str
    store_id: UUID | None


class Authentication(Schema):
    token: str
    user: User
