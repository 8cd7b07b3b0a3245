import { mkdirSync, statfsSync } from 'node:fs'
import { totalmem } from 'node:os'
import { join } from 'node:path'
import type { Cipher, CipherOptions } from '@/services/Cipher'
import type { PdfRenderer } from '@/services/PdfRenderer'
import type { Transcriber } from '@/services/Transcriber'
import type { LocalTranslationModel, Translator } from '@/services/Translator'
import { createNodeFileStore } from '../node/createNodeFileStore'
import { nodeCipher } from '../node/nodeCipher'
import { openNodeDatabase } from '../node/openNodeDatabase'
import { renderChromiumPdf } from '../node/renderChromiumPdf'

export interface HostOptions {
  backendUrl: string
  translator: Translator
  transcriber: Transcriber
}

export interface ObjectHandle {
  objectId: number
  methodNames: string[]
}

export interface HostFunctions {
  getEnvironment(): {
    backendUrl: string
    dataDirectory: string
    totalMemoryBytes: number
    database: ObjectHandle
    fileStore: ObjectHandle
  }
  getFreeStorageBytes(): number
  getProcessCpuSeconds(): number
  loadRecognizer(
    ...parameters: Parameters<Transcriber['loadRecognizer']>
  ): Promise<ObjectHandle>
  loadVoiceDetector(path: string): Promise<ObjectHandle>
  loadTranslationModel(model: LocalTranslationModel): Promise<ObjectHandle>
  generateRandomBase64: Cipher['generateRandomBase64']
  createEncryptor(options: CipherOptions): Promise<ObjectHandle>
  createDecryptor(options: CipherOptions): Promise<ObjectHandle>
  renderPdf: PdfRenderer['renderPdf']
  callMethod(
    objectId: number,
    methodName: string,
    parameters: unknown[]
  ): unknown
}

type HostObject = Record<
  string,
  ((...parameters: unknown[]) => unknown) | undefined
>

/** The host's resources for one launch of the app. */
export function openHostSession(
  dataDirectory: string,
  { backendUrl, transcriber, translator }: HostOptions
): { functions: HostFunctions; close(): Promise<void> } {
  mkdirSync(dataDirectory, { recursive: true })
  const database = openNodeDatabase(join(dataDirectory, 'orbquill.sqlite'))
  const objects = new Map<number, HostObject>()
  let nextObjectId = 0

  function exposeObject(object: object): ObjectHandle {
    objects.set(nextObjectId, object as HostObject)
    return { objectId: nextObjectId++, methodNames: Object.keys(object) }
  }

  return {
    functions: {
      getEnvironment: () => ({
        backendUrl,
        dataDirectory,
        totalMemoryBytes: totalmem(),
        database: exposeObject(database),
        fileStore: exposeObject(createNodeFileStore(dataDirectory)),
      }),
      getFreeStorageBytes() {
        const { bavail, bsize } = statfsSync(dataDirectory)
        return bavail * bsize
      },
      getProcessCpuSeconds() {
        const { user, system } = process.cpuUsage()
        return (user + system) / 1e6
      },
      loadRecognizer: async (...parameters) =>
        exposeObject(await transcriber.loadRecognizer(...parameters)),
      loadVoiceDetector: async (path) =>
        exposeObject(await transcriber.loadVoiceDetector(path)),
      loadTranslationModel: async (model) =>
        exposeObject(await translator.loadModel(model)),
      generateRandomBase64: nodeCipher.generateRandomBase64,
      createEncryptor: async (options) =>
        exposeObject(await nodeCipher.createEncryptor(options)),
      createDecryptor: async (options) =>
        exposeObject(await nodeCipher.createDecryptor(options)),
      renderPdf: renderChromiumPdf,
      callMethod(objectId, methodName, parameters) {
        const method = objects.get(objectId)?.[methodName]
        if (!method)
          throw new Error(`object ${objectId} has no method ${methodName}`)
        if (methodName === 'release') objects.delete(objectId)
        return method(...parameters)
      },
    },
    async close() {
      database.close()
      await Promise.allSettled(
        [...objects.values()].map((object) => object.release?.())
      )
    },
  }
}
