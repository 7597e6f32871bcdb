// Not the port of `npm run dev`, so that tests can run beside it.
const PREVIEW_PORT = process.env.E2E_PREVIEW_PORT ?? 8083;

module.exports = { PREVIEW_PORT, PREVIEW_URL: `http://localhost:${PREVIEW_PORT}` };
