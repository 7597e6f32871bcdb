import { readFile, writeFile } from './files';

async function readResponse(response) {
  return { status: response.status, data: await response.json().catch(() => null) };
}

export async function uploadImage({ url, headers, fields, path }) {
  const body = new FormData();
  Object.entries(fields).forEach(([name, value]) => body.append(name, value));
  body.append('file', await readFile(path), 'photo.jpg');
  return readResponse(await fetch(url, { method: 'POST', headers, body }));
}

export async function downloadImage({ url, headers, path }) {
  const response = await fetch(url, { headers });
  if (response.headers.get('Content-Type') !== 'image/jpeg') {
    return readResponse(response);
  }
  await writeFile(path, await response.blob());
  return { status: 200, data: {} };
}
