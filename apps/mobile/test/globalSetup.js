const { fork } = require('node:child_process');
const { once } = require('node:events');
const { join } = require('node:path');

/** Starts the process that hosts the servers of `setUpTestServer`, so that the server's modules load once. */
module.exports = async () => {
  const hostProcess = fork('apps/server/test/testServerProcess.ts', {
    cwd: join(__dirname, '../../..'),
    execArgv: ['--import', 'tsx'],
  });
  const [message] = await Promise.race([once(hostProcess, 'message'), once(hostProcess, 'exit')]);
  if (!message?.hostUrl) {
    throw new Error(`The test server process exited with code ${hostProcess.exitCode}`);
  }
  process.env.TEST_SERVER_HOST_URL = message.hostUrl;
  globalThis.testServerProcess = hostProcess;
};
