import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

export const PLATFORMS = ['android', 'ios'] as const;

const MAX_BYTECODE_BYTE_COUNT = 4_500_000;
const EXPECTED_FONT_NAMES = [
  'Poppins_400Regular.ttf',
  'Poppins_500Medium.ttf',
  'Poppins_600SemiBold.ttf',
  'materialdesignicons-webfont.ttf',
];

type ReleaseBundle = {
  byteCount: number;
  /** The bundled modules and assets, with the project root as "/". */
  modulePaths: string[];
};

type RequirementResult = { requirement: string; actual: string; isMet: boolean };

/**
 * Bundles as Gradle and Xcode do for a release: unminified, then `hermesc -O -output-source-map`,
 * which moves the debug information from the bytecode to the source map.
 */
export function buildReleaseBundle(platform: (typeof PLATFORMS)[number]): ReleaseBundle {
  const bundlePath = `build/release/${platform}.hbc`;
  const sourceMapPath = `${bundlePath}.map`;
  execSync(
    `npx expo export:embed --platform ${platform} --entry-file index.ts --dev false ` +
      `--minify false --bytecode --bundle-output ${bundlePath} --sourcemap-output ${sourceMapPath}`,
    { stdio: 'pipe' },
  );

  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  if (!sourceMap.sources.includes('/index.ts')) {
    throw new Error(`The sources of ${sourceMapPath} are not relative to the project root`);
  }
  return { byteCount: statSync(bundlePath).size, modulePaths: sourceMap.sources };
}

export function checkRequirements({ byteCount, modulePaths }: ReleaseBundle): RequirementResult[] {
  const fontNames = modulePaths
    .filter((modulePath) => /\.[ot]tf$/.test(modulePath))
    .map((modulePath) => path.basename(modulePath))
    .sort();
  const developmentPaths = modulePaths.filter((modulePath) =>
    /^\/(dev|scripts|test)\//.test(modulePath),
  );

  return [
    {
      requirement: `bytecode at most ${MAX_BYTECODE_BYTE_COUNT / 1e6} MB`,
      actual: `${(byteCount / 1e6).toFixed(3)} MB`,
      isMet: byteCount <= MAX_BYTECODE_BYTE_COUNT,
    },
    {
      requirement: 'only the fonts in use',
      actual: fontNames.join(', '),
      isMet: fontNames.join() === EXPECTED_FONT_NAMES.join(),
    },
    {
      requirement: 'nothing from dev/, scripts/ or test/',
      actual: developmentPaths.join(', ') || `0 of ${modulePaths.length} modules`,
      isMet: developmentPaths.length === 0,
    },
  ];
}
