import { readFileSync } from 'node:fs'
import { readLicenseText } from './notice'
import type { Notice } from './notice'

/** A component that npm does not know about. `license` is an SPDX identifier. */
type Credit = [name: string, author: string, license: string, url: string]

const MODEL_CREDITS: Credit[] = [
  ['Whisper', 'OpenAI', 'MIT', 'https://github.com/openai/whisper'],
  [
    'Parakeet',
    'NVIDIA',
    'CC-BY-4.0',
    'https://huggingface.co/nvidia/parakeet-tdt-0.6b-v3',
  ],
  [
    'Silero VAD',
    'Silero Team',
    'MIT',
    'https://github.com/snakers4/silero-vad',
  ],
  [
    'Opus-MT',
    'University of Helsinki',
    'CC-BY-4.0',
    'https://github.com/Helsinki-NLP/Opus-MT',
  ],
]

const NATIVE_CREDITS: Credit[] = [
  [
    'whisper.cpp',
    'The ggml authors',
    'MIT',
    'https://github.com/ggml-org/whisper.cpp',
  ],
  [
    'ONNX Runtime',
    'Microsoft Corporation',
    'MIT',
    'https://github.com/microsoft/onnxruntime',
  ],
  [
    'QuickJS',
    'Fabrice Bellard and Charlie Gordon',
    'MIT',
    'https://github.com/bellard/quickjs',
  ],
  [
    'Hermes',
    'Meta Platforms, Inc. and affiliates',
    'MIT',
    'https://github.com/facebook/hermes',
  ],
  [
    'OpenSSL',
    'The OpenSSL Project Authors',
    'Apache-2.0',
    'https://www.openssl.org',
  ],
  [
    'Kotlin and kotlinx',
    'JetBrains s.r.o. and contributors',
    'Apache-2.0',
    'https://kotlinlang.org',
  ],
  [
    'AndroidX',
    'The Android Open Source Project',
    'Apache-2.0',
    'https://developer.android.com/jetpack/androidx',
  ],
]

function createNotice([name, author, license, url]: Credit): Notice {
  return {
    name,
    summary: `${author} · ${license}`,
    text: [`Copyright (c) ${author}`, url, readLicenseText(license)].join(
      '\n\n'
    ),
  }
}

export function listDataNotices(): Notice[] {
  const modelNotices = MODEL_CREDITS.map(createNotice).map((notice) => ({
    ...notice,
    text: `Orbquill uses a copy that was converted to run on phones.\n\n${notice.text}`,
  }))
  const keyboardUrl = new URL(
    '../../src/keyboard/resources/LICENSES.md',
    import.meta.url
  )
  return [
    ...modelNotices,
    {
      name: 'CMU Sphinx, SCOWL, wordfreq…',
      summary: 'BSD · CC-BY-SA-4.0 · MIT · MPL…',
      text: readFileSync(keyboardUrl, 'utf8'),
    },
  ]
}

export function listNativeNotices(): Notice[] {
  return [
    ...NATIVE_CREDITS.map(createNotice),
    {
      name: 'SQLite',
      summary: 'Public domain',
      text: 'SQLite’s authors have dedicated it to the public domain.\n\nhttps://www.sqlite.org/copyright.html',
    },
    {
      name: 'Play Billing Library',
      summary: 'Google LLC · Android SDK License',
      text: 'Copyright (c) Google LLC\n\nhttps://developer.android.com/studio/terms',
    },
  ]
}
