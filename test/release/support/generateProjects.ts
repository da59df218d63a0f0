import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_ROOT = path.join(__dirname, '../../..');
const PREBUILD_INPUTS = ['app.json', 'assets', 'package.json', 'plugins', 'targets'];

/** Runs `expo prebuild` on a copy of the project, because it replaces android/ and ios/. */
export default function generateProjects() {
  const prebuildDirectory = mkdtempSync(path.join(tmpdir(), 'skimdrop-prebuild-'));
  process.env.PREBUILD_DIRECTORY = prebuildDirectory;

  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, name), path.join(prebuildDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(PROJECT_ROOT, 'node_modules'),
    path.join(prebuildDirectory, 'node_modules'),
    'junction',
  );
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: prebuildDirectory,
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
    stdio: 'pipe',
  });
}
