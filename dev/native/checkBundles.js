/** Builds both release bundles, checks their modules and compiles them to Hermes bytecode. */
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const HERMESC_DIRECTORIES = { darwin: 'osx-bin', linux: 'linux64-bin' };
const HERMESC_PATH = path.join(
  ROOT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  HERMESC_DIRECTORIES[process.platform],
  'hermesc',
);
const DEVELOPMENT_MODULE_PATTERN = /^(dev|e2e|node_modules\/react-native-web)\/|\.test\.js$/;

function runCommand(command, commandArguments) {
  execFileSync(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, API_BASE_URL: 'https://thirdhalf.example.com' },
    stdio: 'inherit',
  });
}

function buildBundle(platform, bundlePath) {
  runCommand('npx', [
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Gradle and Xcode do not minify for Hermes either.
    '--minify=false',
    `--max-workers=${os.availableParallelism()}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);
}

function checkModules(bundlePath) {
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  const modulePaths = sources.map(source => path.relative(ROOT_DIRECTORY, source));
  if (!modulePaths.includes('App.js')) {
    throw new Error(`The sources of ${bundlePath}.map do not include App.js`);
  }
  const developmentPaths = modulePaths.filter(modulePath =>
    DEVELOPMENT_MODULE_PATTERN.test(modulePath),
  );
  if (developmentPaths.length > 0) {
    throw new Error(`${bundlePath} contains development modules: ${developmentPaths.join(', ')}`);
  }
}

function compileBundle(bundlePath) {
  // Optimisation takes most of the compile time and reports no further errors.
  runCommand(HERMESC_PATH, ['-emit-binary', '-O0', '-w', '-out', `${bundlePath}.hbc`, bundlePath]);
}

for (const platform of ['android', 'ios']) {
  const bundlePath = path.join(ROOT_DIRECTORY, 'build', platform, 'index.bundle');
  buildBundle(platform, bundlePath);
  checkModules(bundlePath);
  compileBundle(bundlePath);
  console.log(`The ${platform} release bundle compiles and contains no development module.`);
}
