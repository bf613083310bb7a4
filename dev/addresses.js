const bindAddress = process.env.BIND_ADDRESS ?? '127.0.0.1';
const apiPort = Number(process.env.API_PORT ?? 8000);
const metroPort = Number(process.env.METRO_PORT ?? 8081);

module.exports = {
  bindAddress,
  apiPort,
  metroPort,
  localApiUrl: `http://${bindAddress}:${apiPort}`,
  previewUrl: `http://${bindAddress}:${metroPort}/preview`,
};
