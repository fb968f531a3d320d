import {fileURLToPath} from 'node:url';
import {InferenceSession, Tensor} from 'onnxruntime-node';

type ModelName = 'detector' | 'recognizer';

const SESSION_OPTIONS: InferenceSession.SessionOptions = {
  // A text line is too small to divide among threads, so workers take whole lines instead.
  intraOpNumThreads: 1,
  // Input shapes rarely repeat, so planned allocations would not be reused.
  enableMemPattern: false,
  logSeverityLevel: 3,
};

const sessions: Partial<Record<ModelName, Promise<InferenceSession>>> = {};

export async function runModel(
  name: ModelName,
  pixels: Float32Array,
  width: number,
): Promise<InferenceSession.ReturnType> {
  const session = await (sessions[name] ??= InferenceSession.create(
    fileURLToPath(new URL(`../models/${name}.onnx`, import.meta.url)),
    SESSION_OPTIONS,
  ));
  return session.run({x: new Tensor('float32', pixels, [1, 1, pixels.length / width, width])});
}
