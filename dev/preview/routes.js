const fs = require('node:fs');
const path = require('node:path');

const { localApiUrl } = require('../addresses');

const TEXT_FONT_DIRECTORY = path.join(__dirname, '../../src/assets/fonts');
const FONT_PATHS = [
  ...fs
    .readdirSync(TEXT_FONT_DIRECTORY)
    .filter(fileName => fileName.endsWith('.ttf'))
    .map(fileName => path.join(TEXT_FONT_DIRECTORY, fileName)),
  require.resolve('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
];
const FONT_PATHS_BY_URL = new Map(
  FONT_PATHS.map(fontPath => [`/preview/${path.basename(fontPath)}`, fontPath]),
);

function renderPreviewPage() {
  const isDevBundle = process.env.PREVIEW_BUNDLE !== 'release';
  const fontFaces = [...FONT_PATHS_BY_URL.keys()].map(
    url => `@font-face { font-family: ${path.basename(url, '.ttf')}; src: url(${url}); }`,
  );
  return fs
    .readFileSync(path.join(__dirname, 'index.html'), 'utf8')
    .replace('/* FONT_FACES */', fontFaces.join('\n'))
    .replaceAll('{API_URL}', localApiUrl)
    .replace('{IS_DEV_BUNDLE}', isDevBundle);
}

/** Serves the preview's page and fonts in front of Metro's own middleware. */
function addPreviewRoutes(metroMiddleware) {
  return (request, response, next) => {
    const [pathname] = request.url.split('?');
    if (pathname === '/preview') {
      response.setHeader('Content-Type', 'text/html; charset=utf-8');
      response.end(renderPreviewPage());
    } else if (FONT_PATHS_BY_URL.has(pathname)) {
      fs.createReadStream(FONT_PATHS_BY_URL.get(pathname)).pipe(response);
    } else {
      metroMiddleware(request, response, next);
    }
  };
}

module.exports = { addPreviewRoutes };
