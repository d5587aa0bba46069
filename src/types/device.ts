import type { ComponentType } from 'react';

export type SqlValue = string | number | null;

export type SqlConnection = {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
};

export type TokenStorage = {
  readSession(): Promise<string | null>;
  writeSession(serializedSession: string): Promise<void>;
  deleteSession(): Promise<void>;
};

export type UploadPart = Blob | { uri: string; name: string; type: string };

export type RemoteSource = { uri: string; headers: Record<string, string> };

/** Paths are relative, because iOS moves the document directory when the app is updated. */
export type FileStore = {
  /** Copies a `file:` or base64 `data:` URI to durable storage. */
  saveFile(sourceUri: string, path: string): Promise<void>;
  /** Resolves to null if the file is missing. */
  getFileUri(path: string): Promise<string | null>;
  /** Resolves to null if the file is missing. */
  getUploadPart(path: string, mime: string): Promise<UploadPart | null>;
  deleteDirectory(path: string): Promise<void>;
  /** Downloads to a temporary file and resolves to its URI. A failed request is an ApiError. */
  downloadFile(source: RemoteSource, fileName: string): Promise<string>;
  /** Deletes downloaded documents and cached images. */
  clearDownloads(): Promise<void>;
};

export type PickedFile = { uri: string; mime: string; name?: string; sizeBytes?: number };

/** An empty array means that the user cancelled. */
export type CaptureResult = PickedFile[] | 'denied';

export type Camera = {
  takePhoto(): Promise<CaptureResult>;
  /** Resolves to the photo that was taken while Android had stopped the app. */
  getPendingPhotos(): Promise<PickedFile[]>;
  pickPhotos(maxCount: number): Promise<PickedFile[]>;
  pickFiles(): Promise<PickedFile[]>;
  /** Resolves to a JPEG of quality 0.7 with a long edge of at most 1,600 px. */
  compressImage(uri: string): Promise<PickedFile>;
};

export type CameraPermission = {
  /** Shows the system prompt unless the permission is already granted or blocked. */
  requestAccess(): Promise<boolean>;
  hasAccess(): Promise<boolean>;
};

/** Only Android enforces `maxPageCount`; iOS returns every page that was scanned. */
export type Scanner = { scanDocument(maxPageCount: number): Promise<CaptureResult> };

export type Coordinates = { lat: number; lng: number };

export type LocationProvider = {
  /** Resolves to null if permission is denied or no fix arrives within the timeout. */
  getCoordinates(): Promise<Coordinates | null>;
};

export type NetworkMonitor = {
  /** Returns a function that removes the listener. */
  addListener(listener: (isConnected: boolean) => void): () => void;
};

/** The links with which other apps open this one. */
export type IncomingLinks = {
  getLaunchUrl(): Promise<string | null>;
  /** Reports links that arrive while the app runs. Returns a function that removes the listener. */
  addListener(listener: (url: string) => void): () => void;
};

export type ExternalApps = {
  openUrl(url: string): Promise<unknown>;
  openSettings(): Promise<void>;
  openDocument(fileUri: string, mime: string): Promise<void>;
  shareFile(fileUri: string, mime: string): Promise<void>;
};

export type CrashReporter = {
  setUserId(userId: string | null): void;
  captureException(error: unknown): void;
};

export type SignaturePadProps = {
  /** Called after every stroke with the whole drawing as a PNG data URI. */
  onChange(dataUri: string): void;
};

export type QrCameraProps = {
  isTorchOn: boolean;
  /** Called repeatedly while a QR code is in view. */
  onScan(text: string): void;
  /** Called if the camera cannot start. */
  onError(): void;
};

export type DatePickerProps = {
  mode: 'date' | 'time';
  value: Date;
  /** IANA name of the zone in which `value` is shown and edited. */
  timeZone: string;
  onConfirm(value: Date): void;
  onCancel(): void;
};

export type DeviceAdapters = {
  tokenStorage: TokenStorage;
  openDatabase(fileName: string): Promise<SqlConnection>;
  files: FileStore;
  camera: Camera;
  cameraPermission: CameraPermission;
  scanner: Scanner;
  location: LocationProvider;
  network: NetworkMonitor;
  incomingLinks: IncomingLinks;
  externalApps: ExternalApps;
  crashReporter: CrashReporter;
  SignaturePad: ComponentType<SignaturePadProps>;
  /** Fills its parent. Requires the camera permission. */
  QrCamera: ComponentType<QrCameraProps>;
  /** Open while mounted. */
  DatePicker: ComponentType<DatePickerProps>;
};
