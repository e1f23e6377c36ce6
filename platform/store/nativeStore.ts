export const NATIVE_MODULE = 'QuizStore';
export const STORE_EVENT = 'onStoreEvent';
export const PRODUCT_ID = 'premium_lifetime';

export type StorePlatform = 'ios' | 'android';

/**
 * The module in modules/quiz-store. Every call resolves with `{ code, message? }` and its own
 * fields, store failures included. Nothing checks their types until they are parsed here.
 */
export interface NativeStore {
  connect(): Promise<unknown>;
  getProduct(id: string): Promise<unknown>;
  getRecords(id: string): Promise<unknown>;
  purchase(id: string): Promise<unknown>;
  finish(key: string): Promise<unknown>;
  sync(): Promise<unknown>;
  addListener(event: typeof STORE_EVENT, listener: (payload: unknown) => void): { remove(): void };
}
