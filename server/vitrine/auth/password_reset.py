"""Password reset with a code that is sent by mail."""

import hmac
import logging
import secrets
from datetime import timedelta
from email.message import EmailMessage
from email.utils import make_msgid

from sqlalchemy import delete, select
from sqlalchemy.orm import Session, sessionmaker

from vitrine.auth.models import ResetCodeRow, UserRow
from vitrine.auth.schemas import RESET_CODE_LENGTH, Authentication, PasswordResetConfirmation
from vitrine.auth.service import create_authentication, replace_password
from vitrine.config import Settings
from vitrine.database import get_current_time
from vitrine.errors import InvalidFieldError
from vitrine.mail import Mailer

CODE_LIFETIME_MINUTES = 15
MAX_FAILED_ATTEMPT_COUNT = 5

logger = logging.getLogger(__name__)


def _hash_code(settings: Settings, user: UserRow, code: str) -> bytes:
    # The hash is keyed, because an unkeyed hash of 6 digits is reversed by enumeration.
    key = settings.jwt_secret.get_secret_value().encode()
    return hmac.digest(key, f"reset-code {user.id} {code}".encode(), "sha256")


def _lock_user_by_email(session: Session, email: str) -> UserRow | None:
    return session.scalar(select(UserRow).filter_by(email=email).with_for_update(key_share=True))


def _create_message(settings: Settings, email: str, code: str) -> EmailMessage:
    message = EmailMessage()
    message["From"] = settings.mail_from
    message["To"] = email
    message["Subject"] = "Reset your Vitrine password"
    message["Date"] = get_current_time()
    message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
    message.set_content(
        f"Enter this code in Vitrine to choose a new password:\n\n{code}\n\n"
        f"The code works once, within {CODE_LIFETIME_MINUTES} minutes.\n"
        "If you did not ask for it, ignore this e-mail. Your password is unchanged.\n"
    )
    return message


def send_reset_code(
    session_factory: sessionmaker[Session], settings: Settings, mailer: Mailer, email: str
) -> None:
    """Mail a new code, which replaces any earlier one, if `email` has an account."""
    code = f"{secrets.randbelow(10**RESET_CODE_LENGTH):0{RESET_CODE_LENGTH}}"
    with session_factory.begin() as session:
        user = _lock_user_by_email(session, email)
        if user is None:
            return
        session.merge(
            ResetCodeRow(
                user_id=user.id,
                code_hash=_hash_code(settings, user, code),
                failed_attempt_count=0,
                expires_at=get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
            )
        )
    try:
        mailer.send_message(_create_message(settings, email, code))
    except OSError as error:
        logger.error("Reset mail for user %s was not sent: %r", user.id, error)


def _verify_code(session: Session, settings: Settings, user: UserRow, code: str) -> bool:
    """Return whether `code` is the user's usable code. A mismatch counts as a failed attempt."""
    reset_code = session.get(ResetCodeRow, user.id)
    if (
        reset_code is None
        or reset_code.expires_at <= get_current_time()
        or reset_code.failed_attempt_count >= MAX_FAILED_ATTEMPT_COUNT
    ):
        return False
    if hmac.compare_digest(reset_code.code_hash, _hash_code(settings, user, code)):
        return True
    reset_code.failed_attempt_count += 1
    return False


def confirm_reset(
    session_factory: sessionmaker[Session], settings: Settings, request: PasswordResetConfirmation
) -> Authentication:
    with session_factory.begin() as session:
        user = _lock_user_by_email(session, request.email)
        if user and _verify_code(session, settings, user, request.code):
            replace_password(session, user, request.password)
            return create_authentication(session, settings, user)
    # Raised after the commit, so that the failed attempt stays counted.
    raise InvalidFieldError("code", "This code is not right, or has expired")


def delete_expired_reset_codes(session: Session) -> None:
    session.execute(delete(ResetCodeRow).where(ResetCodeRow.expires_at <= get_current_time()))
