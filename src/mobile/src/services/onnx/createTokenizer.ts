import { Tokenizer as PieceTokenizer } from '@huggingface/tokenizers'
import Pbf from 'pbf'

const WORD_MARKER = '▁'
const UNKNOWN_PIECE = '<unk>'

// Field numbers of sentencepiece_model.proto.
const MODEL_PIECES_FIELD = 1
const PIECE_TEXT_FIELD = 1
const PIECE_SCORE_FIELD = 2
const PIECE_TYPE_FIELD = 3
const NORMAL_PIECE_TYPE = 1

interface Piece {
  text: string
  score: number
  type: number
}

export interface Tokenizer {
  /** Also the decoder's first input. */
  paddingTokenId: number
  endTokenId: number
  isKnownCharacter(character: string): boolean
  /** Ends with `endTokenId`. */
  encodeText(text: string): number[]
  decodeTokens(tokenIds: number[]): string
}

function readPieceField(field: number, piece: Piece, reader: Pbf): void {
  if (field === PIECE_TEXT_FIELD) piece.text = reader.readString()
  if (field === PIECE_SCORE_FIELD) piece.score = reader.readFloat()
  if (field === PIECE_TYPE_FIELD) piece.type = reader.readVarint()
}

/** Omits control pieces, so that a typed `</s>` stays text. */
function readNormalPieces(sentencePieceModel: Uint8Array): Piece[] {
  const reader = new Pbf(sentencePieceModel)
  return reader.readFields<Piece[]>((field, pieces) => {
    if (field !== MODEL_PIECES_FIELD) return
    const piece = { text: '', score: 0, type: NORMAL_PIECE_TYPE }
    reader.readMessage(readPieceField, piece)
    if (piece.type === NORMAL_PIECE_TYPE) pieces.push(piece)
  }, [])
}

function createPieceTokenizer(pieces: Piece[]): PieceTokenizer {
  const scoredPieces = pieces.map(({ text, score }) => [text, score])
  return new PieceTokenizer(
    {
      added_tokens: [],
      // Null selects NFKC. The model's own table needs Intl.Segmenter, which Hermes lacks.
      normalizer: { type: 'Precompiled', precompiled_charsmap: null },
      pre_tokenizer: {
        type: 'Sequence',
        pretokenizers: [
          { type: 'WhitespaceSplit' },
          {
            type: 'Metaspace',
            replacement: WORD_MARKER,
            prepend_scheme: 'always',
          },
        ],
      },
      model: {
        type: 'Unigram',
        unk_id: 0,
        vocab: [[UNKNOWN_PIECE, 0], ...scoredPieces],
      },
      post_processor: null,
      decoder: null,
    },
    {}
  )
}

/** Marian splits text by SentencePiece's scores, but numbers the pieces by its own vocabulary. */
export function createTokenizer(
  sentencePieceModel: Uint8Array,
  vocabularyJson: string
): Tokenizer {
  const pieceTokenizer = createPieceTokenizer(
    readNormalPieces(sentencePieceModel)
  )
  const vocabulary: Record<string, number> = JSON.parse(vocabularyJson)
  const tokenIdsByPiece = new Map(Object.entries(vocabulary))
  const piecesByTokenId: string[] = []
  tokenIdsByPiece.forEach(
    (tokenId, piece) => (piecesByTokenId[tokenId] = piece)
  )
  const endTokenId = vocabulary['</s>']
  const unknownTokenId = vocabulary[UNKNOWN_PIECE]

  function encodeText(text: string): number[] {
    return pieceTokenizer
      .tokenize(text)
      .map((piece) => tokenIdsByPiece.get(piece) ?? unknownTokenId)
      .concat(endTokenId)
  }

  return {
    paddingTokenId: vocabulary['<pad>'],
    endTokenId,
    encodeText,
    isKnownCharacter: (character) =>
      tokenIdsByPiece.has(character) ||
      !encodeText(character).includes(unknownTokenId),
    decodeTokens: (tokenIds) =>
      tokenIds
        .filter((tokenId) => tokenId !== unknownTokenId)
        .map((tokenId) => piecesByTokenId[tokenId])
        .join('')
        .split(WORD_MARKER)
        .filter((word) => word !== '')
        .join(' '),
  }
}
