import { useState, useSyncExternalStore } from 'react';

import { createApiClient } from '@app/api/client';
import { getCurrentUser, type Item, listItems, listLocations } from '@app/api/generated';
import { fetchAllPages } from '@app/api/pagination';

import logins from '../logins.json';
import { previewControls, type PreviewSettings } from './controls';
import { tokenStorage } from './fakes/storage';
import { typeTags } from './keyboardReader';

const SETTING_LABELS: Record<keyof PreviewSettings, string> = {
  isOffline: 'No network',
  isCameraDenied: 'Camera permission denied',
  isPhotoLibraryDenied: 'Photo permission denied',
  isStorageFull: 'Storage full',
};

interface LocationStock {
  locationName: string;
  items: Item[];
}

/** Asks the server what lies in each location of the signed-in user's store. */
async function fetchLocationStocks(serverUrl: string): Promise<LocationStock[]> {
  const token = await tokenStorage.readToken();
  const client = createApiClient({ serverUrl, getToken: () => token ?? '' });
  const storeId = token && (await getCurrentUser({ client })).data.storeId;
  if (!storeId) {
    return [];
  }
  const path = { store_id: storeId };
  const items = await fetchAllPages(query => listItems({ client, path, query }));
  const locations = await fetchAllPages(query => listLocations({ client, path, query }));
  return locations.map(({ id, name }) => ({
    locationName: name,
    items: items.filter(item => item.locationId === id && item.status === 'in_stock'),
  }));
}

function SettingCheckbox({ name }: { name: keyof PreviewSettings }) {
  const isChecked = useSyncExternalStore(previewControls.subscribe, () =>
    previewControls.isEnabled(name),
  );
  function toggleSetting(): void {
    previewControls.changeSettings({ [name]: !isChecked });
    // The app reads permissions again when it returns to the foreground.
    document.dispatchEvent(new Event('visibilitychange'));
  }
  return (
    <label>
      <input type="checkbox" checked={isChecked} onChange={toggleSetting} /> {SETTING_LABELS[name]}
    </label>
  );
}

export function ControlPanel({ serverUrl }: { serverUrl: string }) {
  const [locationStocks, setLocationStocks] = useState<LocationStock[]>([]);

  async function showRandomBarcode(): Promise<void> {
    const items = (await fetchLocationStocks(serverUrl)).flatMap(stock => stock.items);
    const barcodes = items.flatMap(item => item.barcodeId ?? []);
    previewControls.showBarcode(barcodes[Math.floor(Math.random() * barcodes.length)] ?? 'B100');
  }

  function showTypedBarcode(): void {
    const barcode = prompt('Barcode');
    if (barcode) {
      previewControls.showBarcode(barcode);
    }
  }

  return (
    <>
      <h1>Vitrine preview</h1>
      <p>
        Sign in as {logins.ownerEmail} or {logins.staffEmail}, with the password {logins.password}.
      </p>
      <fieldset>
        <legend>Camera</legend>
        <button onClick={showRandomBarcode}>Show a barcode from the stock</button>
        <button onClick={showTypedBarcode}>Show another barcode…</button>
      </fieldset>
      {/* Preventing the default keeps the focus in the app's field, where a reader types. */}
      <fieldset onMouseDown={event => event.preventDefault()}>
        <legend>RFID reader</legend>
        <p>Your keyboard is a reader too: type a tag, then Enter.</p>
        <button onClick={async () => setLocationStocks(await fetchLocationStocks(serverUrl))}>
          Sweep a location…
        </button>
        {locationStocks.map(({ locationName, items }) => (
          <button
            key={locationName}
            onClick={() => typeTags(items.flatMap(item => item.rfidTagId ?? []))}
          >
            {locationName}
          </button>
        ))}
      </fieldset>
      <fieldset>
        <legend>Phone</legend>
        {(Object.keys(SETTING_LABELS) as (keyof PreviewSettings)[]).map(name => (
          <SettingCheckbox key={name} name={name} />
        ))}
      </fieldset>
    </>
  );
}
