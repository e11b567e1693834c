import { useState } from 'react';
import { StackActions, useNavigation } from '@react-navigation/native';

import type { ApiClient } from '@app/api/client';
import { closeAudit, discardAudit } from '@app/api/generated';
import { useConfirmation } from '@app/components/overlays/OverlayHost';
import { useToast } from '@app/components/overlays/ToastProvider';
import { countLines } from '@app/domain/audits/counting';
import { EMPTY_BUCKETS } from '@app/domain/replica/buckets';
import { selectAudit, selectAuditLines } from '@app/redux/selectors';
import { useWorkspace } from '@app/sync/hooks';

import { getCloseWarning } from '../auditText';

export interface AuditEnding {
  /** Set while this phone closes or discards the audit. */
  progressMessage: string | null;
  confirmAndClose: () => Promise<void>;
  confirmAndDiscard: () => Promise<void>;
}

export function useAuditEnding(auditId: string): AuditEnding {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const [progressMessage, setProgressMessage] = useState<string | null>(null);
  const path = { audit_id: auditId };

  async function endAudit(
    message: string,
    sendRequest: (client: ApiClient) => Promise<{ data: unknown }>,
    navigationAction: Parameters<typeof navigation.dispatch>[0],
  ): Promise<void> {
    setProgressMessage(message);
    try {
      await workspace.runOnline(sendRequest);
      if (navigation.isFocused()) {
        navigation.dispatch(navigationAction);
      }
    } finally {
      setProgressMessage(null);
    }
  }

  async function confirmAndClose(): Promise<void> {
    // The dialog's counts must include what the other phones have sent.
    await workspace.syncNow();
    const state = workspace.store.getState();
    const isConfirmed =
      selectAudit(state, auditId)?.status === 'open' &&
      (await requestConfirmation({
        title: 'Close this audit?',
        message: getCloseWarning(countLines(selectAuditLines(state, auditId) ?? EMPTY_BUCKETS)),
        confirmLabel: 'Close audit',
        cancelLabel: 'Keep counting',
      }));
    if (isConfirmed) {
      const openReport = StackActions.replace('AuditReport', { auditId });
      await endAudit('Closing the audit…', client => closeAudit({ client, path }), openReport);
    }
  }

  async function confirmAndDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this audit?',
      message: 'Everything counted so far is deleted, on every phone. Your stock does not change.',
      confirmLabel: 'Discard audit',
      cancelLabel: 'Keep counting',
      isDestructive: true,
    });
    if (isConfirmed) {
      await endAudit(
        'Discarding the audit…',
        client => discardAudit({ client, path }),
        StackActions.pop(),
      );
      showToast('Audit discarded');
    }
  }

  return { progressMessage, confirmAndClose, confirmAndDiscard };
}
