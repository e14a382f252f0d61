import assert from 'node:assert/strict';
import { mkdirSync, writeFileSync } from 'node:fs';

import { chooseAnswer, identifyQuestion, testInPreview } from './support';
import { dismissBadges } from '../../tools/preview/learner-actions';

async function readPng(preview, uri) {
  return preview.page.evaluate(`(async () => {
    const image = await createImageBitmap(await (await fetch(${JSON.stringify(uri)})).blob());
    const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
    context.drawImage(image, 0, 0);
    const { data } = context.getImageData(0, 0, image.width, image.height);
    const isOpaque = data.every((value, index) => index % 4 !== 3 || value === 255);
    return { width: image.width, height: image.height, isOpaque, corner: [...data.slice(0, 3)] };
  })()`);
}

testInPreview(
  'a whole Mock Test, reloaded half-way, scores 18/25 and shares a light, opaque image',
  async (preview) => {
    await preview.tap(/^Mock Test/);
    await preview.tap('Start test');
    for (let number = 1; number <= 25; number += 1) {
      if (number === 13) {
        await preview.page.reload();
        await preview.findText(/ left · 12 of 25 answered$/).waitFor();
        await preview.tap('Resume');
      }
      await preview.findText(`Question ${number} of 25`).waitFor();
      const question = await identifyQuestion(preview);
      if (number <= 18) await chooseAnswer(preview, question, question.correct);
      await preview.tap(number < 25 ? 'Next' : 'Finish');
    }
    await preview.tap('Submit test');
    await dismissBadges(preview);
    await preview.find('heading', 'Score 18/25').waitFor();

    await preview.tap('Share');

    const uri = await (
      await preview.page.waitForFunction('preview.shareSheet.sharedUris[0]')
    ).jsonValue();
    mkdirSync('artifacts', { recursive: true });
    writeFileSync('artifacts/share-image.png', Buffer.from(uri.split(',')[1], 'base64'));
    assert.deepEqual(await readPng(preview, uri), {
      width: 1080,
      height: 1350,
      isOpaque: true,
      corner: [0x14, 0x21, 0x3d],
    });
  },
  { colorScheme: 'dark', deviceScaleFactor: 3 },
);
