import type { ComponentType } from 'react';

export const BANNER_SIZE = { width: 320, height: 50 };

export interface AdService {
  /**
   * Mounting it is what starts the ad SDK, and unmounting it abandons a start under way. It is
   * mounted only while the user is free, once the store's first check has ended.
   */
  Banner: ComponentType;
  /** Whether the user must be offered a way to change consent. Asking never starts the SDK. */
  needsPrivacyOptions(): boolean;
  showPrivacyOptions(): Promise<void>;
}
