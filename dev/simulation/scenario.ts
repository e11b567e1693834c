/** The random scenarios: what three users do, and what goes wrong meanwhile. */
import fc from 'fast-check';

export const PHONE_COUNT = 3;
const DAY_MS = 24 * 60 * 60 * 1000;

const ACTION_WEIGHTS = {
  scan: 8,
  count: 2,
  undo: 3,
  sell: 5,
  receive: 1,
  edit: 3,
  move: 2,
  createItem: 2,
  createLocation: 1,
  deleteItem: 1,
};

const NETWORK_FAULT_WEIGHTS = {
  none: 8,
  slowResponse: 2,
  lostRequest: 1,
  delayedRequest: 2,
  lostResponse: 4,
  duplicate: 1,
  delayedDuplicate: 2,
  unavailable: 1,
  internalError: 3,
  internalErrorAfterCommit: 1,
  invalidToken: 1,
  staleCursor: 1,
  proxyErrorPage: 1,
  captivePortal: 1,
};

const WRITE_RESULT_WEIGHTS = { success: 3, failure: 3, crashBefore: 1, crashAfter: 1 };

function chooseByWeight<Name extends string>(weights: Record<Name, number>): fc.Arbitrary<Name> {
  const names = Object.keys(weights) as Name[];
  return fc.constantFrom(...names.flatMap(name => Array<Name>(weights[name]).fill(name)));
}

const userAction = fc.record({
  type: fc.constant('act'),
  action: chooseByWeight(ACTION_WEIGHTS),
  // Each selects one of whatever the phone shows at that step, modulo their number.
  targetIndex: fc.nat(59),
  valueIndex: fc.nat(59),
});

const networkFault = chooseByWeight(NETWORK_FAULT_WEIGHTS);
const writeOutcome = fc.record({
  result: chooseByWeight(WRITE_RESULT_WEIGHTS),
  isSlow: fc.boolean(),
});

// Each fault applies to one request. The second form makes the phone give up on a mutation.
const networkFaults = fc.oneof(
  { weight: 5, arbitrary: fc.array(networkFault, { minLength: 1, maxLength: 4 }) },
  {
    weight: 1,
    arbitrary: networkFault.map(fault => [fault, ...Array<NetworkFault>(3).fill('internalError')]),
  },
);

const event = fc.oneof(
  { weight: 18, arbitrary: userAction },
  { weight: 14, arbitrary: fc.record({ type: fc.constant('transmit'), faults: networkFaults }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('deliverDelayedRequest') }) },
  { weight: 3, arbitrary: fc.record({ type: fc.constant('fixRefusal') }) },
  {
    weight: 2,
    arbitrary: fc.record({ type: fc.constant('advanceAudit'), shouldApply: fc.boolean() }),
  },
  { weight: 1, arbitrary: fc.record({ type: fc.constantFrom('restart', 'restart', 'signOut') }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('disconnect') }) },
  {
    weight: 1,
    arbitrary: fc.record({
      type: fc.constant('setClock'),
      clockErrorMs: fc.integer({ min: -400 * DAY_MS, max: 400 * DAY_MS }),
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant('scheduleWriteOutcomes'),
      outcomes: fc.array(writeOutcome, { minLength: 1, maxLength: 5 }),
    }),
  },
);

const step = fc.record({ phoneIndex: fc.nat(PHONE_COUNT - 1), event });

export const scenarioArbitrary = fc.record({
  pageSize: fc.constantFrom(5000, 5000, 5000, 6),
  steps: fc.array(step, { maxLength: 90, size: 'max' }),
});

type ValueOf<T> = T extends fc.Arbitrary<infer Value> ? Value : never;
export type NetworkFault = keyof typeof NETWORK_FAULT_WEIGHTS;
export type UserAction = ValueOf<typeof userAction>;
export type WriteOutcome = ValueOf<typeof writeOutcome>;
export type StepEvent = ValueOf<typeof event>;
export type Scenario = ValueOf<typeof scenarioArbitrary>;
