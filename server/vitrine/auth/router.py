from fastapi import APIRouter, BackgroundTasks

from vitrine.auth import password_reset, service
from vitrine.auth.schemas import (
    AccountDeletion,
    Authentication,
    LogInRequest,
    PasswordChange,
    PasswordResetConfirmation,
    PasswordResetRequest,
    SignUpRequest,
    User,
)
from vitrine.auth.tokens import CurrentCaller
from vitrine.config import AppSettings
from vitrine.database import SessionFactory
from vitrine.mail import AppMailer
from vitrine.rate_limits import ClientRateLimiter

router = APIRouter(tags=["auth"])


@router.post("/auth/signup", status_code=201)
def sign_up(
    body: SignUpRequest,
    session_factory: SessionFactory,
    settings: AppSettings,
    rate_limiter: ClientRateLimiter,
) -> Authentication:
    rate_limiter.record_attempt("sign_up", body.email)
    with session_factory.begin() as session:
        return service.sign_up(session, settings, body)


@router.post("/auth/login")
def log_in(
    body: LogInRequest,
    session_factory: SessionFactory,
    settings: AppSettings,
    rate_limiter: ClientRateLimiter,
) -> Authentication:
    rate_limiter.record_attempt("check_password", body.email)
    with session_factory.begin() as session:
        return service.log_in(session, settings, body)


@router.post("/auth/refresh")
def refresh_token(
    caller: CurrentCaller, session_factory: SessionFactory, settings: AppSettings
) -> Authentication:
    with session_factory.begin() as session:
        return service.refresh_token(session, settings, caller)


@router.post("/auth/reset-request", status_code=204)
def request_password_reset(
    body: PasswordResetRequest,
    session_factory: SessionFactory,
    settings: AppSettings,
    rate_limiter: ClientRateLimiter,
    mailer: AppMailer,
    background_tasks: BackgroundTasks,
) -> None:
    rate_limiter.record_attempt("request_reset", body.email)
    # The lookup also follows the response, whose timing must not reveal whether an account exists.
    background_tasks.add_task(
        password_reset.send_reset_code, session_factory, settings, mailer, body.email
    )


@router.post("/auth/reset-confirm")
def confirm_password_reset(
    body: PasswordResetConfirmation,
    session_factory: SessionFactory,
    settings: AppSettings,
    rate_limiter: ClientRateLimiter,
) -> Authentication:
    rate_limiter.record_attempt("confirm_reset", body.email)
    return password_reset.confirm_reset(session_factory, settings, body)


@router.get("/me")
def get_current_user(caller: CurrentCaller) -> User:
    return User(id=caller.user_id, email=caller.email, store_id=caller.store_id)


@router.post("/me/password")
def change_password(
    caller: CurrentCaller,
    body: PasswordChange,
    session_factory: SessionFactory,
    settings: AppSettings,
    rate_limiter: ClientRateLimiter,
) -> Authentication:
    rate_limiter.record_attempt("check_password", caller.email)
    with session_factory.begin() as session:
        return service.change_password(session, settings, caller, body)


@router.delete("/me", status_code=204)
def delete_account(
    caller: CurrentCaller,
    body: AccountDeletion,
    session_factory: SessionFactory,
    rate_limiter: ClientRateLimiter,
) -> None:
    rate_limiter.record_attempt("check_password", caller.email)
    with session_factory.begin() as session:
        service.delete_account(session, caller, body)
