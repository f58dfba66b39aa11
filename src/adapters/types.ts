import type { ComponentType } from 'react';

export type Unsubscribe = () => void;

export type SqlValue = string | number | null;

export interface SqlDriver {
  /** Runs one statement, and resolves to its rows as arrays of column values. */
  execute(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
}

export interface StoredTokens {
  /** The server that issued the tokens. They are never sent to another. */
  serverUrl: string;
  userId: string;
  accessToken: string;
  refreshToken: string;
}

export interface TokenStore<Tokens = StoredTokens> {
  /** Resolves to null when nothing is stored. A rejection means unavailable, not signed out. */
  load(): Promise<Tokens | null>;
  save(tokens: Tokens): Promise<void>;
  clear(): Promise<void>;
}

export interface LocationReading {
  lat: number;
  lng: number;
  accuracyM: number;
  mocked: boolean;
  /** When the position was measured, in milliseconds since the epoch. It may be cached and old. */
  timestampMs: number;
}

export type LocationFailure = 'permission_denied' | 'services_disabled' | 'unavailable';

export interface LocationProvider {
  /** Reports readings until unsubscribed. The caller enforces freshness, accuracy and timeouts. */
  watch(
    onReading: (reading: LocationReading) => void,
    onFailure: (failure: LocationFailure) => void,
  ): Unsubscribe;
}

export type PermissionName = 'location' | 'camera' | 'notifications';

/**
 * `requestable`: not granted, and the system may still show its prompt.
 * `blocked`: only Settings can grant it. On Android only `request` reports this.
 * `approximate`: location is granted without precise accuracy.
 * `unavailable`: the device lacks the feature, or it is switched off.
 */
export type PermissionStatus =
  'granted' | 'requestable' | 'blocked' | 'approximate' | 'unavailable';

export interface PermissionGateway {
  check(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

/** An image in a temporary location, which the system may empty at any time. */
export interface TemporaryImage {
  uri: string;
  width: number;
  height: number;
  sizeBytes: number;
}

export interface Camera {
  /** Opens the system camera. Resolves to the photo's temporary URI, or to null on cancel. */
  takePhoto(): Promise<string | null>;
  /** Encodes a JPEG that fits in `maxSidePx` and is never enlarged. `quality` is 0 to 100. */
  resizeImage(uri: string, maxSidePx: number, quality: number): Promise<TemporaryImage>;
  /** Removes a temporary image that `takePhoto` or `resizeImage` wrote. It never rejects. */
  removeImage(uri: string): Promise<void>;
}

/** Every `path` is relative to the app's data directory, whose location changes between updates. */
export interface FileStore {
  /** Moves a temporary file to `path`, creating directories as needed. */
  moveIn(temporaryUri: string, path: string): Promise<void>;
  writeBase64(path: string, base64: string): Promise<void>;
  /** Resolves to a URI that an image can display, or to null when the file does not exist. */
  getUri(path: string): Promise<string | null>;
  /** Appends the file to `formData` in the form that the platform's networking uploads. */
  appendToForm(
    formData: FormData,
    fieldName: string,
    path: string,
    mimeType: string,
  ): Promise<void>;
  /** Removes a file or a directory. A missing one is not an error. */
  remove(path: string): Promise<void>;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  /** The name that the recipient sees. It holds no path separator. */
  fileName: string;
  /** Receives a fraction from 0 to 1, if the response states its length. */
  onProgress: (fraction: number) => void;
}

export interface DownloadResponse {
  status: number;
  contentType: string;
  /** The temporary file. It exists only if `status` is 2xx. */
  uri: string;
  /** The response body, if `status` is not 2xx. */
  errorBody: string;
}

export interface ShareSheet {
  /** Streams a response to a temporary file, replacing the last one. Rejects with no response. */
  download(request: DownloadRequest): Promise<DownloadResponse>;
  /** Offers a downloaded file to other apps. Resolves when the sheet closes, shared or not. */
  open(uri: string, mimeType: string): Promise<void>;
  /** Removes the last download. */
  clear(): Promise<void>;
}

export interface PickedFile {
  name: string;
  /** Null when the file's provider does not report it. */
  sizeBytes: number | null;
  /** The file, in the form that the platform's `FormData` uploads. */
  content: Blob;
}

export interface DocumentPicker {
  /** Opens the system's file picker. Resolves to null on cancel. */
  pickFile(): Promise<PickedFile | null>;
}

export interface NetworkMonitor {
  /** Reports the current state, then each change. It is a hint: a request is the real test. */
  subscribe(serverUrl: string, onChange: (isOnline: boolean) => void): Unsubscribe;
}

export interface TimeProvider {
  now(): Date;
  getTimeZone(): string;
  uses24HourClock(): boolean;
}

export interface Scan {
  value: string;
  /** A code type of react-native-vision-camera, such as `qr`, `ean-13` or `upc-e`. */
  format: string;
}

export interface CodeScannerProps {
  isActive: boolean;
  isTorchOn: boolean;
  /** Called per camera frame that holds at least one code. One frame may be a misread. */
  onFrame: (scans: Scan[]) => void;
  onError: (error: Error) => void;
}

export interface DateTimePickerProps {
  visible: boolean;
  label: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` in date mode and `HH:mm` in time mode. */
  value: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

export type NotificationDestination =
  | 'task'
  | 'handover'
  | 'incident'
  | 'shift'
  | 'shifts'
  | 'review'
  | 'reviews'
  | 'run'
  | 'home'
  | 'notifications';

/** What a tap on a notification opens. */
export interface NotificationTarget {
  destination: NotificationDestination;
  orgId: string;
  siteId: string;
  docId: string;
  /** The server's notification that the tap marks read. A reminder has none. */
  notificationId?: string;
}

export interface PushAlert {
  /** An alert replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface Reminder extends PushAlert {
  /** When to show it, in milliseconds since the epoch. */
  timestampMs: number;
}

export interface OnShiftNotice {
  title: string;
  body: string;
  startedAtMs: number;
}

export interface PushService {
  /** Obtains this installation's token, and reports it through `onToken`. */
  register(): Promise<void>;
  onToken(listener: (token: string) => void): Unsubscribe;
  /** Reports each tap once. A tap made with no listener, or with the app closed, waits for one. */
  onOpen(listener: (target: NotificationTarget) => void): Unsubscribe;
  /** Resolves to false when the system's settings block the alert. */
  showAlert(alert: PushAlert): Promise<boolean>;
  /** Cancels every pending reminder and schedules these. They fire with the app closed. */
  replaceReminders(reminders: Reminder[]): Promise<void>;
  /** Runs Android's foreground service until `notice` is null. Repeating a call is harmless. */
  setOnShiftNotice(notice: OnShiftNotice | null): Promise<void>;
  /** The service can start with no screen mounted. `ended` resolves when it stops. */
  onShiftServiceStart(listener: (ended: Promise<void>) => void): Unsubscribe;
  /** Removes every alert and reminder, and stops the service. */
  clear(): Promise<void>;
}

export interface SystemBrowser {
  /** The address that ends an auth session. The server must list it in `OIDC_RETURN_URLS`. */
  returnUrl: string;
  /** Resolves to the address that the browser returned with, or to null if the user closed it. */
  openAuthSession(url: string): Promise<string | null>;
}

export interface LinkSource {
  /** Reports each link once, the launch link included. A link with no listener waits for one. */
  onOpen(listener: (url: string) => void): Unsubscribe;
}

export interface Adapters {
  /** Opens or creates the SQLite file `name`. The same name resolves to the same data. */
  openSqlDriver(name: string): Promise<SqlDriver>;
  tokenStore: TokenStore;
  /** Holds the tokens of each signed-out auth session, only until its server has revoked it. */
  signedOutTokenStore: TokenStore<StoredTokens[]>;
  location: LocationProvider;
  permissions: PermissionGateway;
  camera: Camera;
  files: FileStore;
  documentPicker: DocumentPicker;
  shareSheet: ShareSheet;
  network: NetworkMonitor;
  push: PushService;
  browser: SystemBrowser;
  links: LinkSource;
  timeProvider: TimeProvider;
  /** A camera view that fills its parent. */
  CodeScanner: ComponentType<CodeScannerProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
