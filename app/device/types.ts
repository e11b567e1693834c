/**
 * What the app needs from the phone. `index.js` passes in the adapters in `native/`; tests pass in
 * fakes.
 */
import type { ComponentType } from 'react';

export type CameraPermission = 'undetermined' | 'granted' | 'denied';

export interface BarcodeCameraProps {
  isActive: boolean;
  isTorchOn: boolean;
  /** Receives the barcode values of each analysed frame. Empty frames may be skipped. */
  onFrame: (values: string[]) => void;
}

export interface Camera {
  getPermission(): CameraPermission;
  requestPermission(): Promise<CameraPermission>;
  /** Fills its parent. Renders nothing unless `isActive`, or on a phone without a back camera. */
  BarcodeCamera: ComponentType<BarcodeCameraProps>;
}

export interface LocalFile {
  uri: string;
  name: string;
  /** The MIME type. */
  type: string;
}

export type PhotoPickerResult =
  { status: 'picked'; uri: string } | { status: 'cancelled' } | { status: 'denied' };

/** A picked file is in `cache/`. */
export interface Pickers {
  /** Returns a temporary JPEG. A PNG from the gallery, and on iOS a GIF, keeps its format. */
  pickPhoto(source: 'camera' | 'gallery'): Promise<PhotoPickerResult>;
  /** Returns a local copy of a CSV or XLSX file, or null if the user cancels. */
  pickSpreadsheet(): Promise<(LocalFile & { byteCount: number }) | null>;
}

/**
 * A path in the app's own storage. Persist this and not a URI, which changes when iOS updates the
 * app. The system may empty `cache/`, and only files in `cache/` can be shared.
 */
export type FilePath = `${'documents' | 'cache'}/${string}`;

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  timeoutMs: number;
}

/** Each function that writes creates missing directories, replaces a file and returns its URI. */
export interface Files {
  /** Returns the file's URI, or null if it does not exist. */
  findFile(path: FilePath): Promise<string | null>;
  copyFile(sourceUri: string, path: FilePath): Promise<string>;
  /** Rejects, and leaves no file, unless the whole response arrives with status 200. */
  downloadFile(request: DownloadRequest, path: FilePath): Promise<string>;
  readBase64(path: FilePath): Promise<string>;
  writeBase64(content: string, path: FilePath): Promise<string>;
  /** Deletes a file or a directory with its contents. A missing one is no error. */
  deletePath(path: FilePath): Promise<void>;
  /** Returns a multipart body whose `file` part is `file`. Rejects if it does not exist. */
  createUploadBody(file: LocalFile): Promise<FormData>;
}

export interface PdfRequest {
  /**
   * Pages have no margin: the document lays out its own. Keep each page's content 1 pt shorter
   * than the page, or iOS adds a blank one. Android enlarges text below 6 pt, except inside SVG.
   */
  html: string;
  /** Both dimensions are rounded up to whole points. */
  pageWidthPt: number;
  pageHeightPt: number;
}

export interface PdfRenderer {
  /** Writes the PDF to `path` and returns its URI. Concurrent calls run one after another. */
  renderPdf(request: PdfRequest, path: FilePath): Promise<string>;
}

/** Dismissing the share sheet is no error. */
export interface Sharing {
  shareFile(file: LocalFile): Promise<void>;
  shareText(text: string): Promise<void>;
}

export type HapticKind = 'success' | 'warning' | 'error' | 'selection';

export interface Haptics {
  triggerFeedback(kind: HapticKind): void;
}

/** On Android a value must stay under 2 MB, and one call under 999 keys. */
export interface KeyValueStorage {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all entries or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

/** The Keychain or the Keystore. */
export interface TokenStorage {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface SocketHandlers {
  onOpen(): void;
  onMessage(data: string): void;
  /** Also called when the connection could not be opened. */
  onClose(): void;
}

export interface Socket {
  send(data: string): void;
  close(): void;
}

export interface Network {
  /** Calls `listener` with the current state and on each change. Returns the unsubscriber. */
  subscribeToConnectivity(listener: (isConnected: boolean) => void): () => void;
  openSocket(url: string, handlers: SocketHandlers): Socket;
}

export interface System {
  /** Opens this app's page in the phone's settings. */
  openSettings(): Promise<void>;
}

export interface Device {
  camera: Camera;
  files: Files;
  haptics: Haptics;
  network: Network;
  pdf: PdfRenderer;
  pickers: Pickers;
  sharing: Sharing;
  storage: KeyValueStorage;
  system: System;
  tokenStorage: TokenStorage;
}
