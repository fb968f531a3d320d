import {fileURLToPath} from 'node:url';
import {InferenceSession, Tensor} from 'onnxruntime-node';

type ModelName = 'detector' | 'recognizer';

// Input shapes rarely repeat, so planned allocations would not be reused.
const COMMON_OPTIONS = {enableMemPattern: false, logSeverityLevel: 3} as const;
const SESSION_OPTIONS: Record<ModelName, InferenceSession.SessionOptions> = {
  detector: {
    ...COMMON_OPTIONS,
    // The other worker is idle until the lines are found.
    intraOpNumThreads: 2,
    extra: {session: {intra_op: {allow_spinning: '0'}}},
  },
  // A text line is too small to divide among threads, so workers take whole lines instead.
  recognizer: {...COMMON_OPTIONS, intraOpNumThreads: 1},
};

const sessions: Partial<Record<ModelName, Promise<InferenceSession>>> = {};

export async function runModel(
  name: ModelName,
  pixels: Float32Array,
  width: number,
): Promise<InferenceSession.ReturnType> {
  const session = await (sessions[name] ??= InferenceSession.create(
    fileURLToPath(new URL(`../models/${name}.onnx`, import.meta.url)),
    SESSION_OPTIONS[name],
  ));
  return session.run({x: new Tensor('float32', pixels, [1, 1, pixels.length / width, width])});
}
