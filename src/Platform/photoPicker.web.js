import { PHOTO } from '#core/therapists.js';
import { therapists } from '../Strings/therapists.js';

/** Several times what a camera writes. It is cropped here, so only a small square is sent. */
const MOST_MEGABYTES = 50;

/** @returns {Promise<File | undefined>} */
function chooseFile() {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/jpeg,image/png,image/webp';
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

/** @param {ImageBitmap} picture */
function centreSquare(picture) {
  const { width, height } = picture;
  const side = Math.min(width, height);
  const canvas = document.createElement('canvas');
  canvas.width = canvas.height = PHOTO.side;
  const pen = /** @type {CanvasRenderingContext2D} */ (canvas.getContext('2d'));
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, PHOTO.side, PHOTO.side);
  pen.imageSmoothingQuality = 'high';
  const [left, top] = [(width - side) / 2, (height - side) / 2];
  pen.drawImage(picture, left, top, side, side, 0, 0, PHOTO.side, PHOTO.side);
  picture.close();
  return canvas.toDataURL('image/jpeg', 0.92).split(',')[1];
}

/** @type {typeof import('./photoPicker.js').pickPhoto} */
export async function pickPhoto() {
  const file = await chooseFile();
  if (!file) return null;
  if (file.size > MOST_MEGABYTES * 2 ** 20) {
    throw new Error(therapists.photo.tooLarge(MOST_MEGABYTES));
  }
  const picture = await createImageBitmap(file).catch((cause) => {
    throw new Error(therapists.photo.unreadable, { cause });
  });
  return centreSquare(picture);
}
