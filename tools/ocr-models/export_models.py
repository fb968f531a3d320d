"""Step 3: writes the detector, the recognizer with its Japanese head, and the character list."""

import argparse
from pathlib import Path

import numpy as np
import onnx
import torch
from onnx import helper, numpy_helper

from graphs import (
    REPOSITORY_DIRECTORY,
    append_features,
    build_detector,
    list_upstream_classes,
    load_recognizer_graph,
)
from head import JapaneseHead
from texts import list_characters

DEFAULT_OUTPUT_DIRECTORY = REPOSITORY_DIRECTORY / "backend/reader/models"
MIN_HALF_PRECISION_SIZE = 4096
UPSTREAM_WEIGHT = 10
BLANK_PRIOR = 0.4  # Greedy decoding drops a character whose probability is spread over frames.


def append_upstream_support(graph, characters):
    """Returns a factor per class that favors the character that upstream's output layer reads.

    That layer lacks kana, but it was trained on real photos and reads blurred digits better.
    """
    upstream_indexes = {character: index for index, character in enumerate(list_upstream_classes())}
    indexes = np.array(
        [0, *(upstream_indexes.get(character.strip(), 0) for character in characters)]
    )
    weights = np.where(indexes > 0, UPSTREAM_WEIGHT, 0).astype(np.float32)
    priors = np.array([BLANK_PRIOR] + [1] * len(characters), np.float32)
    probabilities = graph.append_node("Gather", ["softmax_11.tmp_0", indexes], axis=2)
    squares = graph.append_node("Mul", [probabilities, probabilities])
    return graph.append_node("Add", [graph.append_node("Mul", [squares, weights]), priors])


def build_recognizer(head, characters):
    """The outputs hold only each frame's best class, which spares JavaScript the search."""
    graph = load_recognizer_graph()
    logits = head.append_to_graph(graph, append_features(graph))
    head_probabilities = graph.append_node("Softmax", [logits], axis=2)
    support = append_upstream_support(graph, characters)
    scores = graph.append_node("Mul", [head_probabilities, support])
    probabilities = graph.append_node(
        "Div", [scores, graph.append_node("ReduceSum", [scores, [2]])]
    )
    graph.append_node("ArgMax", [probabilities], "classes", axis=2, keepdims=0)
    graph.append_node("ReduceMax", [probabilities], "probabilities", axes=[2], keepdims=0)
    return graph.build_model(
        {"classes": onnx.TensorProto.INT64, "probabilities": onnx.TensorProto.FLOAT}
    )


def save_model(model, path):
    """Stores large weights as float16. ONNX Runtime folds the casts when it loads the model."""
    for initializer in model.graph.initializer:
        name, value = initializer.name, numpy_helper.to_array(initializer)
        if value.dtype == np.float32 and value.size >= MIN_HALF_PRECISION_SIZE:
            initializer.CopyFrom(numpy_helper.from_array(value.astype(np.float16), f"{name}_half"))
            cast = helper.make_node("Cast", [initializer.name], [name], to=onnx.TensorProto.FLOAT)
            model.graph.node.insert(0, cast)
    onnx.save(model, path)


def main():
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("work_directory", type=Path)
    parser.add_argument("--output-directory", type=Path, default=DEFAULT_OUTPUT_DIRECTORY)
    arguments = parser.parse_args()
    characters = list_characters()
    head = JapaneseHead(len(characters) + 1)
    head.load_state_dict(torch.load(arguments.work_directory / "head.pt"))
    save_model(build_detector(), arguments.output_directory / "detector.onnx")
    save_model(build_recognizer(head, characters), arguments.output_directory / "recognizer.onnx")
    (arguments.output_directory / "characters.txt").write_text("".join(characters), "utf-8")


if __name__ == "__main__":
    main()
