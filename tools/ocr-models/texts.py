"""The character set, and random text that resembles a receipt's."""

import csv
import itertools
import math
import re
import string
from pathlib import Path

SYMBOLS = "¥※〒、。・「」【】★☆●○◎■◆▲△々ー×"
LEVEL_2_KANJI = (
    "丼珈琲餃饅麹炒焙檸檬苺澤齋邊舘國龍鮨茹燻拉條惠廣壽櫻濱炙絆壺饂飩蕎鮪鰤萬藝燒處庵髙﨑眞籠嶋"
)
IPADIC_FILES = [
    "Noun",
    "Noun.verbal",
    "Noun.org",
    "Noun.place",
    "Noun.name",
    "Noun.proper",
    "Adverb",
]
IPADIC_COST_SCALE = 1500
LATIN_SYLLABLES = [
    onset + vowel + coda
    for onset in [*"bcdfghjklmnprstvwyz", "", "st", "ch", "sh", "th", "qu", "br", "pl"]
    for vowel in [*"aeiou", "ee", "oo", "y"]
    for coda in ["", "", "", *"nrstlx", "ff", "ck", "ng"]
]


def list_range(first_code, last_code):
    return [chr(code) for code in range(first_code, last_code + 1)]


def list_characters():
    """The recognizer's classes after the CTC blank."""
    level_1_kanji = [
        bytes([row, cell]).decode("euc_jp")
        for row in range(0xB0, 0xD0)
        for cell in range(0xA1, 0xD4 if row == 0xCF else 0xFF)
    ]
    ascii_characters = [character for character in list_range(32, 126) if character != "\\"]
    kana = list_range(0x3041, 0x3093) + list_range(0x30A1, 0x30F6)
    return list(dict.fromkeys([*ascii_characters, *SYMBOLS, *kana, *level_1_kanji, *LEVEL_2_KANJI]))


def generate_digits(rng, count):
    return "".join(rng.choices("000123456789", k=count))


def generate_amount(rng):
    amount = round(int(10 ** rng.uniform(1, 5.2)), rng.choice([0, 0, -1, -1, -2]))
    digits = f"{amount:,}" if rng.random() < 0.85 else str(amount)
    formats = ["¥{}"] * 6 + ["¥{})", "(¥{})", "¥{}-", "¥{}軽", "¥{}外", "¥{}※", "{}円", "{}円"]
    return rng.choice([*formats, "{}", "-{}", "@{}", "*{}", "金{}円", "{}点"]).format(digits)


def generate_date(rng):
    width = rng.choice(["02", "02", "2", ""])
    month, day = (format(rng.randint(1, limit), width) for limit in (12, 31))
    year = rng.randint(2010, 2039)
    weekday = rng.choice(["", f"({rng.choice('月火水木金土日')})"])
    if rng.random() < 0.55:
        year = rng.choice([year, year, year, year % 100, f"令和{rng.randint(1, 19)}"])
        return f"{year}年{month}月{day}日{weekday}"
    return rng.choice("//-.").join([str(rng.choice([year, year % 100])), month, day]) + weekday


def generate_code(rng):
    return rng.choice(
        [
            f"{rng.randint(0, 23):02}:{rng.randint(0, 59):02}",
            f"T{generate_digits(rng, 13)}",
            f"0{rng.randint(3, 199)}-{rng.randint(10, 9999)}-{generate_digits(rng, 4)}",
            rng.choice(["#", "No.", ":", ""]) + generate_digits(rng, rng.randint(1, 7)),
            rng.choice(["8%", "10%", "(8%)", "(10%)", "8.00%", "10.0%"]),
        ]
    )


def generate_latin_word(rng):
    word = "".join(rng.choices(LATIN_SYLLABLES, k=rng.randint(1, 3)))
    initials = "".join(rng.choices(string.ascii_uppercase, k=3))
    return rng.choice([word, word.upper(), word.upper(), word.capitalize(), initials])


def create_word_sampler(word_costs, pattern):
    words = [word for word in word_costs if re.search(pattern, word)]
    weights = (math.exp(-max(word_costs[word], 3000) / IPADIC_COST_SCALE) for word in words)
    cumulative_weights = list(itertools.accumulate(weights))
    return lambda rng: rng.choices(words, cum_weights=cumulative_weights)[0]


def create_word_generator(system_root):
    """Returns a function from a random.Random to one word."""
    characters = list_characters()
    character_set = set(characters)
    word_costs = {}
    for name in IPADIC_FILES:
        with open(
            system_root / f"usr/share/mecab/dic/ipadic/{name}.csv", encoding="euc_jp"
        ) as file:
            rows = csv.reader(file)
            word_costs |= {row[0]: int(row[3]) for row in rows if character_set.issuperset(row[0])}
    receipt_words = Path(__file__).with_name("receipt_words.txt").read_text("utf-8").split()
    kanji_index = characters.index("亜")
    generator_weights = {
        create_word_sampler(word_costs, "^[ァ-ー]+$"): 17,
        create_word_sampler(word_costs, "[ぁ-ん]{2}"): 8,
        create_word_sampler(word_costs, "^[一-龥]+$"): 19,
        lambda rng: "".join(rng.choices(characters[kanji_index:], k=2)): 9,
        lambda rng: rng.choice(characters[1:kanji_index]): 5,
        lambda rng: rng.choice(receipt_words): 22,
        generate_latin_word: 6,
        generate_amount: 8,
        generate_date: 2,
        generate_code: 4,
    }
    generators, weights = zip(*generator_weights.items())
    return lambda rng: rng.choices(generators, weights)[0](rng)
