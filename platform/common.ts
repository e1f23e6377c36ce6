import type { Services } from '../src/services/services';
import { owner } from './owner';

/** All the services but the store and the ads, which each entry point chooses. */
export type PlatformServices = Omit<Services, 'purchases' | 'ads'>;

export const commonServices = {
  owner,
  loadContent: async () => (await import('../src/bank/content')).content,
  now: () => new Date(),
  random: Math.random,
} satisfies Partial<Services>;
