import { execSync } from 'node:child_process';
import fs from 'node:fs';

import { dependencies } from '../../package.json';

const linkedPackages = JSON.parse(execSync('npx react-native config')).dependencies;
const nativePackageNames = Object.keys(dependencies).filter(name =>
  fs.existsSync(`node_modules/${name}/android`),
);

describe.each(nativePackageNames)('%s', packageName => {
  it('is linked on both platforms', () => {
    expect(linkedPackages[packageName].platforms).toMatchObject({
      android: { packageInstance: expect.any(String) },
      ios: { podspecPath: expect.any(String) },
    });
  });

  it('does not call jcenter(), which Gradle 9 removed', () => {
    const scriptPath = ['build.gradle', 'build.gradle.kts']
      .map(fileName => `node_modules/${packageName}/android/${fileName}`)
      .find(fs.existsSync);

    expect(fs.readFileSync(scriptPath, 'utf8')).not.toContain('jcenter()');
  });
});
