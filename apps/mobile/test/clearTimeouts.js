// A pending timeout keeps Jest running and retains every module of its test file. Libraries leave some: TanStack Query
// collects an unused query after five minutes, and WatermelonDB checks each queued write after 1.5 seconds.
const { afterAll } = require('@jest/globals');

const setNodeTimeout = globalThis.setTimeout;
const timeouts = [];

globalThis.setTimeout = (...parameters) => {
  const timeout = setNodeTimeout(...parameters).unref();
  timeouts.push(timeout);
  return timeout;
};

afterAll(() => timeouts.forEach((timeout) => clearTimeout(timeout)));
