import { withDeadline } from './deadline';

export type Connectivity = () => Promise<{ isInternetReachable?: boolean }>;

export type Reach = 'online' | 'offline' | 'unknown';

/** A store's answer proves nothing about the network: Play replies from its cache. */
export async function readReach(connectivity: Connectivity): Promise<Reach> {
  try {
    const { isInternetReachable } = await withDeadline(connectivity(), {});
    if (isInternetReachable === true) return 'online';
    return isInternetReachable === false ? 'offline' : 'unknown';
  } catch {
    return 'unknown';
  }
}
