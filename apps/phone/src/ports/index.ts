import type { Device, Unsubscribe } from '@crop-pool/client';
import type { Language } from '@crop-pool/core';
import type { ComponentType, Ref } from 'react';

/** What an entry point hands to `Root`. */
export interface PhonePorts {
  /** Made by the entry, which shares it with the background task. `Root` starts it. */
  device: Device;
  camera: CameraPort;
  notifications: NotificationPort;
  speech: SpeechPort;
  sharing: SharingPort;
  /** Opens the dialler with this number. Rejects on a device that cannot call. */
  dial(phone: string): Promise<void>;
  /** Opens a path of the server in the browser. Rejects on a phone that has none. */
  openWebPage(path: string): Promise<void>;
  /** Blocks screenshots and recording until released. */
  blockScreenshots(): Unsubscribe;
  /** The phone has a network, but its date has gone back, so it may take the server's certificate for not yet valid. */
  hasDateReset(): boolean;
  /** The phone's languages as BCP 47 tags, favourite first. */
  deviceLanguages(): string[];
  /** Tells the platform which language is on screen, for screen readers and its own controls. */
  announceLanguage(language: Language): void;
}

export interface Shutter {
  /** Takes a JPEG at full resolution, and resolves with an address that an image view can show. */
  capture(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<Shutter>;
  onReady(): void;
  onError(error: unknown): void;
}

export interface CameraPort {
  /** Asks if the system still allows asking, and says whether the camera may be used. */
  requestPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
  /** Fills its parent. The screen draws the shutter button and the guidance. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

/** What a reminder or a push carries, and a tap on it gives back. */
export interface NotificationTarget {
  poolId: string;
  /** Whom it is for. A push to a phone with one farmer has none. */
  shortFarmerIds?: string[];
}

export interface Reminder extends NotificationTarget {
  id: string;
  /** From now, because the phone's own date cannot be trusted. */
  delayMs: number;
  title: string;
  body: string;
}

export interface NotificationPort {
  /** `pushToken` is null when the build has no push service, or it cannot be reached. */
  enable(channelName: string): Promise<{ granted: boolean; pushToken: string | null }>;
  /** Drops all reminders, and takes the phone off the push service if that can be reached. */
  disable(): Promise<void>;
  /** Replaces all reminders set before. */
  setReminders(reminders: Reminder[]): Promise<void>;
  /** Also reports the tap that launched the app. */
  onOpen(listener: (target: NotificationTarget) => void): Unsubscribe;
}

export interface SpeechPort {
  hasVoice(language: Language): Promise<boolean>;
  /** Resolves when the speech ends or is stopped. */
  speak(text: string, language: Language): Promise<void>;
  stop(): void;
}

export interface SharingPort {
  copy(text: string): Promise<void>;
  shareText(text: string): Promise<void>;
  shareFile(file: { name: string; mimeType: string; text: string }): Promise<void>;
  sharePdf(document: { name: string; html: string }): Promise<void>;
}
