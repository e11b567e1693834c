/** The simulated surroundings of the phone, which the panel and the tests change. */

const CHANGE_EVENT = 'change';

export interface PreviewSettings {
  isOffline: boolean;
  isCameraDenied: boolean;
  isPhotoLibraryDenied: boolean;
  isStorageFull: boolean;
}

class PreviewControls {
  private barcodeFrames: string[][] = [];
  private readonly events = new EventTarget();

  /** Settings survive a reload, which stands for a restart of the app. */
  isEnabled(name: keyof PreviewSettings): boolean {
    return sessionStorage.getItem(name) === 'true';
  }

  changeSettings(changes: Partial<PreviewSettings>): void {
    Object.entries(changes).forEach(([name, value]) => sessionStorage.setItem(name, String(value)));
    this.events.dispatchEvent(new Event(CHANGE_EVENT));
  }

  /** Holds a barcode in front of the camera for `frameCount` frames. */
  showBarcode(value: string, frameCount = 15): void {
    this.barcodeFrames = new Array(frameCount).fill([value]);
  }

  /** Returns the barcodes in the camera's next frame. */
  takeFrame(): string[] {
    return this.barcodeFrames.shift() ?? [];
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.events.addEventListener(CHANGE_EVENT, listener);
    return () => this.events.removeEventListener(CHANGE_EVENT, listener);
  };
}

export const previewControls = new PreviewControls();

declare global {
  interface Window {
    previewControls: PreviewControls;
  }
}
