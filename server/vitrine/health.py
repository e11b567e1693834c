"""The health check, used by load balancers and by the app's connection check."""

from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from vitrine.database import SessionFactory
from vitrine.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    service: Literal["vitrine"]
    status: Literal["ok"]


@router.get("/health")
def get_health(session_factory: SessionFactory) -> Health:
    with session_factory() as session:
        session.execute(select(1))
    return Health(service="vitrine", status="ok")
