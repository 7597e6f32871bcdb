// A file chooser stands in for both the camera and the gallery.
import limits from '../../src/domain/limits.json';

async function scaleImage(file) {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, limits.MAX_PHOTO_EDGE / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(
    Math.ceil(image.width * scale),
    Math.ceil(image.height * scale),
  );
  canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, canvas.height);
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 }));
}

function chooseFiles(multiple) {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    multiple,
  });
  return new Promise(resolve => {
    input.onchange = () => resolve([...input.files]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export async function pickImages({ source, maxCount }) {
  const files = await chooseFiles(source === 'gallery');
  return { uris: await Promise.all(files.slice(0, maxCount).map(scaleImage)) };
}
