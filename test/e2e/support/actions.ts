import type { Locator, Page } from '@playwright/test';

type Name = string | RegExp;

/** The last match is the one in the topmost screen, sheet or dialog. */
function getControl(page: Page, role: Parameters<Page['getByRole']>[0], name: Name) {
  return page.getByRole(role, { name, exact: true }).last();
}

export const clickButton = (page: Page, name: Name) => getControl(page, 'button', name).click();
export const clickRadio = (page: Page, name: Name) => getControl(page, 'radio', name).click();
export const toggleSwitch = (page: Page, name: Name) => getControl(page, 'switch', name).click();
export const openTab = (page: Page, name: Name) => getControl(page, 'tab', name).click();

export async function clickButtons(page: Page, names: Name[]) {
  for (const name of names) await clickButton(page, name);
}

/** Presses the plus button of a stepper, or its minus button for a negative `stepCount`. */
export async function stepValue(page: Page, label: string, stepCount: number) {
  const name = `${label}, ${stepCount > 0 ? 'plus' : 'minus'} one`;
  await clickButtons(page, Array(Math.abs(stepCount)).fill(name));
}

export async function fillField(page: Page, label: string, text: string) {
  await getControl(page, 'textbox', label).fill(text);
}

export async function fillSearch(page: Page, query: string) {
  await page.getByRole('searchbox').fill(query);
}

export function getResult(page: Page) {
  return page.getByRole('status', { name: /paint : |^Check the/ });
}

export async function searchPaints(page: Page, query: string) {
  await clickButton(page, /^Paint: /);
  await fillSearch(page, query);
}

export async function choosePaint(page: Page, paintName: string) {
  await searchPaints(page, paintName);
  await clickButton(page, new RegExp(`^${paintName},`));
}

export async function openRecipe(page: Page, recipeName: string) {
  await openTab(page, 'Journal');
  await clickButton(page, new RegExp(`^${recipeName},`));
}

async function getCenter(locator: Locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Presses the mouse on the slider at `startPsi` and returns a function that drags it to `psi`. */
export async function startPressureDrag(page: Page, startPsi: number) {
  const track = page.getByTestId('pressure-track').last();
  // The editor scrolls to a layer after it opens.
  await page.waitForTimeout(1000);
  await track.hover();
  const { x, y, width, height } = await track.boundingBox();
  const dragToPsi = (psi: number) =>
    page.mouse.move(x + (width * (psi - 10)) / 30, y + height / 2, { steps: 30 });
  await dragToPsi(startPsi);
  await page.mouse.down();
  return dragToPsi;
}

/** Drags the handle of a layer by `distance` pixels and keeps the mouse pressed. */
export async function startLayerDrag(page: Page, layerNumber: number, distance: number) {
  const handle = page.getByTestId(`layer-handle-${layerNumber}`);
  await handle.hover();
  const { x, y } = await getCenter(handle);
  await page.mouse.down();
  // The list measures its rows before it activates the drag.
  await page.waitForTimeout(500);
  await page.mouse.move(x, y + distance, { steps: 20 });
}

/** Picks `photoCount` generated PNG images of the given size from the library. */
export async function addPhotos(page: Page, photoCount: number, width = 800, height = 600) {
  const files = [];
  for (let index = 0; index < photoCount; index += 1) {
    const dataUrl = await page.evaluate(
      ({ hue, ...size }) => {
        const canvas = Object.assign(document.createElement('canvas'), size);
        const context = canvas.getContext('2d');
        context.fillStyle = `hsl(${hue} 35% 45%)`;
        context.fillRect(0, 0, size.width, size.height);
        return canvas.toDataURL();
      },
      { width, height, hue: index * 55 },
    );
    files.push({
      name: `${index}.png`,
      mimeType: 'image/png',
      buffer: Buffer.from(dataUrl.split(',')[1], 'base64'),
    });
  }

  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Library');
  await (await fileChooser).setFiles(files);
}

export async function scrollToAlert(page: Page) {
  await page
    .getByRole('alert')
    .last()
    .evaluate((alert) => alert.scrollIntoView({ block: 'center' }));
}

/** Selects the System theme, so that `page.emulateMedia` switches between dark and light. */
export async function followSystemTheme(page: Page) {
  await clickButton(page, 'Settings');
  await clickRadio(page, 'System');
  await clickButton(page, 'Back');
}
