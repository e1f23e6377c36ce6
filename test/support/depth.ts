/** `npm run test:faults` runs the fault tests at full size, and `npm test` a quick version. */
export const trials = (quick, full) =>
  process.env.npm_lifecycle_event === 'test:faults' ? full : quick;
