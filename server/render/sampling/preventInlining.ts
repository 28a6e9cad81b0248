/**
 * Wraps a pixel loop so that V8 compiles it on its own. Inlined into a per-task closure, a loop no longer treats
 * its module's row buffers as constants, and runs up to three times slower. V8 does not inline through a Proxy.
 */
export function preventInlining<Loop extends (...parameters: never[]) => unknown>(loop: Loop): Loop {
  return new Proxy(loop, {});
}
