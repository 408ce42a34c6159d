import type {AnalysisThreads} from '@/engine';
import type {DetectionRequest, DetectionResult} from '@/vision/types';
import type {BackendClient} from './backend/backendClient';

type Unsubscribe = () => void;

export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getItem(key: string): Promise<string | null>;
  /** Writes all entries or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface BallDetector {
  /** Runs off the UI thread. Rejects only when that thread fails. */
  detectBalls(request: DetectionRequest): Promise<DetectionResult>;
}

/** Both methods resolve to the scaled-down file as base64, or null when the user cancels, and reject on failure. */
export interface PhotoPicker {
  takePhoto(): Promise<string | null>;
  choosePhoto(): Promise<string | null>;
}

/** `blocked` can be changed only in device settings; `unavailable` is a device without a camera. */
export type CameraPermission = 'granted' | 'denied' | 'blocked' | 'unavailable';

export interface Permissions {
  /** Prompts only when the system still allows a prompt. */
  requestCamera(): Promise<CameraPermission>;
  /** Opens the app's page in device settings, which also holds its language. */
  openDeviceSettings(): Promise<void>;
}

export interface ShareSheet {
  /** Resolves also when the user dismisses the sheet. */
  shareContent(content: {message: string; pngBase64?: string}): Promise<void>;
}

type HapticKind = 'success' | 'warning';

export interface Haptics {
  triggerHaptic(kind: HapticKind): void;
}

/** A device setting that can change while the app runs. */
export interface DeviceSetting<Value> {
  getValue(): Promise<Value>;
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

export interface Links {
  /** The link that started the app. */
  getInitialUrl(): Promise<string | null>;
  /** Reports links that arrive while the app runs. */
  subscribe(listener: (url: string) => void): Unsubscribe;
  openUrl(url: string): Promise<void>;
}

export interface Network {
  isOnline(): Promise<boolean>;
}

export interface Clock {
  getNow(): Date;
}

/** Every external dependency of the app. Each entry point builds its own. */
export interface AppServices {
  /** A thread that has failed starts again on its next task. */
  analysisThreads: AnalysisThreads;
  storage: KeyValueStorage;
  /** Null in a build with no backend address. */
  backend: BackendClient | null;
  network: Network;
  ballDetector: BallDetector;
  photoPicker: PhotoPicker;
  permissions: Permissions;
  shareSheet: ShareSheet;
  haptics: Haptics;
  highContrast: DeviceSetting<boolean>;
  /** BCP 47 tags, the preferred one first. */
  languageTags: DeviceSetting<readonly string[]>;
  links: Links;
  appVersion: string;
  clock: Clock;
}
