/** The server that served the page is the one it talks to. */
export async function serverUrl(): Promise<string | null> {
  return window.location.origin;
}
