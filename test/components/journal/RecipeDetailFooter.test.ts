import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { openRecipe, pressButton, pressRadio } from '../../support/actions';
import { buildPhoto } from '../../support/builders';
import { parseCard } from '../../support/parseCard';
import { advanceTime } from '../../support/renderApp';
import { renderRecipeDetail } from '../../support/renderRecipe';

const SHARED_PDF = { uri: 'file:///cache/Desert tank.pdf', fileType: 'pdf' };

async function startSlowExport(renderDurationMs: number) {
  const services = await renderRecipeDetail();
  services.pdfMaker.renderDurationMs = renderDurationMs;
  await pressButton('Export PDF');
  return services;
}

beforeEach(() => {
  AppState.currentState = 'active';
});

describe('the exported card', () => {
  test('has the page size chosen in Settings', async () => {
    const { pdfMaker } = await renderRecipeDetail();
    await pressButton('Back');
    await pressButton('Settings');
    await pressRadio('Letter');
    await pressButton('Back');
    await openRecipe('Desert tank');

    await pressButton('Export PDF');

    expect(pdfMaker.requests).toMatchObject([{ pageSize: 'Letter' }]);
  });

  test('embeds the fonts and only the first photo', async () => {
    const photos = [buildPhoto('first.jpg'), buildPhoto('second.jpg')];
    const { pdfMaker, photoStore } = await renderRecipeDetail({ photos });
    await photoStore.writeBytes('first.jpg', Uint8Array.of(0, 0, 0));

    await pressButton('Export PDF');

    expect(parseCard(pdfMaker.requests[0]?.html).urls).toEqual([
      'data:font/ttf;base64,Rk9OVA==',
      'data:image/jpeg;base64,AAAA',
    ]);
  });

  test('is shared without an image if the photo file is missing', async () => {
    const { fileSharer, pdfMaker, photoStore } = await renderRecipeDetail({
      photos: [buildPhoto()],
    });
    photoStore.files.clear();

    await pressButton('Export PDF');

    expect(fileSharer.sharedFiles).toEqual([SHARED_PDF]);
    expect(parseCard(pdfMaker.requests[0]?.html).tagNames).not.toContain('img');
  });

  test('is shared if the fonts cannot be read', async () => {
    const { fileSharer, pdfMaker } = await renderRecipeDetail();
    jest.spyOn(pdfMaker, 'loadFonts').mockRejectedValue(new Error('read failed'));

    await pressButton('Export PDF');

    expect(fileSharer.sharedFiles).toEqual([SHARED_PDF]);
  });
});

describe('the export button', () => {
  test('is busy while the PDF is created', async () => {
    await startSlowExport(5000);

    expect(screen.getByRole('button', { name: 'Creating PDF' })).toBeBusy();
  });

  test('shares once for two presses within one render', async () => {
    const { fileSharer } = await renderRecipeDetail();
    const button = screen.getByRole('button', { name: 'Export PDF' });

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime(50);

    expect(fileSharer.sharedFiles).toEqual([SHARED_PDF]);
  });

  test('is disabled while the share sheet is open', async () => {
    const { fileSharer } = await renderRecipeDetail();
    jest.spyOn(fileSharer, 'shareFile').mockReturnValue(new Promise(() => {}));

    await pressButton('Export PDF');

    expect(screen.getByRole('button', { name: 'Export PDF' })).toBeDisabled();
  });

  test('works again after the share sheet closes', async () => {
    const { fileSharer } = await renderRecipeDetail();
    await pressButton('Export PDF');

    await pressButton('Export PDF');

    expect(fileSharer.sharedFiles).toEqual([SHARED_PDF, SHARED_PDF]);
  });
});

describe('a failure', () => {
  test('to render is reported', async () => {
    const { pdfMaker } = await renderRecipeDetail();
    pdfMaker.rejectsRequests = true;

    await pressButton('Export PDF');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn't create PDF/);
  });

  test('to open the share sheet is reported', async () => {
    const { fileSharer } = await renderRecipeDetail();
    jest.spyOn(fileSharer, 'shareFile').mockRejectedValue(new Error('share failed'));

    await pressButton('Export PDF');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn't create PDF/);
  });

  test('is cleared by a successful Retry', async () => {
    const { fileSharer, pdfMaker } = await renderRecipeDetail();
    pdfMaker.rejectsRequests = true;
    await pressButton('Export PDF');
    pdfMaker.rejectsRequests = false;

    await pressButton('Retry');

    expect(fileSharer.sharedFiles).toEqual([SHARED_PDF]);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('is reported after a timeout of 30 seconds', async () => {
    await startSlowExport(40_000);

    await advanceTime(30_000);

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn't create PDF/);
  });
});

describe('the share sheet', () => {
  test('opens for a PDF that is ready just before the timeout', async () => {
    const { fileSharer } = await startSlowExport(29_000);

    await advanceTime(29_000);

    expect(fileSharer.sharedFiles).toEqual([SHARED_PDF]);
  });

  test('stays closed for a PDF that is ready after the timeout', async () => {
    const { fileSharer } = await startSlowExport(31_000);

    await advanceTime(31_000);

    expect(fileSharer.sharedFiles).toEqual([]);
  });

  test.each(['Back', 'Start mixing', 'Edit recipe'])(
    'stays closed after the user leaves with "%s"',
    async (buttonName) => {
      const { fileSharer } = await startSlowExport(5000);

      await pressButton(buttonName);
      await advanceTime(5000);

      expect(fileSharer.sharedFiles).toEqual([]);
    },
  );

  test('stays closed while the app is in the background', async () => {
    const { fileSharer } = await startSlowExport(5000);

    AppState.currentState = 'background';
    await advanceTime(5000);

    expect(fileSharer.sharedFiles).toEqual([]);
  });

  test('opens once if the user leaves, returns and exports again', async () => {
    const { fileSharer } = await startSlowExport(5000);
    await pressButton('Edit recipe');
    await pressButton('Close');

    await pressButton('Export PDF');
    await advanceTime(5000);

    expect(fileSharer.sharedFiles).toEqual([SHARED_PDF]);
  });
});
