import type { RemoteFile } from '@orbquill/contracts/catalog'
import type {
  LanguagePair,
  TranslationFiles,
} from '@orbquill/contracts/languagePacks'

export interface OpusRelease
  extends LanguagePair, TranslationFiles<Omit<RemoteFile, 'url'>> {
  /** Pinned, so that a publisher's update cannot invalidate a checksum. */
  revision: string
}

export const OPUS_RELEASES: OpusRelease[] = [
  {
    sourceLanguage: 'en',
    targetLanguage: 'fr',
    revision: '28726206f80896b90035bd99cccd5cc1e151f916',
    encoder: {
      sha256:
        '0a81bdba62f53223740a8c6c6f58e716eba8ea1f92dfa569caf27ed5e3b6a0f7',
      sizeBytes: 50_090_398,
    },
    decoder: {
      sha256:
        '333b244bce16023df04541c8cf9fd60aec9b0569da393c4b831d561897b0bda8',
      sizeBytes: 57_381_512,
    },
    sentencePieces: {
      sha256:
        '173e9f493a668fe396d599e28d414a201193094e6ffd7a4678e5aab0f6d3d838',
      sizeBytes: 778_395,
    },
    vocabulary: {
      sha256:
        'f2ba9c69ae20f96b8bd821239a9152be422394f980350b77907cffc183db5f2d',
      sizeBytes: 1_458_196,
    },
  },
  {
    sourceLanguage: 'fr',
    targetLanguage: 'en',
    revision: '6b166a182780e118c997879d0ad5be4b53671644',
    encoder: {
      sha256:
        'e727cb26ac6bf816394c49671af69c9ae5798868fed1e40849872415dffc1772',
      sizeBytes: 50_090_398,
    },
    decoder: {
      sha256:
        '73bc7ac8e29c42e6f212ebcc29a2991d3646a04aabb642c0036aa54b40e4e1a9',
      sizeBytes: 57_381_512,
    },
    sentencePieces: {
      sha256:
        '78d0e717c77053f1c4b856d8661d9cb87c64f083a35418c087b9146300e4f585',
      sizeBytes: 802_397,
    },
    vocabulary: {
      sha256:
        'f2ba9c69ae20f96b8bd821239a9152be422394f980350b77907cffc183db5f2d',
      sizeBytes: 1_458_196,
    },
  },
  {
    sourceLanguage: 'en',
    targetLanguage: 'de',
    revision: '1ca130c44c4c5441ef16d48aae521a424ab644f7',
    encoder: {
      sha256:
        '15834b45fabd2dfb8c6c029b3ca3e7289aeefd90ece798ce42bcf548d1bd3b8d',
      sizeBytes: 49_366_942,
    },
    decoder: {
      sha256:
        '8b46a825964cdd182fe47cc780f0fb87d357eae1f47cf20aa63c1c09be5b510c',
      sizeBytes: 56_652_404,
    },
    sentencePieces: {
      sha256:
        '678f2a1177d8389f67b66299762dcc4fc567e89b07e212ba91b0c56daecf47ce',
      sizeBytes: 768_489,
    },
    vocabulary: {
      sha256:
        'd5acea957b265a78554999144459c5e391e0df525864edc8287bc090290baa44',
      sizeBytes: 1_389_436,
    },
  },
  {
    sourceLanguage: 'de',
    targetLanguage: 'en',
    revision: '399dfd68706739fffd503f876093e455ae268a06',
    encoder: {
      sha256:
        '4cedda8f8c89b72a42b3c6cd1e7a27f2de24457093e3bf80cb3e46829641fcd8',
      sizeBytes: 49_366_942,
    },
    decoder: {
      sha256:
        '4712800584b2d77c2f9e620bf29523e2b20b62f65ade5011ee01780e2b0ea5d3',
      sizeBytes: 56_652_404,
    },
    sentencePieces: {
      sha256:
        'bbd1f495eea99c8e21ae086d9146e0fa7b096c3dfdd9ba07ab8b631889df5c9b',
      sizeBytes: 796_845,
    },
    vocabulary: {
      sha256:
        'd5acea957b265a78554999144459c5e391e0df525864edc8287bc090290baa44',
      sizeBytes: 1_389_436,
    },
  },
  {
    sourceLanguage: 'en',
    targetLanguage: 'es',
    revision: '4b002a4c7edd54a7ced58877258b87f7efd3f892',
    encoder: {
      sha256:
        '03434edd1147e6c49e22066e9dc5888235e99cc35a6711d1c4ea5b06455d5da9',
      sizeBytes: 52_899_742,
    },
    decoder: {
      sha256:
        '58ee5ddd6e22d1693d8722b90c1486afb93700a4376cf28fd74175052ad530ae',
      sizeBytes: 60_212_804,
    },
    sentencePieces: {
      sha256:
        '4dd547c24816a335e7b0b2e63376a8f1b3cbfc671eda5ab808dd44fdadaa8791',
      sizeBytes: 801_636,
    },
    vocabulary: {
      sha256:
        'b074b4cca0036ade5a39ea97faabd534e1015482c480fc2cb02c6481983eb163',
      sizeBytes: 1_720_044,
    },
  },
  {
    sourceLanguage: 'es',
    targetLanguage: 'en',
    revision: 'eadfd7c658a9d8929ac3b8e996b68a68e2c7d480',
    encoder: {
      sha256:
        'c01e70f8455efc350831aa2af7ed187b16829241f0018ba07d1ba643a391bc18',
      sizeBytes: 52_899_742,
    },
    decoder: {
      sha256:
        '4cd91ab30240d295ce907b5100826031838c672005e57e524d711122d75605fa',
      sizeBytes: 60_212_804,
    },
    sentencePieces: {
      sha256:
        'e236ee6d866b635c0142114f8647f39831f9d92534aa2aad75c942f6a78ad0e3',
      sizeBytes: 825_924,
    },
    vocabulary: {
      sha256:
        'b074b4cca0036ade5a39ea97faabd534e1015482c480fc2cb02c6481983eb163',
      sizeBytes: 1_720_044,
    },
  },
]
