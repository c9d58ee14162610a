/** One HTTP call with nothing tidied: `json` is stringified, `body` goes as it is. */
export async function call(server, route, {json, body, token, headers} = {}) {
  const [method, path] = route.split(' ');
  const response = await fetch(server.url + path, {
    method,
    body: body ?? JSON.stringify(json),
    headers: {
      'Content-Type': 'application/json',
      ...(token && {Authorization: `Bearer ${token}`}),
      ...headers,
    },
  });
  const text = await response.text();
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    body: text ? JSON.parse(text) : undefined,
  };
}

/** Matches an error reply. */
export const refusal = (status, code, message = /\w/) => ({
  status,
  body: {error: {code, message: expect.stringMatching(message)}},
});
