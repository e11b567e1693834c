import secrets

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from vitrine.stores.models import StoreRow
from vitrine.stores.schemas import INVITE_CODE_LENGTH

# Omits 0, O, 1 and I, which are easily misread.
INVITE_CODE_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"


def generate_invite_code(session: Session) -> str:
    """Return a random code that no store has."""
    while True:
        code = "".join(secrets.choice(INVITE_CODE_ALPHABET) for _ in range(INVITE_CODE_LENGTH))
        if not session.scalar(select(exists().where(StoreRow.invite_code == code))):
            return code
