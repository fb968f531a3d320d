import type {PlanTier, StorePurchase} from '@aotoji/books/api/plan';
import type {ComponentType, ReactNode} from 'react';

/** A temporary file from the camera or a picker. */
export interface LocalFile {
  uri: string;
  name: string;
  mime: string;
  /** Null where the source does not report it. */
  byteCount: number | null;
}

export interface ViewfinderHandle {
  hasTorch: boolean;
  capturePhoto(): Promise<LocalFile>;
}

export interface ViewfinderProps {
  /** False while the screen is covered, so that the camera is released. */
  isActive: boolean;
  isTorchOn: boolean;
  /** Called each time the camera has started. */
  onReady: (viewfinder: ViewfinderHandle) => void;
  onError: (error: Error) => void;
}

export interface CameraService {
  /** Prompts on first use. Resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  /** Fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

export type DocumentKind = 'image' | 'pdf' | 'csv';

export interface PickerService {
  /** Resolves to an empty array on cancellation. */
  pickPhotos(): Promise<LocalFile[]>;
  /** Resolves to null on cancellation. */
  pickDocument(kinds: readonly DocumentKind[]): Promise<LocalFile | null>;
}

export interface ImageService {
  /** Returns the URI of an upright JPEG, never enlarged. Rejects if the image cannot be decoded. */
  resizeToJpeg(uri: string, maxSidePixels: number): Promise<string>;
}

export interface FileTransfer {
  path: string;
  url: string;
  headers: Record<string, string>;
}

/** A `path` is relative to the app's private, persistent directory. */
export interface FileService {
  /** Copies a temporary file to `path`. */
  storeFile(uri: string, path: string): Promise<{sha256: string; byteCount: number}>;
  /** Stores UTF-8 text and returns its URI. */
  writeText(path: string, text: string): Promise<string>;
  /** Resolves to null if no file is stored at `path`. */
  findUri(path: string): Promise<string | null>;
  readBytes(uri: string): Promise<Uint8Array>;
  /** Removes a file, or a directory and its contents. A missing path is not an error. */
  removePath(path: string): Promise<void>;
  /** Removes the copies that the camera, pickers and share sheet leave in the cache. */
  removeTemporaryFiles(): Promise<void>;
  /** POSTs multipart form data with the file in the field `file`. Rejects only without a response. */
  uploadFile(
    transfer: FileTransfer & {mime: string; fields: Record<string, string>},
  ): Promise<{status: number; body: string}>;
  /** GETs `url`. Only a complete response with status 200 is stored. Rejects on network failure. */
  downloadFile(
    transfer: FileTransfer & {onProgress?: (byteCount: number) => void},
  ): Promise<{status: number}>;
}

export interface KeychainService {
  saveSecret(secret: string, options: {requiresBiometrics: boolean}): Promise<void>;
  /**
   * Resolves to null if none is stored. Rejects if a required biometric check fails.
   * The texts of `prompt` may be empty for an item that needs no biometrics.
   */
  readSecret(prompt: {title: string; cancel: string}): Promise<string | null>;
  clearSecret(): Promise<void>;
}

export type BiometricsKind = 'faceId' | 'touchId' | 'generic';

export interface BiometricsService {
  /** Resolves to null where no biometrics are enrolled. */
  getAvailableKind(): Promise<BiometricsKind | null>;
  /** Resolves to false on failure or cancellation. */
  authenticate(prompt: {title: string; cancel: string}): Promise<boolean>;
}

export interface DateInputProps {
  /** YYYY-MM-DD. */
  value: string | null;
  onChange: (date: string) => void;
  accessibilityLabel: string;
  /** The visible control. Tapping it opens the platform's date picker. */
  children: ReactNode;
}

/** Dismissing the share sheet is not an error. */
export interface ShareService {
  shareFile(file: Omit<LocalFile, 'byteCount'>): Promise<void>;
  /** Renders a complete HTML document as an A4 PDF and shares it. `fileName` ends in .pdf. */
  sharePdf(document: {
    html: string;
    fileName: string;
    orientation: 'portrait' | 'landscape';
  }): Promise<void>;
  copyText(text: string): Promise<void>;
}

export interface StoreCheckoutService {
  /** Resolves to null on cancellation. */
  purchaseTier(tier: PlanTier, userId: string): Promise<StorePurchase | null>;
  listPurchases(): Promise<StorePurchase[]>;
}

/** Every device capability. The entry point passes an implementation to <App>. */
export interface Services {
  /** Absolute, without a trailing slash. */
  apiBaseUrl: string;
  /** Shown in entry history, for example "iPhone". */
  deviceName: string;
  /** A BCP 47 tag such as "ja-JP". */
  getDeviceLocale: () => string;
  /** Calls `listener` whenever the device's locale may have changed. */
  watchDeviceLocale: (listener: () => void) => void;
  /** A random UUID. */
  createId: () => string;
  openSystemSettings: () => Promise<void>;
  camera: CameraService;
  pickers: PickerService;
  images: ImageService;
  files: FileService;
  keychain: KeychainService;
  /** A second keychain item, for the token encrypted under the password. */
  fallbackKeychain: KeychainService;
  biometrics: BiometricsService;
  share: ShareService;
  DateInput: ComponentType<DateInputProps>;
  /** Absent in a build without a store payment sheet. */
  storeCheckout?: StoreCheckoutService;
}
