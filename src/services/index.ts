import type { DocumentFiles } from './documentFiles';
import type { MapComponent } from './map';

export type SecureStorage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
};

export type Connectivity = {
  /** Reports the current state and each change. Returns the function that unsubscribes. */
  addListener: (listener: (isOnline: boolean) => void) => () => void;
};

export type PaymentBrowser = {
  getReturnUrl: () => string;
  /** Resolves when the page has closed. Only the server knows the outcome. */
  openPaymentPage: (paymentUrl: string) => Promise<void>;
};

/** What only a phone can do. An entry point passes the implementations to `App`. */
export type Services = {
  apiBaseUrl: string;
  secureStorage: SecureStorage;
  connectivity: Connectivity;
  paymentBrowser: PaymentBrowser;
  documentFiles: DocumentFiles;
  /** Null where a map cannot be drawn. */
  MapView: MapComponent | null;
  useFontScale: () => number;
  /** `unspecified` follows the system's setting. */
  setColorScheme: (colorScheme: 'light' | 'dark' | 'unspecified') => void;
};

let registeredServices: Services | undefined;

export function registerServices(services: Services): void {
  registeredServices = services;
}

export function getServices(): Services {
  if (!registeredServices) {
    throw new Error('getServices was called before registerServices');
  }
  return registeredServices;
}
