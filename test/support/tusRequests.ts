export const buildTusHeaders = (user, offset = 0) => ({
  authorization: `Bearer ${user.token}`,
  'tus-resumable': '1.0.0',
  'upload-offset': String(offset),
  'content-type': 'application/offset+octet-stream',
});

/** Creates a video and returns its id and absolute tus URL. */
export async function createUpload(stack, user, sizeBytes, details = {}) {
  const {id, uploadUrl} = await stack.callApi(user, 'POST', '/videos', {kind: 'highlight', sport: 'soccer', caption: '', sizeBytes, ...details});
  return {id, url: stack.context.settings.PUBLIC_URL + uploadUrl};
}

export const sendChunk = (url, user, offset, body) => fetch(url, {method: 'PATCH', headers: buildTusHeaders(user, offset), body});

export async function readOffset(url, user) {
  const response = await fetch(url, {method: 'HEAD', headers: buildTusHeaders(user)});
  return Number.parseInt(response.headers.get('upload-offset'));
}

/** Uploads `content` in one request and returns the video's id. */
export async function uploadClip(stack, user, content, details = {}) {
  const {id, url} = await createUpload(stack, user, content.length, details);
  const {status} = await sendChunk(url, user, 0, content);
  if (status !== 204) throw new Error(`PATCH ${url} returned ${status}`);
  return id;
}
