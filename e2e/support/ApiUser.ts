import { randomUUID } from 'node:crypto';

import logins from '../../dev/logins.json';

let itemNumber = 0;

/** A signed-in user's API client, for arranging what a test does not show on screen. */
export class ApiUser {
  password = logins.password;
  token = '';
  userId = '';
  storeId = '';
  /** "Showcase A", which new items default to. */
  locationId = '';

  constructor(
    readonly apiUrl: string,
    readonly email = `user-${randomUUID().slice(0, 8)}@example.com`,
  ) {}

  get storePath() {
    return `/stores/${this.storeId}`;
  }

  async sendRequest(method: string, path: string, body?: object) {
    const response = await fetch(`${this.apiUrl}${path}`, {
      method,
      headers: { Authorization: `Bearer ${this.token}`, 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
    }
    return response.status === 204 ? null : response.json();
  }

  async authenticate(route: 'signup' | 'login') {
    const { email, password } = this;
    const { token, user } = await this.sendRequest('POST', `/auth/${route}`, { email, password });
    return Object.assign(this, { token, userId: user.id, storeId: user.storeId });
  }

  async createStore() {
    const store = await this.sendRequest('POST', '/stores', {
      name: 'Test Jewellers',
      currencyNote: 'EUR',
    });
    this.storeId = store.id;
    this.locationId = (await this.createLocation('Showcase A')).id;
  }

  async fetchInviteCode(): Promise<string> {
    return (await this.sendRequest('GET', this.storePath)).inviteCode;
  }

  async joinStore(owner: ApiUser) {
    const inviteCode = await owner.fetchInviteCode();
    this.storeId = (await this.sendRequest('POST', '/stores/join', { inviteCode })).id;
    this.locationId = owner.locationId;
  }

  createLocation(name: string) {
    return this.sendRequest('POST', `${this.storePath}/locations`, { name });
  }

  createItem(fields: object = {}) {
    itemNumber += 1;
    return this.sendRequest('POST', `${this.storePath}/items`, {
      productCode: `CODE-${itemNumber}`,
      productNo: `NO-${itemNumber}`,
      name: 'Signet ring',
      metalType: 'Gold',
      karat: 18,
      barcodeId: `BARCODE-${itemNumber}`,
      locationId: this.locationId,
      ...fields,
    });
  }

  getItemPath(itemId: string) {
    return `${this.storePath}/items/${itemId}`;
  }

  sellPieces(itemId: string, pieceCount: number) {
    const adjustment = { delta: -pieceCount, reason: 'Sold' };
    return this.sendRequest('POST', `${this.getItemPath(itemId)}/adjustments`, adjustment);
  }

  /** Returns the first 5,000 of the store's `items`, `locations`, `audits` or `members`. */
  async listRecords(listName: string) {
    return (await this.sendRequest('GET', `${this.storePath}/${listName}?limit=5000`)).results;
  }

  startAudit(fields: object = {}) {
    return this.sendRequest('POST', '/audits', { storeId: this.storeId, name: 'Audit', ...fields });
  }

  recordEntries(auditId: string, entries: object[]) {
    return this.sendRequest('POST', `/audits/${auditId}/scan`, { scans: entries });
  }

  scanTags(auditId: string, tags: string[]) {
    const entries = tags.map(tag => ({ tag }));
    return this.recordEntries(auditId, entries);
  }

  closeAudit(auditId: string) {
    return this.sendRequest('POST', `/audits/${auditId}/close`);
  }
}
