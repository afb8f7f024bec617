const { once } = require('node:events');
const { rm } = require('node:fs/promises');

module.exports = async function stopServer() {
  const { server, dataFolder } = globalThis.testServer;
  if (server.kill()) await once(server, 'exit');
  await rm(dataFolder, { recursive: true, force: true });
};
