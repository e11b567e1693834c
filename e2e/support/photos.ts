import type { Page } from '@playwright/test';

import { pressButton } from './actions';
import type { ApiUser } from './ApiUser';

const RING_SVG = `
  <svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200" viewBox="0 0 90 120">
    <radialGradient id="velvet"><stop stop-color="#33465E"/><stop offset="1" stop-color="#101826"/></radialGradient>
    <linearGradient id="gold" x2="1" y2="1"><stop stop-color="#FBE9B0"/><stop offset=".5" stop-color="#C8962F"/><stop offset="1" stop-color="#F1D384"/></linearGradient>
    <rect width="90" height="120" fill="url(#velvet)"/>
    <circle cx="45" cy="68" r="21" fill="none" stroke="url(#gold)" stroke-width="4.5"/>
    <path d="M39 30h12l5 6-11 12-11-12z" fill="#EAF4FF"/>
    <path d="M34 36h22M39 30l2 6 4-6 4 6 2-6M41 36l4 12 4-12" fill="none" stroke="#9DB8D6" stroke-width=".4"/>
  </svg>`;

/** Returns a 900 by 1200 JPEG of a ring. */
async function drawPhoto(page: Page) {
  const dataUrl = await page.evaluate(async svg => {
    const image = new Image();
    image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
    await image.decode();
    const { width, height } = image;
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    canvas.getContext('2d')!.drawImage(image, 0, 0);
    return canvas.toDataURL('image/jpeg');
  }, RING_SVG);
  return Buffer.from(dataUrl.split(',')[1]!, 'base64');
}

/** Picks a photo from the gallery in the open item form. */
export async function attachPhoto(page: Page) {
  const buffer = await drawPhoto(page);
  await pressButton(page, 'Add photo');
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Choose from gallery'),
  ]);
  await fileChooser.setFiles({ name: 'ring.jpg', mimeType: 'image/jpeg', buffer });
}

/** Gives items a photo through the API, as another phone would. */
export async function uploadPhotos(page: Page, user: ApiUser, items: { id: string }[]) {
  const file = { name: 'ring.jpg', mimeType: 'image/jpeg', buffer: await drawPhoto(page) };
  for (const { id } of items) {
    await page.request.post(`${user.apiUrl}/items/${id}/photo`, {
      headers: { Authorization: `Bearer ${user.token}` },
      multipart: { file },
      failOnStatusCode: true,
    });
  }
}
