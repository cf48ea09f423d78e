import sharp from 'sharp';
import { expect, it } from 'vitest';
import { describeWith } from '../support/prerequisites';
import { renderSign } from '../support/renderSign';
import { fakeMedia } from './fakeMedia';
import { openPhone, tap } from './harness';

const scannedText = page => page.getByLabel('Scanned text').inputValue();

async function choosePhoto(page, buffer) {
  const picker = page.waitForEvent('filechooser');
  await tap(page, 'Choose a photo');
  await (
    await picker
  ).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

describeWith(['chromium', 'pip'], 'Scan in a browser', () => {
  it('acceptance 6: reads and translates a sign that the camera sees', async () => {
    const sign = await renderSign(['El museo está cerrado hoy'], {
      width: 960,
      height: 1280,
    });
    const page = await openPhone({ args: fakeMedia('video', sign) });
    await tap(page, 'Scan', 'tab');
    await tap(page, 'Take photo');
    expect(await scannedText(page)).toBe('El museo está cerrado hoy');
    expect(await page.getByTestId('result').innerText()).toMatch(/museum/i);

    await page.getByLabel('Scanned text').fill('La farmacia está abierta hoy');
    expect(await page.getByTestId('result').innerText()).toMatch(/open/i);
    await tap(page, 'Saved', 'tab');
    await tap(page, 'History', 'radio');
    await expect
      .poll(() => page.getByText('Spanish → English · Scan').count())
      .toBe(1);
  });

  it('with no camera, takes a broken file, a blank photo and one that EXIF turns', async () => {
    const page = await openPhone();
    await tap(page, 'Scan', 'tab');
    await page.getByText(/No camera|needs the camera/).waitFor();
    await choosePhoto(page, Buffer.from('not a picture'));
    await page.getByText("Couldn't open that photo").waitFor();

    await choosePhoto(
      page,
      await renderSign(['.'], { ink: '#999999', paper: '#999999' }),
    );
    await page
      .getByText('No text found — try closer or better light')
      .waitFor();
    await tap(page, 'Retake');

    const sideways = await sharp(await renderSign(['Boat trips start here']))
      .rotate(270)
      .withMetadata({ orientation: 6 })
      .toBuffer();
    await choosePhoto(page, sideways);
    expect(await scannedText(page)).toBe('Boat trips start here');
  });
});
