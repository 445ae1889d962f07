const UNSTORABLE = /\p{Surrogate}|\p{Cc}/gu;

/** Makes text from Android fit a field of the API, so that one odd name cannot get a request refused. */
export function fitText(value: string, max: number): string {
  return [...value.replace(UNSTORABLE, ' ').trim()].slice(0, max).join('').trim();
}
