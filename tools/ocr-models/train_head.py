"""Step 2: trains the Japanese head with CTC loss on the stored features."""

import argparse
import random
from pathlib import Path

import numpy as np
import torch

from graphs import list_upstream_classes, load_recognizer_graph
from head import ENCODER_FEATURE_COUNT, JapaneseHead
from texts import list_characters

SEED = 0
THREAD_COUNT = 1  # Affects the order of floating-point sums, and so the result.
KANJI_SAMPLE_RATES = [0.1, 0.1, 0.15, 0.2, 0.5]  # One per epoch.
FRAMES_PER_BATCH = 1600
PEAK_LEARNING_RATE = 2.5e-3
NEW_CLASS_BIAS_OFFSET = 3
CLASSES = ["", *list_characters()]
CLASS_INDEXES = {character: index for index, character in enumerate(CLASSES)}


def load_batches(shard_path):
    shard = np.load(shard_path)
    features, labels = torch.from_numpy(shard["features"]), shard["labels"].tolist()
    batch_size = FRAMES_PER_BATCH // features.shape[1]
    return [
        (features[index : index + batch_size], labels[index : index + batch_size])
        for index in range(0, len(labels), batch_size)
    ]


@torch.no_grad()
def create_head(sample_features):
    """Initializes the classifier from upstream's for the characters that both have."""
    head = JapaneseHead(len(CLASSES))
    head.mean.copy_(sample_features.mean((0, 1)))
    head.deviation.copy_(sample_features.std((0, 1)) + 1e-3)

    constants = load_recognizer_graph().constants
    upstream_weight = torch.tensor(constants["linear_85.w_0"]).T
    upstream_bias = torch.tensor(constants["linear_85.b_0"])
    weight = upstream_weight.mean(0).repeat(len(CLASSES), 1)
    bias = (upstream_bias.mean() + NEW_CLASS_BIAS_OFFSET).repeat(len(CLASSES))
    for index, character in enumerate(list_upstream_classes()):
        if character in CLASS_INDEXES:
            weight[CLASS_INDEXES[character]] = upstream_weight[index]
            bias[CLASS_INDEXES[character]] = upstream_bias[index]

    encoder = slice(-ENCODER_FEATURE_COUNT, None)
    head.classifier.weight.zero_()
    head.classifier.weight[:, encoder] = weight * head.deviation[encoder]
    head.classifier.bias.copy_(bias + weight @ head.mean[encoder])
    return head


def sample_classes(targets, kanji_sample_rate):
    """Sampled softmax. Returns the sorted class indexes and the logit offsets that remove its bias."""
    rates = torch.ones(len(CLASSES))
    rates[CLASS_INDEXES["亜"] :] = kanji_sample_rate
    rates[targets] = 1
    class_indexes = torch.bernoulli(rates).nonzero().flatten()
    return class_indexes, -rates[class_indexes].log()


def compute_loss(head, features, labels, kanji_sample_rate):
    targets = torch.tensor([CLASS_INDEXES[character] for character in "".join(labels)])
    class_indexes, logit_offsets = sample_classes(targets, kanji_sample_rate)
    targets = torch.searchsorted(class_indexes, targets)
    logits = head(features.float(), class_indexes) + logit_offsets
    log_probabilities = logits.log_softmax(2).transpose(0, 1)
    frame_counts = [features.shape[1]] * len(labels)
    label_lengths = [len(label) for label in labels]
    loss = torch.nn.functional.ctc_loss(
        log_probabilities, targets, frame_counts, label_lengths, reduction="sum", zero_infinity=True
    )
    return loss / len(targets)


@torch.no_grad()
def measure_line_accuracy(head, batches):
    matches = []
    for features, labels in batches:
        for frame_classes, label in zip(head(features.float()).argmax(2), labels):
            text = "".join(CLASSES[index] for index in frame_classes.unique_consecutive())
            matches.append(text.replace(" ", "") == label.replace(" ", ""))
    return np.mean(matches)


def main():
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("work_directory", type=Path)
    work_directory = parser.parse_args().work_directory
    torch.set_flush_denormal(True)  # Softmax gradients underflow, and denormals are slow.
    torch.set_num_threads(THREAD_COUNT)
    torch.manual_seed(SEED)
    rng = random.Random(SEED)

    validation_batches, *shards = map(load_batches, sorted(work_directory.glob("shard_*.npz")))
    batches = [batch for shard in shards for batch in shard]
    head = create_head(torch.cat([features for features, _ in shards[0]]).float())
    optimizer = torch.optim.AdamW(head.parameters(), weight_decay=0.03, fused=True)
    step_count = len(KANJI_SAMPLE_RATES) * len(batches)
    scheduler = torch.optim.lr_scheduler.OneCycleLR(
        optimizer, PEAK_LEARNING_RATE, step_count, pct_start=0.03, anneal_strategy="linear"
    )
    for epoch, kanji_sample_rate in enumerate(KANJI_SAMPLE_RATES):
        head.train()
        for features, labels in rng.sample(batches, len(batches)):
            optimizer.zero_grad()
            compute_loss(head, features, labels, kanji_sample_rate).backward()
            torch.nn.utils.clip_grad_norm_(head.parameters(), 2)
            optimizer.step()
            scheduler.step()
        accuracy = measure_line_accuracy(head.eval(), validation_batches)
        print(f"epoch={epoch + 1} validation_line_accuracy={accuracy:.3f}", flush=True)
        torch.save(head.state_dict(), work_directory / "head.pt")


if __name__ == "__main__":
    main()
