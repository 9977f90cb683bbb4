import type { AxiosAdapter } from 'axios';
import type { StyleProp, ViewStyle } from 'react-native';

export type Unsubscribe = () => void;

export interface ServerConnection {
  baseUrl: string;
  /** The HTTP transport. Defaults to the platform's. */
  adapter?: AxiosAdapter;
}

export interface ConnectivityService {
  /** Reports the current state, then every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface HapticsService {
  playFeedback(kind: 'selection' | 'success'): void;
}

export interface LinkingService {
  /** Rejects when no installed app handles url. */
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

export interface LocaleService {
  /** The supported language that best matches the device's. */
  getDeviceLanguage(): 'en' | 'fa';
  /** On a phone, a change of direction restarts the app. */
  applyDirection(isRightToLeft: boolean): void;
}

export interface SharingService {
  shareText(text: string): Promise<void>;
  shareJsonFile(fileName: string, content: string): Promise<void>;
  copyText(text: string): void;
}

export interface SplashService {
  hide(): void;
}

export interface BlurViewProps {
  style?: StyleProp<ViewStyle>;
}
