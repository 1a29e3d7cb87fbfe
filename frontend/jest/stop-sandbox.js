// Stops the tests' sandbox.
module.exports = () => globalThis.sandbox.stop();
