import type { Device } from '@app/device/types';
import { createSerialQueue } from '@app/domain/serialTask';

import type { WriteOutcome } from './scenario';

const suspendForever = () => new Promise<never>(() => undefined);

/** One app process's access to the phone's storage. Its writes can stall, fail or kill it. */
export class ProcessStorage {
  isKilled = false;
  /** Lets the slow write that is running, if any, continue. */
  resumeWrite: () => void = () => undefined;
  private readonly enqueueCall = createSerialQueue();

  constructor(
    /** Each write takes the first outcome. Writes succeed once none is left. */
    private readonly outcomes: WriteOutcome[],
    private readonly killProcess: () => void,
  ) {}

  wrapDevice(device: Device): Device {
    const { storage, tokenStorage } = device;
    return {
      ...device,
      storage: {
        getMany: keys => this.runCall(() => storage.getMany(keys)),
        getAllKeys: () => this.runCall(() => storage.getAllKeys()),
        setMany: entries => this.runWrite(() => storage.setMany(entries)),
        removeMany: keys => this.runWrite(() => storage.removeMany(keys)),
      },
      tokenStorage: {
        readToken: () => this.runCall(() => tokenStorage.readToken()),
        writeToken: token => this.runWrite(() => tokenStorage.writeToken(token)),
        deleteToken: () => this.runWrite(() => tokenStorage.deleteToken()),
      },
    };
  }

  private runCall<T>(call: () => Promise<T>): Promise<T> {
    return this.enqueueCall(() => (this.isKilled ? suspendForever() : call()));
  }

  private runWrite(write: () => Promise<void>): Promise<void> {
    return this.runCall(async () => {
      const { result, isSlow } = this.outcomes.shift() ?? { result: 'success' };
      if (isSlow) {
        await new Promise<void>(resolve => (this.resumeWrite = resolve));
      }
      if (this.isKilled) {
        return suspendForever();
      }
      if (result === 'failure') {
        throw new Error('Simulated write failure');
      }
      if (result !== 'crashBefore') {
        await write();
      }
      if (result !== 'success') {
        this.killProcess();
        return suspendForever();
      }
    });
  }
}
