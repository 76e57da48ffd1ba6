// Jest gives a worker 500 ms to exit, and Node takes about that long to dispose of a worker's heap. `process.exit` skips the disposal.
// `beforeExit` fires only once the event loop is empty, so Jest still reports a leaked handle.
process.on('beforeExit', () => process.exit());
