import { useEffect } from 'react';
import { PDFDocument } from 'pdf-lib';

import type * as types from '@app/device/types';

import { MemoryFiles } from './MemoryFiles';
import { MemoryStorage } from './MemoryStorage';

type OpenSocket = types.Network['openSocket'];

/** A phone for tests. Its public fields set what the hardware does and record what the app did. */
export class FakeDevice implements types.Device {
  cameraPermission: types.CameraPermission = 'granted';
  /** The props of each camera that is running. */
  readonly activeCameras = new Set<types.BarcodeCameraProps>();
  pickedPhoto: types.PhotoPickerResult = { status: 'picked', uri: 'file:///picked.jpg' };
  pickedSpreadsheet: Awaited<ReturnType<types.Pickers['pickSpreadsheet']>> = null;
  token: string | null = null;
  readonly hapticEvents: types.HapticKind[] = [];
  readonly pdfRequests: types.PdfRequest[] = [];
  readonly sharedFiles: types.LocalFile[] = [];
  readonly sharedTexts: string[] = [];

  private isConnected = true;
  private readonly connectivityListeners = new Set<(isConnected: boolean) => void>();

  constructor(
    private readonly openSocket: OpenSocket = () => ({
      send: () => undefined,
      close: () => undefined,
    }),
  ) {}

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.connectivityListeners.forEach(listener => listener(isConnected));
  }

  readonly files = new MemoryFiles();

  readonly storage = new MemoryStorage();

  readonly camera: types.Camera = {
    getPermission: () => this.cameraPermission,
    requestPermission: async () => this.cameraPermission,
    BarcodeCamera: createBarcodeCamera(this.activeCameras),
  };

  readonly haptics: types.Haptics = { triggerFeedback: kind => this.hapticEvents.push(kind) };

  readonly network: types.Network = {
    subscribeToConnectivity: listener => {
      this.connectivityListeners.add(listener);
      listener(this.isConnected);
      return () => this.connectivityListeners.delete(listener);
    },
    openSocket: (url, handlers) => this.openSocket(url, handlers),
  };

  readonly pdf: types.PdfRenderer = {
    renderPdf: async (request, path) => {
      this.pdfRequests.push(request);
      return this.files.writeBase64(await createBlankPdf(), path);
    },
  };

  readonly pickers: types.Pickers = {
    pickPhoto: async () => this.pickedPhoto,
    pickSpreadsheet: async () => this.pickedSpreadsheet,
  };

  readonly sharing: types.Sharing = {
    shareFile: async file => void this.sharedFiles.push(file),
    shareText: async text => void this.sharedTexts.push(text),
  };

  readonly system: types.System = { openSettings: async () => undefined };

  readonly tokenStorage: types.TokenStorage = {
    readToken: async () => this.token,
    writeToken: async token => void (this.token = token),
    deleteToken: async () => void (this.token = null),
  };
}

function createBarcodeCamera(activeCameras: Set<types.BarcodeCameraProps>) {
  return function BarcodeCamera(props: types.BarcodeCameraProps): null {
    useEffect(() => {
      if (props.isActive) {
        activeCameras.add(props);
        return () => void activeCameras.delete(props);
      }
    }, [props]);
    return null;
  };
}

async function createBlankPdf(): Promise<string> {
  const pdf = await PDFDocument.create();
  pdf.addPage();
  return pdf.saveAsBase64();
}
