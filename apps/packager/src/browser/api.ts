/** The server refused a request. `message` is written for users. */
export class ApiError extends Error {}

/** Paths are relative, so that each request carries the token in the page's address. */
export async function callApi<Result>(
  method: 'GET' | 'POST' | 'DELETE',
  path: string,
  body?: unknown,
): Promise<Result> {
  const response = await fetch(`api/${path}`, { method, body: JSON.stringify(body) });
  if (!response.ok) throw new ApiError(await response.text());
  return response.json();
}
