import Pbf from 'pbf'

const IR_VERSION = 11
const OPSET_VERSIONS = { '': 23, 'com.microsoft': 1 }
export const DATA_TYPES = { float32: 1, uint8: 2, int64: 7, bool: 9 }
const ATTRIBUTE_TYPES = { float: 1, int: 2, ints: 7 }

type DataType = keyof typeof DATA_TYPES
type Attributes = Record<string, number | number[]>
/** A string names a dimension that varies. */
type Shape = (number | string)[]
/** A protobuf message as pairs of field number and value. The numbers are those of onnx.proto. */
type Message = [number, FieldValue][]
type FieldValue = number | { float: number } | string | Uint8Array | Message

/** Methods take and return the names of values in the graph. */
export interface GraphBuilder {
  addInput(name: string, type: DataType, shape: Shape): string
  addOutput(name: string, value: string): void
  addConstant(type: DataType, data: ArrayBufferView, shape: number[]): string
  /** An int64 scalar or vector. */
  addIntegers(values: number | number[]): string
  /** `operator` is `Name`, or `Name@domain` outside the default domain. */
  addNode(operator: string, inputs: string[], attributes?: Attributes): string
  encodeModel(): Uint8Array
}

function writeMessage(message: Message, writer: Pbf): void {
  for (const [field, value] of message) {
    if (typeof value === 'number') writer.writeVarintField(field, value)
    else if (typeof value === 'string') writer.writeStringField(field, value)
    else if (value instanceof Uint8Array) writer.writeBytesField(field, value)
    else if (Array.isArray(value))
      writer.writeMessage(field, writeMessage, value)
    else writer.writeFloatField(field, value.float)
  }
}

function repeatField(field: number, values: FieldValue[]): Message {
  return values.map((value) => [field, value])
}

// prettier-ignore
function createAttribute([name, value]: [string, number | number[]]): Message {
  if (Array.isArray(value)) return [[1, name], ...repeatField(8, value), [20, ATTRIBUTE_TYPES.ints]]
  if (Number.isInteger(value)) return [[1, name], [3, value], [20, ATTRIBUTE_TYPES.int]]
  return [[1, name], [2, { float: value }], [20, ATTRIBUTE_TYPES.float]]
}

// prettier-ignore
function createValueInfo(name: string, type: DataType, shape?: Shape): Message {
  const tensorType: Message = [[1, DATA_TYPES[type]]]
  if (shape) {
    const dimensions = shape.map((size): Message => [[typeof size === 'number' ? 1 : 2, size]])
    tensorType.push([2, repeatField(1, dimensions)])
  }
  return [[1, name], [2, [[1, tensorType]]]]
}

export function createGraphBuilder(graphName: string): GraphBuilder {
  const graph: Message = [[2, graphName]]

  function addConstant(
    type: DataType,
    data: ArrayBufferView,
    shape: number[]
  ): string {
    const name = `constant_${graph.length}`
    const bytes = new Uint8Array(data.buffer, data.byteOffset, data.byteLength)
    const tensor: Message = repeatField(1, shape)
    tensor.push([2, DATA_TYPES[type]], [8, name], [9, bytes])
    graph.push([5, tensor])
    return name
  }

  function addNode(
    operator: string,
    inputs: string[],
    attributes: Attributes = {},
    outputName = `value_${graph.length}`
  ): string {
    const [operatorType, domain = ''] = operator.split('@')
    const node: Message = repeatField(1, inputs)
    node.push([2, outputName], [4, operatorType], [7, domain])
    node.push(
      ...repeatField(5, Object.entries(attributes).map(createAttribute))
    )
    graph.push([1, node])
    return outputName
  }

  return {
    addConstant,
    addNode,
    addInput(name, type, shape) {
      graph.push([11, createValueInfo(name, type, shape)])
      return name
    },
    addOutput(name, value) {
      addNode('Identity', [value], {}, name)
      graph.push([12, createValueInfo(name, 'float32')])
    },
    addIntegers: (values) =>
      addConstant(
        'int64',
        new BigInt64Array([values].flat().map(BigInt)),
        Array.isArray(values) ? [values.length] : []
      ),
    encodeModel() {
      const opsets = Object.entries(OPSET_VERSIONS).map(
        ([domain, version]): Message => [
          [1, domain],
          [2, version],
        ]
      )
      const writer = new Pbf()
      writeMessage(
        [[1, IR_VERSION], [7, graph], ...repeatField(8, opsets)],
        writer
      )
      return writer.finish()
    },
  }
}
