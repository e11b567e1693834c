import type { Authentication } from '@app/api/generated';
import type { Mutation, MutationDraft } from '@app/domain/replica/mutations';
import { listRelatedRejections } from '@app/domain/replica/rejections';
import type { ReplicaState } from '@app/redux/replicaSlice';
import { Session } from '@app/sync/Session';
import type { Workspace } from '@app/sync/Workspace';

import { FakeDevice } from '../testing/FakeDevice';
import { ProcessStorage } from './ProcessStorage';
import type { WriteOutcome } from './scenario';
import type { SimulatedNetwork } from './SimulatedNetwork';

/** One thing that the user did. */
export interface UserChange {
  /** The first mutation, and one more for each Fix. */
  mutations: Mutation[];
  /** What the app told the user. It stays `unconfirmed` if the process is killed first. */
  status: 'unconfirmed' | 'confirmed' | 'failed';
}

/** Receives every state that a screen could render. */
export type StateListener = (phone: SimulatedPhone, replica: ReplicaState) => void;

/** A phone that runs the app's real `Session`, and the record of what its user did. */
export class SimulatedPhone {
  /** Tells this phone's requests from the others'. Nothing connects to it. */
  readonly origin: string;
  readonly changes: UserChange[] = [];
  readonly writeOutcomes: WriteOutcome[] = [];
  clockErrorMs = 0;
  process: { session: Session; storage: ProcessStorage } | null = null;
  private readonly device: FakeDevice;
  private isConnected = true;
  private isQueueingFix = false;
  private reportedReplica: ReplicaState | undefined;

  constructor(
    readonly index: number,
    readonly authentication: Authentication,
    private readonly network: SimulatedNetwork,
    private readonly onState: StateListener,
  ) {
    this.device = new FakeDevice(network.openSocket);
    this.origin = `http://phone-${index}.invalid`;
  }

  getWorkspace(): Workspace | undefined {
    const state = this.process?.session.getState();
    return state?.phase === 'inStore' ? state.workspace : undefined;
  }

  getReplica(): ReplicaState | undefined {
    return this.getWorkspace()?.store.getState().replica;
  }

  listMutations(): Mutation[] {
    return this.changes.flatMap(change => change.mutations);
  }

  setConnected(isConnected: boolean): void {
    // Only a change is announced, because each announcement wakes the sync loop.
    if (isConnected !== this.isConnected) {
      this.isConnected = isConnected;
      this.device.setConnected(isConnected);
    }
  }

  /** Takes the user's next step towards the store: launch, Try again or Sign in. */
  continueOpening(): void {
    const session = this.process?.session;
    if (!session) {
      this.launchProcess();
    } else if (session.getState().phase === 'storageFailed') {
      session.restoreSession();
    } else if (session.getState().phase === 'signedOut') {
      // After a failed write the user is still signed out, and the next call tries again.
      session.signIn(this.authentication).catch(() => undefined);
    }
  }

  killProcess(): void {
    if (this.process) {
      this.process.storage.isKilled = true;
      this.process.session.stopSession();
      this.process = null;
      this.network.orphanRequests(this.origin);
    }
  }

  queueChange(draft: MutationDraft): void {
    const confirmation = this.getWorkspace()!.queueMutations([draft]);
    const mutations = this.getReplica()!.mutationQueue.slice(-1);
    const change: UserChange = { mutations, status: 'unconfirmed' };
    this.changes.push(change);
    confirmation.then(
      () => (change.status = 'confirmed'),
      () => (change.status = 'failed'),
    );
  }

  /** Sends the oldest refused change again with its record's other ones, as Fix does. */
  fixRefusal(): void {
    const rejections = this.getReplica()?.rejectedMutations;
    if (!rejections?.[0]) {
      return;
    }
    const related = listRelatedRejections(rejections, rejections[0]);
    const refusedMutations = related.map(({ mutation }) => mutation);
    // `onState` must not see the new mutations before `changes` has them.
    this.isQueueingFix = true;
    // After a failed write the changes are still refused.
    this.getWorkspace()!
      .queueMutations(refusedMutations, related)
      .catch(() => undefined);
    this.isQueueingFix = false;

    const newMutations = this.getReplica()!.mutationQueue.slice(-related.length);
    refusedMutations.forEach((refused, index) => {
      const change = this.changes.find(({ mutations }) =>
        mutations.some(({ id }) => id === refused.id),
      );
      change!.mutations.push(newMutations[index]!);
    });
    this.reportState();
  }

  private launchProcess(): void {
    const storage = new ProcessStorage(this.writeOutcomes, () => this.killProcess());
    const session = new Session(storage.wrapDevice(this.device), this.origin);
    this.process = { session, storage };
    session.subscribe(() => {
      this.reportState();
      this.getWorkspace()?.store.subscribe(() => this.reportState());
    });
    session.restoreSession();
  }

  private reportState(): void {
    const replica = this.getReplica();
    if (replica?.optimisticState && replica !== this.reportedReplica && !this.isQueueingFix) {
      this.reportedReplica = replica;
      this.onState(this, replica);
    }
  }
}
