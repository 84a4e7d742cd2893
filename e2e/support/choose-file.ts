import { pressButton } from './actions';

/** Presses a button that opens the document picker, and picks a file with `content`. */
export async function chooseFile(page, buttonName, fileName, content) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  const file = {
    name: fileName,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  };
  await (await fileChooser).setFiles(file);
}
