const { apiPort, metroPort } = require('../../dev/addresses');

// The tests start their own servers, so they can run while `npm run dev` does.
const PORT_OFFSET = 100;
const API_PORT = apiPort + PORT_OFFSET;
const METRO_PORT = metroPort + PORT_OFFSET;

module.exports = {
  API_PORT,
  API_URL: `http://127.0.0.1:${API_PORT}`,
  METRO_PORT,
  METRO_URL: `http://127.0.0.1:${METRO_PORT}`,
};
