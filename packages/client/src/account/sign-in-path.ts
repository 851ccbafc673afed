// A double slash, a backslash or whitespace could make a browser read the path as another site.
const LOCAL_PATH = /^(?![^?#]*\/\/)\/(?!sign-in)[^\s\\]*$/

/** Builds the address of Sign In, which returns to `returnPath` afterwards. */
export function buildSignInPath(returnPath: string): string {
  return `/sign-in?next=${encodeURIComponent(returnPath)}`
}

/** Reads the `next` parameter of Sign In. Anything but a path in the app gives Home. */
export function parseReturnPath(next: unknown): string {
  return typeof next === 'string' && LOCAL_PATH.test(next) ? next : '/'
}
