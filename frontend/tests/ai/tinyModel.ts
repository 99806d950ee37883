const WIDTH = 32;
const [UINT32, INT32, FLOAT32, STRING, ARRAY] = [4, 5, 6, 8, 9];
const [NORMAL, UNKNOWN, CONTROL, BYTE] = [1, 2, 3, 6];

const uint32 = (value) => Buffer.from(Uint32Array.of(value).buffer);
const uint64 = (value) => Buffer.from(BigUint64Array.of(BigInt(value)).buffer);
const floats = (values) => Buffer.from(Float32Array.from(values).buffer);
const string = (text) => Buffer.concat([uint64(Buffer.byteLength(text)), Buffer.from(text)]);
const entry = (key, type, ...value) => Buffer.concat([string(key), uint32(type), ...value]);
const list = (key, type, items) => entry(key, ARRAY, uint32(type), uint64(items.length), ...items);
const aligned = (bytes) => Buffer.concat([bytes, Buffer.alloc(-bytes.length & 31)]);

/**
 * A real GGUF model of under 200 kB that ignores its prompt. Each reply is one token. It would rather
 * chat than give any of them, so it gives one only when a schema leaves it no better choice.
 */
export function tinyModel(replies: object[]) {
  const hex = (byte) => byte.toString(16).toUpperCase().padStart(2, '0');
  const tokens = [
    { text: '<unk>', type: UNKNOWN, liking: 0 },
    { text: '<s>', type: CONTROL, liking: 0 },
    { text: '</s>', type: CONTROL, liking: 2 },
    ...Array.from({ length: 256 }, (_, byte) => ({ text: `<0x${hex(byte)}>`, type: BYTE, liking: 0 })),
    { text: 'Happy to help!', type: NORMAL, liking: 3 },
    ...replies.map((reply) => ({ text: JSON.stringify(reply), type: NORMAL, liking: 1 })),
  ];
  const metadata = [
    entry('general.architecture', STRING, string('llama')),
    entry('llama.context_length', UINT32, uint32(4096)),
    entry('llama.embedding_length', UINT32, uint32(WIDTH)),
    entry('llama.feed_forward_length', UINT32, uint32(WIDTH)),
    entry('llama.block_count', UINT32, uint32(1)),
    entry('llama.attention.head_count', UINT32, uint32(1)),
    entry('llama.attention.layer_norm_rms_epsilon', FLOAT32, floats([1e-5])),
    entry('tokenizer.ggml.model', STRING, string('llama')),
    list(
      'tokenizer.ggml.tokens',
      STRING,
      tokens.map(({ text }) => string(text)),
    ),
    list(
      'tokenizer.ggml.token_type',
      INT32,
      tokens.map(({ type }) => uint32(type)),
    ),
  ];

  // The one layer is all zeros, so every token's score is the sum of its row in the output matrix.
  const tensor = (name, shape, valueAt) => ({
    name: `${name}.weight`,
    shape,
    data: floats(Array.from({ length: shape[0] * (shape[1] ?? 1) }, (_, index) => valueAt(index))),
  });
  const tensors = [
    tensor('token_embd', [WIDTH, tokens.length], () => 1),
    tensor('output', [WIDTH, tokens.length], (index) => tokens[Math.floor(index / WIDTH)].liking),
    ...['output_norm', 'blk.0.attn_norm', 'blk.0.ffn_norm'].map((name) => tensor(name, [WIDTH], () => 1)),
    ...['attn_q', 'attn_k', 'attn_v', 'attn_output', 'ffn_gate', 'ffn_up', 'ffn_down'].map((name) =>
      tensor(`blk.0.${name}`, [WIDTH, WIDTH], () => 0),
    ),
  ];
  let offset = 0;
  const directory = tensors.flatMap(({ name, shape, data }) => {
    const start = offset;
    offset += data.length;
    return [string(name), uint32(shape.length), ...shape.map(uint64), uint32(0), uint64(start)];
  });

  const header = [Buffer.from('GGUF'), uint32(3), uint64(tensors.length), uint64(metadata.length)];
  return Buffer.concat([
    aligned(Buffer.concat([...header, ...metadata, ...directory])),
    ...tensors.map(({ data }) => data),
  ]);
}
