const fs = require('node:fs');
const path = require('node:path');

const { createMetroConfig } = require('../createMetroConfig');

// Skia runs on CanvasKit in a browser. Expo serves and exports the contents of `public`.
fs.cpSync(
  require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'),
  path.join(__dirname, 'public/canvaskit.wasm'),
);

module.exports = createMetroConfig(__dirname);
