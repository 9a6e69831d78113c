import type { AlertPush } from '@/domain/records/stock-alert';
import type { ReportProgress } from '@/lib/chunks';
import type { DatabaseFiles } from '@/lib/database/driver';
import type { PrintDocument } from '@/lib/documents/print-document';
import type { SpreadsheetResult } from '@/lib/import/sheet';
import type { Report } from '@/lib/reports/report';

export type Unsubscribe = () => void;

export type Clock = {
  /** Wall-clock time in milliseconds since the Unix epoch. It can jump in either direction. */
  getTimeMs: () => number;
};

export type Timers = {
  /** Calls `callback` once after `delayMs` and returns a function that cancels the call. */
  startTimer: (callback: () => void, delayMs: number) => () => void;
};

export type HttpRequest = {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  url: string;
  headers: Record<string, string>;
  body?: string;
  /** The transport sends `body` gzip-compressed and sets `Content-Encoding`. */
  shouldCompressBody: boolean;
  signal: AbortSignal;
};

export type HttpResponse = { status: number; body: string };

export type HttpTransport = {
  /** Resolves for every HTTP status. Rejects on a network failure or when `signal` aborts. */
  sendRequest: (request: HttpRequest) => Promise<HttpResponse>;
};

export type Connectivity = {
  /** A hint from the operating system. It may wake sync but never prevents a request. */
  getIsOnline: () => Promise<boolean>;
  addListener: (listener: (isOnline: boolean) => void) => Unsubscribe;
};

export type Lifecycle = {
  addListener: (listener: (state: 'foreground' | 'background') => void) => Unsubscribe;
};

/** Names contain only letters, digits, `.`, `-` and `_`. Values stay under 2 kB. */
export type SecretStorage = {
  getSecret: (name: string) => Promise<string | null>;
  setSecret: (name: string, value: string) => Promise<void>;
  deleteSecret: (name: string) => Promise<void>;
};

export type Locks = {
  /** Runs `task` while no other task holds `name`, in any window of the app. */
  runExclusively: <Result>(name: string, task: () => Promise<Result>) => Promise<Result>;
};

/** What the services need from a device. Node, the browser and the phone each implement it. */
export type ServiceCapabilities = {
  clock: Clock;
  timers: Timers;
  /** Cryptographically secure. */
  getRandomBytes: (byteCount: number) => Uint8Array;
  http: HttpTransport;
  connectivity: Connectivity;
  lifecycle: Lifecycle;
  secrets: SecretStorage;
  locks: Locks;
  databaseFiles: DatabaseFiles;
  /** The server's base URL without a trailing slash, set at build time. */
  defaultServerUrl: string;
  /** A label that a person recognizes in a list of devices, such as the phone model. */
  deviceName: string;
  /** The N of the scrypt hash that unlocks the app offline. It depends on how fast the platform runs JavaScript. */
  scryptCost: number;
};

export type PickedFile = { name: string; size: number; readSpreadsheet: () => Promise<SpreadsheetResult> };

/** Each function also resolves when the user cancels, so a caller never reports that something was sent. */
export type Documents = {
  pickFile: () => Promise<PickedFile | null>;
  printDocument: (document: PrintDocument) => Promise<void>;
  sharePdf: (document: PrintDocument) => Promise<void>;
  shareWorkbook: (report: Report, reportProgress: ReportProgress) => Promise<void>;
  /** Resolves with `copied` where there is no share sheet and the text went to the clipboard. */
  shareText: (text: string) => Promise<'shared' | 'copied'>;
  /** Loads the code that is otherwise loaded on first use. */
  preloadWriters: () => Promise<void>;
};

export type Notifications = {
  hasPermission: () => Promise<boolean>;
  /** `channelName` is what Android's settings call these notifications. */
  requestPermission: (channelName: string) => Promise<boolean>;
  showNotification: (content: { title: string; body: string }) => Promise<void>;
  addTapListener: (listener: () => void) => Unsubscribe;
};

export type BiometricPrompt = { message: string; cancelLabel: string };

export type Biometrics = {
  isAvailable: () => Promise<boolean>;
  /** Resolves with a credential for `authenticate`, or null if the prompt did not succeed. */
  enroll: (accountName: string, prompt: BiometricPrompt) => Promise<string | null>;
  authenticate: (credential: string, prompt: BiometricPrompt) => Promise<boolean>;
};

/** The app's side of a push service. No vendor is built in. */
export type PushGateway = {
  /** Resolves with null if notifications are not permitted. */
  register: (userId: string) => Promise<string | null>;
  onAlert: (handler: (push: AlertPush) => void) => Unsubscribe;
};

/** What an entry point hands to the app. */
export type Capabilities = ServiceCapabilities & {
  biometrics: Biometrics;
  documents: Documents;
  notifications: Notifications;
  /** The phone's languages, most preferred first. */
  listLanguageCodes: () => (string | null)[];
  /** Without one, alerts arrive by pull. */
  pushGateway?: PushGateway;
  /** Resolves once the camera can decode barcodes without a network. */
  prepareBarcodeDecoder: () => Promise<void>;
};
