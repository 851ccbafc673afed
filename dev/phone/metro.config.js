const { createMetroConfig } = require('../../mobile/create-metro-config.js')

module.exports = createMetroConfig(__dirname)
