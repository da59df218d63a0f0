import { checkRequirements } from '../../scripts/releaseBundle';

const VALID_PATHS = [
  '/index.ts',
  '/node_modules/fonts/Poppins_400Regular.ttf',
  '/node_modules/fonts/Poppins_500Medium.ttf',
  '/node_modules/fonts/Poppins_600SemiBold.ttf',
  '/node_modules/icons/materialdesignicons-webfont.ttf',
];

function getViolations({ byteCount = 4_500_000, extraPaths = [] }) {
  return checkRequirements({ byteCount, modulePaths: [...VALID_PATHS, ...extraPaths] })
    .filter(({ isMet }) => !isMet)
    .map(({ requirement }) => requirement);
}

test('accepts a bundle of exactly 4.5 MB with the four fonts', () => {
  expect(getViolations({})).toEqual([]);
});

test('rejects a bundle one byte over 4.5 MB', () => {
  expect(getViolations({ byteCount: 4_500_001 })).toEqual(['bytecode at most 4.5 MB']);
});

test('rejects an unused font', () => {
  const extraPaths = ['/node_modules/fonts/Poppins_900Black.ttf'];

  expect(getViolations({ extraPaths })).toEqual(['only the fonts in use']);
});

test('rejects a module from dev/', () => {
  const extraPaths = ['/dev/fakes/FakeStorage.ts'];

  expect(getViolations({ extraPaths })).toEqual(['nothing from dev/, scripts/ or test/']);
});
