import { setImmediate as flushPromises } from 'node:timers/promises';

import * as api from '@app/api/generated';
import { selectAudits } from '@app/redux/selectors';

import type { NetworkFault, StepEvent, UserAction } from './scenario';
import type { SimulatedNetwork } from './SimulatedNetwork';
import type { SimulatedPhone } from './SimulatedPhone';
import { createDraft } from './userActions';

const MAX_RETRY_DELAY_MS = 3000;
const MAX_DRAIN_REQUEST_COUNT = 1000;

/** Runs steps on one phone at a time. It needs Jest's fake timers, and never waits in real time. */
export class Simulation {
  private changeCount = 0;

  constructor(
    private readonly network: SimulatedNetwork,
    private readonly phones: SimulatedPhone[],
  ) {}

  async runStep(phoneIndex: number, event: StepEvent): Promise<void> {
    // Only the owner closes, applies and starts audits.
    const phone = this.phones[event.type === 'advanceAudit' ? 0 : phoneIndex]!;
    // A slow write lasts until the end of the phone's next step.
    const resumeWrite = phone.process?.storage.resumeWrite;
    await this.activatePhone(phone);
    await this.runEvent(phone, event);
    await flushPromises();
    resumeWrite?.();
    await flushPromises();
  }

  /** Ends all faults, and runs the phones until none has a request to send. */
  async drainRequests(): Promise<void> {
    for (const phone of this.phones) {
      phone.writeOutcomes.length = 0;
      phone.process?.storage.resumeWrite();
      await flushPromises();
      await this.activatePhone(phone);
      phone.setConnected(true);
    }
    await this.advanceTimers();

    for (let requestCount = 0; requestCount < MAX_DRAIN_REQUEST_COUNT; requestCount += 1) {
      const phone = this.phones.find(({ origin }) => origin === this.network.findBusyOrigin());
      if (!phone) {
        return this.advanceTimers();
      }
      await this.transmitRequest(phone, 'none');
    }
    throw new Error(`The phones are still busy after ${MAX_DRAIN_REQUEST_COUNT} requests`);
  }

  private async runEvent(phone: SimulatedPhone, event: StepEvent): Promise<void> {
    switch (event.type) {
      case 'act':
        return this.queueChange(phone, event);
      case 'fixRefusal':
        return phone.fixRefusal();
      case 'advanceAudit':
        return this.advanceAudit(phone, event.shouldApply);
      case 'transmit':
        phone.setConnected(true);
        for (const fault of event.faults) {
          await this.transmitRequest(phone, fault);
        }
        return;
      case 'deliverDelayedRequest':
        return this.network.deliverDelayedRequest();
      case 'disconnect':
        return phone.setConnected(false);
      case 'restart':
        phone.killProcess();
        return this.activatePhone(phone);
      case 'signOut':
        phone.process?.session.signOut();
        return;
      case 'setClock':
        phone.clockErrorMs = event.clockErrorMs;
        return;
      case 'scheduleWriteOutcomes':
        phone.writeOutcomes.push(...event.outcomes);
    }
  }

  private setClock(phone: SimulatedPhone): void {
    jest.setSystemTime(jest.getRealSystemTime() + phone.clockErrorMs);
  }

  private async activatePhone(phone: SimulatedPhone): Promise<void> {
    this.setClock(phone);
    // A launch may lead to the sign-in screen, which takes a second attempt.
    for (let attemptCount = 0; attemptCount < 2 && !phone.getWorkspace(); attemptCount += 1) {
      phone.continueOpening();
      await flushPromises();
    }
  }

  private async advanceTimers(): Promise<void> {
    jest.advanceTimersByTime(MAX_RETRY_DELAY_MS);
    await flushPromises();
  }

  private async transmitRequest(phone: SimulatedPhone, fault: NetworkFault): Promise<void> {
    if (!this.network.findExchange(phone.origin)) {
      await this.advanceTimers();
    }
    this.setClock(phone);
    await this.network.transmitRequest(phone.origin, fault);
    await flushPromises();
  }

  private queueChange(phone: SimulatedPhone, action: UserAction): void {
    this.changeCount += 1;
    const label = `Change ${this.changeCount}`;
    const ownMutationIds = phone.listMutations().map(({ id }) => id);
    const data = phone.getReplica()?.optimisticState;
    const draft = data && createDraft(action, data, { label, ownMutationIds });
    if (draft) {
      phone.queueChange(draft);
    }
  }

  /** Closes the open audit, applies the closed one or starts another. */
  private async advanceAudit(phone: SimulatedPhone, shouldApply: boolean): Promise<void> {
    const workspace = phone.getWorkspace();
    if (!workspace || !phone.getReplica()?.optimisticState) {
      return;
    }
    const audit = selectAudits(workspace.store.getState())[0]!;
    let isRequested = false;
    const outcome = workspace.runOnline(client => {
      isRequested = true;
      const path = { audit_id: audit.id };
      if (audit.status === 'open') {
        return api.closeAudit({ client, path });
      }
      return audit.status === 'closed' && shouldApply
        ? api.applyCorrections({ client, path, body: {} })
        : api.startAudit({ client, body: { storeId: workspace.storeId, name: 'Audit' } });
    });
    // The screen shows a failure, and no invariant depends on the outcome.
    outcome.catch(() => undefined);
    await flushPromises();

    // The sync that precedes the request has no faults, or few scenarios would close an audit.
    while (!isRequested && this.network.findExchange(phone.origin)) {
      await this.transmitRequest(phone, 'none');
    }
  }
}
