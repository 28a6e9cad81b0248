/** The input is malformed, or uses a template that the reader does not support. */
export class GribError extends Error {}
