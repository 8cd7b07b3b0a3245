import { BYTES_PER_MB } from '@orbquill/contracts/catalog'
import type { RemoteFile, SpeechModel } from '@orbquill/contracts/catalog'
import {
  PARAKEET_LANGUAGES,
  WHISPER_LANGUAGES,
  WHISPER_V3_LANGUAGES,
} from './languages'

// Pinned revisions, so that a publisher's update cannot invalidate a checksum.
const WHISPER_URL =
  'https://huggingface.co/ggerganov/whisper.cpp/resolve/5359861c739e955e79d9a303bcbc70fb988958b1'
const PARAKEET_URL =
  'https://huggingface.co/ggml-org/parakeet-GGUF/resolve/35156454d1a39de06863303dd209fd2bed6ee079'

const SILERO_VAD: RemoteFile = {
  url: 'https://huggingface.co/ggml-org/whisper-vad/resolve/9ffd54a1e1ee413ddf265af9913beaf518d1639b/ggml-silero-v6.2.0.bin',
  sha256: '2aa269b785eeb53a82983a20501ddf7c1d9c48e33ab63a41391ac6c9f7fb6987',
  sizeBytes: 885_098,
}

type ModelDefinition = Omit<SpeechModel, 'sizeMb' | 'voiceDetector'>

const MODEL_DEFINITIONS: ModelDefinition[] = [
  {
    id: 'micro',
    name: 'Micro',
    version: '1',
    family: 'whisper',
    tier: 'free',
    languages: WHISPER_LANGUAGES,
    ramMb: 130,
    speed: 5,
    accuracy: 2,
    isFastEnoughForKeyboard: true,
    url: `${WHISPER_URL}/ggml-tiny-q8_0.bin`,
    sha256: 'c2085835d3f50733e2ff6e4b41ae8a2b8d8110461e18821b09a15c40c42d1cca',
    sizeBytes: 43_537_433,
  },
  {
    id: 'mini',
    name: 'Mini',
    version: '1',
    family: 'whisper',
    tier: 'free',
    languages: WHISPER_LANGUAGES,
    ramMb: 200,
    speed: 4,
    accuracy: 3,
    isFastEnoughForKeyboard: true,
    url: `${WHISPER_URL}/ggml-base-q8_0.bin`,
    sha256: 'c577b9a86e7e048a0b7eada054f4dd79a56bbfa911fbdacf900ac5b567cbb7d9',
    sizeBytes: 81_768_585,
  },
  {
    id: 'ultra',
    name: 'Ultra',
    version: '1',
    family: 'parakeet',
    tier: 'free',
    languages: PARAKEET_LANGUAGES,
    ramMb: 600,
    speed: 4,
    accuracy: 4,
    isFastEnoughForKeyboard: true,
    url: `${PARAKEET_URL}/ggml-parakeet-tdt-0.6b-v3-q4_0.bin`,
    sha256: 'aa7fe2f5fb47d863ca23e8b1d490632d63a2599f515268b6d6bd656158dad45e',
    sizeBytes: 355_615_679,
  },
  {
    id: 'plus',
    name: 'Plus',
    version: '1',
    family: 'whisper',
    tier: 'premium',
    languages: WHISPER_LANGUAGES,
    ramMb: 500,
    speed: 2,
    accuracy: 4,
    isFastEnoughForKeyboard: false,
    url: `${WHISPER_URL}/ggml-small-q8_0.bin`,
    sha256: '49c8fb02b65e6049d5fa6c04f81f53b867b5ec9540406812c643f177317f779f',
    sizeBytes: 264_464_607,
  },
  {
    id: 'pro',
    name: 'Pro',
    version: '1',
    family: 'whisper',
    tier: 'premium',
    languages: WHISPER_V3_LANGUAGES,
    ramMb: 1100,
    speed: 1,
    accuracy: 5,
    isFastEnoughForKeyboard: false,
    url: `${WHISPER_URL}/ggml-large-v3-turbo-q5_0.bin`,
    sha256: '394221709cd5ad1f40c46e6031ca61bce88931e6e088c188294c6d5a55ffa7e2',
    sizeBytes: 574_041_195,
  },
  {
    id: 'max',
    name: 'Max',
    version: '1',
    family: 'parakeet',
    tier: 'premium',
    languages: PARAKEET_LANGUAGES,
    ramMb: 900,
    speed: 4,
    accuracy: 5,
    isFastEnoughForKeyboard: true,
    url: `${PARAKEET_URL}/ggml-parakeet-tdt-0.6b-v3-q8_0.bin`,
    sha256: '4d64e9e96c2792186d072fde0034df0ad670cf680a2f53069052ead827fd600e',
    sizeBytes: 668_757_119,
  },
]

export function createCatalogEntry(
  definition: ModelDefinition,
  voiceDetector: RemoteFile
): SpeechModel {
  const sizeMb = Math.round(definition.sizeBytes / BYTES_PER_MB)
  return { ...definition, sizeMb, voiceDetector }
}

export const SPEECH_MODELS = MODEL_DEFINITIONS.map((definition) =>
  createCatalogEntry(definition, SILERO_VAD)
)
