// Worker threads do not inherit the main thread's TypeScript loader. The CommonJS one is used
// because the ES module loader starts a thread of its own, at about 40 MB per worker.
require('tsx/cjs');

module.exports = require('./workerTasks.ts').executeTask;
