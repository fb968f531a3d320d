"""Step 1: renders training lines and stores the frozen recognizer's features for them."""

import argparse
import functools
import multiprocessing
import os
import random
from pathlib import Path

os.environ["ORT_DISABLE_TELEMETRY"] = "1"

import numpy as np
import onnx
import onnxruntime

from graphs import append_features, load_recognizer_graph
from rendering import render_line
from texts import create_word_generator

SHARD_COUNT = 90
LINES_PER_SHARD = 1000
# (width, height) by shard. The reader's first pass uses a height of 32 and its second 48.
LINE_SIZES = [
    (256, 32),
    (128, 32),
    (256, 48),
    (384, 32),
    (256, 32),
    (80, 32),
    (160, 48),
    (256, 32),
    (192, 32),
]


@functools.cache
def load_generators(system_root):
    graph = load_recognizer_graph()
    model = graph.build_model({append_features(graph): onnx.TensorProto.FLOAT})
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = 1
    session = onnxruntime.InferenceSession(model.SerializeToString(), options)
    return session, create_word_generator(system_root)


def write_shard(system_root, work_directory, shard_index):
    """The shard's index is its seed, so the result does not depend on the process count."""
    session, generate_word = load_generators(system_root)
    rng = random.Random(shard_index)
    size = LINE_SIZES[shard_index % len(LINE_SIZES)]
    lines = [render_line(rng, generate_word, system_root, *size) for _ in range(LINES_PER_SHARD)]
    features = [session.run(None, {"x": pixels[None, None]})[0][0] for pixels, _ in lines]
    np.savez(
        work_directory / f"shard_{shard_index:03}.npz",
        features=np.array(features, np.float16),
        labels=[label for _, label in lines],
    )


def main():
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("work_directory", type=Path)
    parser.add_argument(
        "--system-root", type=Path, default=Path("/"), help="where the Debian packages are unpacked"
    )
    parser.add_argument("--process-count", type=int, default=2)
    arguments = parser.parse_args()
    arguments.work_directory.mkdir(parents=True, exist_ok=True)
    write = functools.partial(write_shard, arguments.system_root, arguments.work_directory)
    with multiprocessing.Pool(arguments.process_count) as pool:
        pool.map(write, range(SHARD_COUNT), chunksize=1)


if __name__ == "__main__":
    main()
