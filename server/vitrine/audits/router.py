from uuid import UUID

from fastapi import APIRouter

from vitrine.audits import entries, service
from vitrine.audits.schemas import (
    Audit,
    AuditCreate,
    AuditLineWithResult,
    EntryBatch,
    EntryBatchResult,
)
from vitrine.pagination import Page, PageQuery
from vitrine.stores.access import MemberAccess, OwnStoreMemberAccess, OwnStoreOwnerAccess

router = APIRouter(tags=["audits"])


@router.get("/stores/{store_id}/audits")
def list_audits(access: MemberAccess, page: PageQuery) -> Page[Audit]:
    return access.read(service.list_audits, page)


@router.post("/audits", status_code=201)
def start_audit(access: OwnStoreOwnerAccess, body: AuditCreate) -> Audit:
    return access.write(service.start_audit, body)


@router.get("/audits/{audit_id}")
def get_audit(access: OwnStoreMemberAccess, audit_id: UUID) -> Audit:
    return access.read(service.get_audit, audit_id)


@router.delete("/audits/{audit_id}", status_code=204)
def discard_audit(access: OwnStoreOwnerAccess, audit_id: UUID) -> None:
    access.write(service.discard_audit, audit_id)


@router.get("/audits/{audit_id}/lines")
def list_audit_lines(
    access: OwnStoreMemberAccess, audit_id: UUID, page: PageQuery
) -> Page[AuditLineWithResult]:
    return access.read(service.list_lines, audit_id, page)


@router.post("/audits/{audit_id}/scan")
def record_audit_entries(
    access: OwnStoreMemberAccess, audit_id: UUID, body: EntryBatch
) -> EntryBatchResult:
    return access.write(entries.record_entries, audit_id, body)


@router.post("/audits/{audit_id}/close")
def close_audit(access: OwnStoreOwnerAccess, audit_id: UUID) -> Audit:
    return access.write(service.close_audit, audit_id)
