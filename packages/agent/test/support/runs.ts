/** The same cases every time, unless FDM_TEST_SEED and FDM_TEST_RUNS ask for a wider search. */
export function seededRuns(numRuns: number): { seed: number; numRuns: number } {
  const { FDM_TEST_SEED = 20270106, FDM_TEST_RUNS = numRuns } = process.env;
  return { seed: Number(FDM_TEST_SEED), numRuns: Number(FDM_TEST_RUNS) };
}
