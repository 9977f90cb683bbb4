/** A response that stays pending until the test resolves it. */
export function createDeferredResponse<Body>() {
  let resolve: (body: Body) => void = () => undefined;
  const promise = new Promise<Body>(resolvePromise => (resolve = resolvePromise));
  return { promise, resolve };
}
