import { getTroubleCard, TROUBLE_CARDS } from '@/utils/troubleshooting/troubleCardCatalog';

test.each([
  ['tipDry', [{ psiDelta: -5 }, { thinnerDelta: 1 }]],
  ['spiderwebbing', [{ psiDelta: -5 }, { thinnerDelta: -2 }]],
  ['orangePeel', [{ thinnerDelta: 2 }, { psiDelta: 5 }]],
  ['cobwebbing', [{ thinnerDelta: 3 }, { psiDelta: 2 }]],
  ['spatter', [{ thinnerDelta: 2 }, { psiDelta: 5 }]],
  ['grainyFinish', [{ thinnerDelta: 2 }]],
  ['runs', [{ thinnerDelta: -2 }]],
  ['clogging', [{ thinnerDelta: 2 }]],
  ['cupBubbles', []],
  ['cloudyFinish', []],
])('%s offers the adjustments %j', (cardId, expectedAdjustments) => {
  const { fixes } = getTroubleCard(cardId);

  expect(fixes.flatMap(({ adjust }) => adjust ?? [])).toEqual(expectedAdjustments);
});

test('every fix has either an adjustment or instructions', () => {
  const fixes = TROUBLE_CARDS.flatMap((card) => card.fixes);

  expect(fixes.filter(({ adjust, detail }) => Boolean(adjust) === Boolean(detail))).toEqual([]);
});

test('an unknown cardId throws an error that names it', () => {
  expect(() => getTroubleCard('fisheye')).toThrow('No trouble card has the id "fisheye".');
});
