from uuid import UUID

from fastapi import APIRouter

from vitrine.audits.schemas import Audit
from vitrine.corrections import service
from vitrine.corrections.schemas import Correction, CorrectionsRequest
from vitrine.pagination import Page, PageQuery
from vitrine.stores.access import OwnStoreOwnerAccess

router = APIRouter(prefix="/audits/{audit_id}", tags=["corrections"])


@router.get("/corrections")
def list_corrections(
    access: OwnStoreOwnerAccess, audit_id: UUID, page: PageQuery
) -> Page[Correction]:
    """The preview of apply, which is empty once the audit is applied. `limit` counts lines."""
    return access.read(service.list_corrections, audit_id, page)


@router.post("/apply")
def apply_corrections(
    access: OwnStoreOwnerAccess, audit_id: UUID, body: CorrectionsRequest
) -> Audit:
    """Applies the automatic corrections and the selected ones, once.

    A selection that the preview no longer offers gets 409 `stale_preview`, and nothing changes.
    """
    return access.write(service.apply_corrections, audit_id, body)
