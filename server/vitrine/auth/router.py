from fastapi import APIRouter

from vitrine.auth import service
from vitrine.auth.schemas import Authentication, LogInRequest, SignUpRequest, User
from vitrine.auth.tokens import CurrentCaller
from vitrine.config import AppSettings
from vitrine.database import SessionFactory

router = APIRouter(tags=["auth"])


@router.post("/auth/signup", status_code=201)
def sign_up(
    body: SignUpRequest, session_factory: SessionFactory, settings: AppSettings
) -> Authentication:
    with session_factory.begin() as session:
        return service.sign_up(session, settings, body)


@router.post("/auth/login")
def log_in(
    body: LogInRequest, session_factory: SessionFactory, settings: AppSettings
) -> Authentication:
    with session_factory.begin() as session:
        return service.log_in(session, settings, body)


@router.get("/me")
def get_current_user(caller: CurrentCaller) -> User:
    return User(id=caller.user_id, email=caller.email, store_id=caller.store_id)
