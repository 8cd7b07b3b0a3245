import type { Host } from './connectToHost'
import type { ObjectHandle } from './openHostSession'

/** An object whose methods call those of an object in the host. */
export function createRemoteObject<Remote>(
  host: Host,
  { objectId, methodNames }: ObjectHandle
): Remote {
  const methods = methodNames.map((methodName) => [
    methodName,
    // MessagePack would turn an omitted optional parameter into null.
    (...parameters: unknown[]) =>
      host.callMethod(
        objectId,
        methodName,
        parameters.filter((parameter) => parameter !== undefined)
      ),
  ])
  return Object.fromEntries(methods)
}
