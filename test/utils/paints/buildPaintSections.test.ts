import { formatPaintName } from '@/utils/mix/formatMix';
import { buildPaintIndex, buildPaintSections } from '@/utils/paints/buildPaintSections';
import { BUILT_IN_PAINTS } from '@/utils/paints/paintCatalog';

import { buildCustomPaint } from '../../support/builders';

const index = buildPaintIndex(BUILT_IN_PAINTS);

test('lists 48 distinct paints under 22 brands', () => {
  const sections = buildPaintSections(index, '', []);

  expect(sections).toHaveLength(22);
  expect(new Set(sections.flatMap(({ data }) => data.map(({ id }) => id))).size).toBe(48);
});

test.each([
  ['proacryl', 'Monument Hobbies Pro Acryl'],
  ['mr color', 'Mr. Hobby Mr. Color'],
  ['scale 75', 'Scale75 Scalecolor'],
  ['air vallejo', 'Vallejo Model Air'],
  ['model colour', 'Vallejo Model Color'],
  ['TAMIYA xf', 'Tamiya X/XF'],
])('the query %j finds %s', (query, expectedName) => {
  const paints = buildPaintSections(index, query, []).flatMap(({ data }) => data);

  expect(paints.map(formatPaintName)).toContain(expectedName);
});

test('lists the recent paints that still exist first', () => {
  const [{ data }] = buildPaintSections(index, '', ['tamiya-lp', 'deleted', 'citadel-air']);

  expect(data.map(formatPaintName)).toEqual(['Tamiya LP', 'Citadel Air']);
});

test('lists only the matching brands during a search', () => {
  const sections = buildPaintSections(index, 'reaper', ['tamiya-lp']);

  expect(sections.map(({ title }) => title)).toEqual(['Reaper']);
});

test('groups a custom paint with its brand regardless of case', () => {
  const customPaint = buildCustomPaint({ brand: 'tamiya', line: 'Enamel' });

  const sections = buildPaintSections(
    buildPaintIndex([...BUILT_IN_PAINTS, customPaint]),
    'tamiya',
    [],
  );

  expect(sections).toMatchObject([
    { title: 'Tamiya', data: [{ line: 'Enamel' }, { line: 'LP' }, { line: 'X/XF' }] },
  ]);
});
