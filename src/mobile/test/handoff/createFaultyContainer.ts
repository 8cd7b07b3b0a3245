import type { SharedContainer } from '@/services/SharedContainer'
import { createEmitter } from '@/utils/createEmitter'

export type FaultyContainer = ReturnType<typeof createFaultyContainer>

/** The container between the keyboard and the app, with the means to disturb it. */
export function createFaultyContainer() {
  const documents: Record<string, string> = {}
  const history: Record<string, string[]> = {}
  const notifications = createEmitter<string>()
  let mutedUntilMs = 0

  function sendNotification(name: string) {
    if (Date.now() >= mutedUntilMs) notifications.emit(name)
  }

  function writeDocument(name: string, content: string) {
    documents[name] = content
    history[name] ??= []
    history[name].push(content)
    sendNotification(name)
  }

  const appService: SharedContainer = {
    readDocument: async (name) => documents[name] ?? null,
    writeDocument: async (name, content) => writeDocument(name, content),
    deleteDocument: async (name) => void delete documents[name],
    reloadWidgets() {},
    subscribe: (name, listener) =>
      notifications.subscribe((changedName) => {
        if (changedName === name) listener()
      }),
  }

  return {
    documents,
    /** Everything that was ever written, by document name. */
    history,
    notifications,
    appService,
    writeDocument,
    getContent: () => Object.values(documents).join('\n'),
    dropNotifications(durationMs: number) {
      mutedUntilMs = Date.now() + durationMs
    },
    /** Writes the version from `age` writes ago again. Zero duplicates the latest. */
    replayDocument(name: string, age: number) {
      const content = history[name]?.at(-1 - age)
      if (content !== undefined) writeDocument(name, content)
    },
    corruptDocument(name: string) {
      documents[name] = '{"version":1,"heartbeatAt":'
      sendNotification(name)
    },
  }
}
