import { openRecipe, pressButton } from '../support/actions';
import {
  buildInput,
  buildLayer,
  buildPhoto,
  buildRecipe,
  buildServicesWithRecipes,
} from '../support/builders';
import { parseCard } from '../support/parseCard';
import { renderApp } from '../support/renderApp';

test("check 9: Export PDF shares a card with the name, the photo and both layers' drops", async () => {
  const primer = buildLayer({
    id: 'primer',
    stage: 'primer',
    input: buildInput({ nozzleMm: 0.5 }),
  });
  const recipe = buildRecipe({ layers: [primer, buildLayer()], photos: [buildPhoto()] });
  const { fileSharer, pdfMaker } = await renderApp(await buildServicesWithRecipes([recipe]));
  await openRecipe('Desert tank');

  await pressButton('Export PDF');

  const { lines, urls } = parseCard(pdfMaker.requests[0]?.html);
  expect(fileSharer.sharedFiles).toEqual([
    { uri: 'file:///cache/Desert tank.pdf', fileType: 'pdf' },
  ]);
  expect(lines).toEqual(expect.arrayContaining(['Desert tank', '15 : 5', '10 : 10']));
  expect(urls).toContain('data:image/jpeg;base64,AQID');
});
