import { afterPaint } from '../../src/ui/afterPaint';

/**
 * SQLite's worker needs the page's thread a few times while it starts, and then runs alone. Work
 * that waits these two frames overlaps with that start instead of holding it up.
 */
export const headStart = new Promise<void>((resolve) => afterPaint(() => afterPaint(resolve)));
