import { readFile } from 'node:fs/promises';

// A file is `{ name, bytes }`.

/** Taps `target`, and answers the picker that opens. */
export async function pickFile({ page, tap }, target, { name, bytes }) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(target)]);
  await chooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(bytes),
  });
}

/** Taps `target`, and gives the file that the page downloads. */
export async function downloadFile({ page, tap }, target) {
  const [download] = await Promise.all([page.waitForEvent('download'), tap(target)]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** Drags files from the disk onto the grid. The browser drops them only if the page accepts. */
export async function dropFiles({ context, page, pointIn }, paths) {
  const devTools = await context.newCDPSession(page);
  const data = { items: [], files: paths, dragOperationsMask: 1 };
  for (const type of ['dragEnter', 'dragOver', 'drop']) {
    await devTools.send('Input.dispatchDragEvent', { type, ...(await pointIn('grid')), data });
  }
}
