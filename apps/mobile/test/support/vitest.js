/* global describe, expect, test */
// The agent's suites are written for Vitest, and run here too.
module.exports = { describe, expect, test };
