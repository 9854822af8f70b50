import type { ComponentType } from 'react';

import type { DiaryRepository } from '@/repositories/diaryRepository';
import type { ProductRepository } from '@/repositories/productRepository';

export interface TextFile {
  fileName: string;
  mimeType: 'text/csv' | 'application/json';
  text: string;
}

export interface PrintableDocument {
  fileName: string;
  html: string;
}

export interface PickedFile {
  sizeBytes: number;
  readText(): Promise<string>;
}

/** A share resolves when the share sheet closes, whether or not the file was sent. */
export interface FileService {
  shareTextFile(file: TextFile): Promise<void>;
  /**
   * Writes `file` to a directory that the user picks, beside any file of the same name. Resolves to
   * false if the picker is cancelled. A failed write rejects and leaves no file.
   */
  saveTextFile(file: TextFile): Promise<boolean>;
  sharePdf(document: PrintableDocument): Promise<void>;
  /** Resolves to null if the picker is cancelled. */
  pickFile(): Promise<PickedFile | null>;
}

export interface Clock {
  getCurrentTime(): Date;
  uses24HourClock(): boolean;
  /** Whether the device has left the zone that `Date` uses. `reloadApp` resets this to false. */
  hasTimeZoneChanged(): boolean;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  maximumDate?: Date;
  is24Hour: boolean;
  firstDayOfWeek: 0 | 1;
  onValueChange(value: Date): void;
  onDismiss(): void;
}

/** `denied` means that only the system's settings can grant access. */
export type CameraAccess = 'undetermined' | 'granted' | 'denied' | 'unavailable';

export interface BarcodeCameraProps {
  isTorchOn: boolean;
  /** Receives the digits of a barcode, on every frame that shows one. */
  onScan(digits: string): void;
  onError(error: unknown): void;
}

export interface ScannerService {
  getAccess(): Promise<CameraAccess>;
  /** Shows the system's permission dialog. */
  requestAccess(): Promise<CameraAccess>;
  openSettings(): Promise<void>;
  /** Fills its parent. The camera is on only while this is mounted and the app is in the foreground. */
  Camera: ComponentType<BarcodeCameraProps>;
}

/** Everything that differs between a phone, the browser preview and a test. */
export interface AppServices {
  repository: DiaryRepository;
  products: ProductRepository;
  scanner: ScannerService;
  clock: Clock;
  files: FileService;
  generateId(): string;
  openLink(url: string): Promise<void>;
  playHaptic(): void;
  /** Restarts the JavaScript runtime, which discards all unsaved state. */
  reloadApp(): Promise<void>;
  /** Records a caught error on the device. `operation` is a constant, never diary text. */
  logError(operation: string, error: unknown): void;
  /** Opens its own dialog on Android and renders inline elsewhere. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
