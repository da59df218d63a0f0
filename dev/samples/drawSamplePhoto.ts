const WIDTH = 1600;
const HEIGHT = 1200;

function buildTankSvg(backdropColor: string): string {
  const wheels = [92, 135, 178, 221, 264, 307]
    .map(
      (x) =>
        `<circle cx="${x}" cy="196" r="18" fill="url(#sand)"/><circle cx="${x}" cy="196" r="6" fill="#5E3A2A"/>`,
    )
    .join('');

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" viewBox="0 0 400 300">
    <linearGradient id="sand" x2="0" y2="1">
      <stop stop-color="#E8D9A8"/><stop offset=".55" stop-color="#B69B5D"/><stop offset="1" stop-color="#6E4C30"/>
    </linearGradient>
    <radialGradient id="backdrop" r=".8"><stop stop-color="${backdropColor}"/><stop offset="1" stop-color="#14161A"/></radialGradient>
    <filter id="blur" y="-1" height="3"><feGaussianBlur stdDeviation="6"/></filter>
    <rect width="400" height="300" fill="url(#backdrop)"/>
    <ellipse cx="200" cy="222" rx="160" ry="12" opacity=".6" filter="url(#blur)"/>
    <rect x="240" y="115" width="120" height="8" rx="3" fill="url(#sand)"/>
    <rect x="348" y="112" width="20" height="14" rx="3" fill="url(#sand)"/>
    <rect x="156" y="86" width="36" height="16" rx="5" fill="url(#sand)"/>
    <path d="M126 142L140 99H226L252 116V142Z" fill="url(#sand)"/>
    <rect x="64" y="170" width="272" height="51" rx="25" fill="#2B2622"/>
    ${wheels}
    <path d="M54 182L74 140H292L346 168V182Z" fill="url(#sand)"/>
  </svg>`;
}

/** Draws a model tank in the browser and returns its object URL. */
export async function drawSamplePhoto(backdropColor: string): Promise<string> {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(buildTankSvg(backdropColor))}`;
  await image.decode();

  const canvas = new OffscreenCanvas(WIDTH, HEIGHT);
  canvas.getContext('2d')?.drawImage(image, 0, 0);
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg' }));
}
