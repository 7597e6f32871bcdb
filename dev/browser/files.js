// The Cache API stands in for the phone's file system.
const openCache = () => caches.open('tickwell-files');

async function listPaths() {
  const requests = await (await openCache()).keys();
  return requests.map(request => new URL(request.url).pathname.slice(1));
}

export async function readFile(path) {
  return (await (await openCache()).match(`/${path}`))?.blob();
}

export async function writeFile(path, blob) {
  await (await openCache()).put(`/${path}`, new Response(blob));
}

export async function findFileUri(path) {
  const blob = await readFile(path);
  return blob ? URL.createObjectURL(blob) : null;
}

export async function importFile(sourceUri, path) {
  await writeFile(path, await (await fetch(sourceUri)).blob());
}

export async function listFileNames(directory) {
  const paths = await listPaths();
  return paths
    .filter(path => path.startsWith(`${directory}/`))
    .map(path => path.slice(directory.length + 1));
}

export async function deletePath(deletedPath) {
  const cache = await openCache();
  const paths = (await listPaths()).filter(path => `${path}/`.startsWith(`${deletedPath}/`));
  await Promise.all(paths.map(path => cache.delete(`/${path}`)));
}

export async function deleteTemporaryFile(uri) {
  URL.revokeObjectURL(uri);
}
