module.exports = { ...require('../workbox-config'), globDirectory: 'dev/dist', swDest: 'dev/dist/service-worker.js' };
