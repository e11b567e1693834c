import axios from 'axios';

import type { Backend } from './Backend';
import { checkConvergence, checkEffects, checkQuantities, checkShownState } from './invariants';
import type { Scenario } from './scenario';
import { SimulatedNetwork } from './SimulatedNetwork';
import { SimulatedPhone, type StateListener } from './SimulatedPhone';
import { Simulation } from './Simulation';

/** Runs `scenario` in a new store, and rejects if an invariant does not hold. */
export async function runScenario(
  backend: Backend,
  { pageSize, steps }: Scenario,
  { stripsIdempotencyKey = false } = {},
): Promise<void> {
  const { members, items } = await backend.resetStore();
  const network = new SimulatedNetwork({ serverUrl: backend.url, pageSize, stripsIdempotencyKey });
  // Clients copy the defaults when they are created, so `backend`'s keep the real adapter.
  axios.defaults.adapter = network.adapter;

  // An error thrown in a Redux listener would be caught by the sync loop.
  const violations: unknown[] = [];
  const checkState: StateListener = (phone, replica) => {
    try {
      checkShownState(phone, replica, network.serverLog);
    } catch (error) {
      violations.push(error);
    }
  };
  const phones = members.map(
    (member, index) => new SimulatedPhone(index, member, network, checkState),
  );
  const simulation = new Simulation(network, phones);

  try {
    await simulation.drainRequests();
    for (const { phoneIndex, event } of steps) {
      await simulation.runStep(phoneIndex, event);
    }
    await simulation.drainRequests();
    while (network.delayedRequests.length > 0) {
      await network.deliverDelayedRequest();
    }
    await simulation.drainRequests();

    const records = await backend.fetchRecords();
    const mutations = phones.flatMap(phone => phone.listMutations());
    checkEffects(records, network.serverLog, mutations, items);
    checkQuantities(records);
    for (const phone of phones) {
      checkConvergence(phone, records);
      // No request is transmitted after this restart, so the state comes from storage alone.
      await simulation.runStep(phone.index, { type: 'restart' });
      checkConvergence(phone, records);
    }
    if (violations.length > 0) {
      throw violations[0];
    }
  } finally {
    phones.forEach(phone => phone.killProcess());
  }
}
