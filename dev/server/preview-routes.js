const express = require('express');
const { readFileSync } = require('node:fs');
const path = require('node:path');
const { parseArgs } = require('node:util');
const postcss = require('postcss');
const tailwind = require('tailwindcss');

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const CANVASKIT_DIRECTORY = path.dirname(
  require.resolve('canvaskit-wasm/bin/full/canvaskit.js'),
);

const FONT_DIRECTORY = path.dirname(
  require.resolve('@fontsource-variable/inter'),
);

async function compileStylesheet() {
  const inputPath = path.join(PROJECT_DIRECTORY, 'global.css');
  const result = await postcss([tailwind()]).process(readFileSync(inputPath), {
    from: inputPath,
  });
  return result.css;
}

function getServerPort() {
  const options = { port: { type: 'string', default: '8081' } };
  return parseArgs({ options, strict: false }).values.port;
}

/** Serves the browser preview from Metro's port. */
function addPreviewRoutes(metroMiddleware) {
  const app = express();
  const sendPage = name => (_request, response) =>
    response.type('html').send(readFileSync(path.join(__dirname, name)));
  app.get('/preview', sendPage('preview.html'));
  app.get('/preview/app', sendPage('app.html'));
  app.get('/preview/tailwind.css', async (_request, response) =>
    response.type('css').send(await compileStylesheet()),
  );
  app.use('/preview/canvaskit', express.static(CANVASKIT_DIRECTORY));
  app.use(
    '/preview/media',
    express.static(path.join(PROJECT_DIRECTORY, 'dev/media')),
  );
  app.use('/preview/inter', express.static(FONT_DIRECTORY));
  app.use(metroMiddleware);
  console.log(`Browser preview: http://localhost:${getServerPort()}/preview`);
  return app;
}

module.exports = { addPreviewRoutes };
