"""The Japanese output layer ("head") that replaces the recognizer's Chinese one."""

import torch
from torch import nn

FEATURE_COUNT = 600
ENCODER_FEATURE_COUNT = 120
HIDDEN_SIZE = 640
EMBEDDING_SIZE = 128
CONTEXT_SIZE = 192
CONTEXT_FRAME_COUNT = 7


class JapaneseHead(nn.Module):
    """Maps [batch, frame, FEATURE_COUNT] features to CTC logits. Class 0 is the blank."""

    def __init__(self, class_count):
        super().__init__()
        self.register_buffer("mean", torch.zeros(FEATURE_COUNT))
        self.register_buffer("deviation", torch.ones(FEATURE_COUNT))
        self.dropout = nn.Dropout1d(0.08)
        self.hidden = nn.Linear(FEATURE_COUNT, HIDDEN_SIZE)
        self.embedding = nn.Linear(HIDDEN_SIZE, EMBEDDING_SIZE)
        # Neighboring characters distinguish homoglyphs such as ロ and 口.
        self.context = nn.Conv1d(EMBEDDING_SIZE, CONTEXT_SIZE, CONTEXT_FRAME_COUNT, padding="same")
        self.context_output = nn.Linear(CONTEXT_SIZE, EMBEDDING_SIZE)
        self.classifier = nn.Linear(EMBEDDING_SIZE + ENCODER_FEATURE_COUNT, class_count)

    def forward(self, features, class_indexes=slice(None)):
        features = self.dropout(((features - self.mean) / self.deviation).mT).mT
        embedding = self.embedding(self.hidden(features).relu())
        embedding = embedding + self.context_output(self.context(embedding.mT).relu().mT)
        combined = torch.cat([embedding, features[..., -ENCODER_FEATURE_COUNT:]], 2)
        weight, bias = self.classifier.weight[class_indexes], self.classifier.bias[class_indexes]
        return nn.functional.linear(combined, weight, bias)

    def append_to_graph(self, graph, features):
        """Appends the ONNX equivalent of `forward` and returns the name of the logits."""
        weights = {name: tensor.numpy() for name, tensor in self.state_dict().items()}
        append = graph.append_node

        def append_linear(layer_name, input_name):
            product = append("MatMul", [input_name, weights[f"{layer_name}.weight"].T])
            return append("Add", [product, weights[f"{layer_name}.bias"]])

        def append_transpose(input_name):
            return append("Transpose", [input_name], perm=[0, 2, 1])

        features = append("Div", [append("Sub", [features, weights["mean"]]), weights["deviation"]])
        embedding = append_linear("embedding", append("Relu", [append_linear("hidden", features)]))
        context = append(
            "Conv",
            [append_transpose(embedding), weights["context.weight"], weights["context.bias"]],
            pads=[CONTEXT_FRAME_COUNT // 2] * 2,
        )
        context = append_linear("context_output", append_transpose(append("Relu", [context])))
        encoder_features = append(
            "Slice", [features, [-ENCODER_FEATURE_COUNT], [FEATURE_COUNT], [2]]
        )
        combined = append("Concat", [append("Add", [embedding, context]), encoder_features], axis=2)
        return append_linear("classifier", combined)
