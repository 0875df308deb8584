export const jestCounts = report => ({
  passed: report.numPassedTests,
  failed: report.numFailedTests + report.numRuntimeErrorTestSuites,
});

export const playwrightCounts = ({stats, errors}) => ({
  passed: stats.expected,
  failed: stats.unexpected + stats.flaky + errors.length,
});

/** A check with no report counts as one test. A command that failed is never free of failures, whatever it reported. */
export const tally = (
  succeeded,
  counts = {passed: Number(succeeded), failed: 0},
) => ({
  passed: counts.passed,
  failed: Math.max(counts.failed, Number(!succeeded)),
});

export const summary = tallies => {
  const total = kind => tallies.reduce((sum, each) => sum + each[kind], 0);
  return `${total('passed')} passed, ${total('failed')} failed`;
};
