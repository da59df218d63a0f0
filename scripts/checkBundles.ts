import { buildReleaseBundle, checkRequirements, PLATFORMS } from './releaseBundle';

for (const platform of PLATFORMS) {
  for (const { requirement, actual, isMet } of checkRequirements(buildReleaseBundle(platform))) {
    console.log(`${isMet ? 'PASS' : 'FAIL'} ${platform}, ${requirement}: ${actual}`);
    if (!isMet) process.exitCode = 1;
  }
}
