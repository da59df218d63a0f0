import { rmSync } from 'node:fs';

export default function deleteProjects() {
  rmSync(process.env.PREBUILD_DIRECTORY, { recursive: true });
}
