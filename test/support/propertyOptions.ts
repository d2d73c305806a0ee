/** Returns seeded fast-check parameters. PROPERTY_RUNS and PROPERTY_SEED override the defaults. */
export function getPropertyOptions(defaultRunCount) {
  return {
    seed: Number(process.env.PROPERTY_SEED ?? 19),
    numRuns: Number(process.env.PROPERTY_RUNS ?? defaultRunCount),
  };
}
