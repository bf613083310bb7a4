import fs from 'node:fs';
import path from 'node:path';

import { XMLParser, XMLValidator } from 'fast-xml-parser';

const SOURCE_DIRECTORY = 'android/app/src/main';

const readSource = filePath => fs.readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8');
const filePaths = fs.readdirSync(SOURCE_DIRECTORY, { recursive: true });
const xmlPaths = filePaths.filter(filePath => filePath.endsWith('.xml'));
const allXml = xmlPaths.map(readSource).join('\n');

const { manifest } = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
}).parse(readSource('AndroidManifest.xml'));
const intentFilters = manifest.application.activity['intent-filter'];

function isResourceDefined(reference) {
  const [type, name] = reference.slice(1).split('/');
  const filePattern = new RegExp(`^res/${type}[^/]*/${name}\\.`);
  return (
    allXml.includes(`<${type} name="${name}"`) ||
    filePaths.some(filePath => filePattern.test(filePath))
  );
}

it.each(xmlPaths)('%s is well-formed', xmlPath => {
  expect(XMLValidator.validate(readSource(xmlPath))).toBe(true);
});

it('defines each referenced resource', () => {
  // AppCompat defines the resources whose names start with abc_.
  const references = allXml.match(/@(color|drawable|mipmap|string|style)\/(?!abc_)\w+/g);

  expect(references.filter(reference => !isResourceDefined(reference))).toEqual([]);
});

it('requests only the permissions in use', () => {
  const permissionNames = manifest['uses-permission']
    .filter(({ node }) => node !== 'remove')
    .map(({ name }) => name.replace('android.permission.', ''));

  expect(permissionNames).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'READ_CALENDAR',
    'RECORD_AUDIO',
  ]);
});

it('handles the custom scheme', () => {
  expect(intentFilters.map(({ data }) => data)).toContainEqual({ scheme: 'thirdhalf' });
});

it('verifies session and profile links', () => {
  expect(intentFilters.find(({ autoVerify }) => autoVerify === 'true').data).toEqual([
    { scheme: 'https' },
    { host: '${linkHost}' },
    { pathPattern: '/s/........' },
    { pathPrefix: '/u/' },
  ]);
});
