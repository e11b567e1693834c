import { closeAudit } from '@app/api/generated';
import { failWithStatus, startPhone } from '@dev/testing/TestPhone';
import { createTestStore } from '@dev/testing/TestStore';

async function queueScan() {
  const store = await createTestStore();
  const lineId = store.createItem({ barcodeId: 'B100' }).id;
  const auditId = store.owner.audits.startAudit().id;
  const phone = await startPhone(store);
  const entry = { kind: 'scan', tag: 'B100', locationId: null };
  await phone.queueOffline({ type: 'recordAuditEntry', auditId, lineId, entry });
  return { phone, auditId };
}

function reconnectAndClose(phone, auditId) {
  phone.device.setConnected(true);
  return phone.workspace.runOnline(client => closeAudit({ client, path: { audit_id: auditId } }));
}

it('sends a queued scan before it closes the audit', async () => {
  const { phone, auditId } = await queueScan();

  const audit = await reconnectAndClose(phone, auditId);

  expect(audit).toMatchObject({ status: 'closed', foundCount: 1 });
});

it('does not close the audit while a queued scan cannot be sent', async () => {
  const { phone, auditId } = await queueScan();
  phone.injectFaults(/\/scan$/, ...Array(10).fill(failWithStatus(503)));

  const closing = reconnectAndClose(phone, auditId);

  await expect(closing).rejects.toMatchObject({ status: 503 });
});
