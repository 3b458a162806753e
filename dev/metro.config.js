module.exports = require('../createMetroConfig').createMetroConfig(__dirname);
