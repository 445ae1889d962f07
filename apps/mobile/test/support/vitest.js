/* global describe, expect, test */
// The agent's suites are written for Vitest, and run here too.
const { waitFor } = require('@testing-library/react-native/pure');

module.exports = { describe, expect, test, vi: { waitFor } };
