"""Renders text lines as a phone photographs them on thermal paper."""

import functools
import gzip
import io
import unicodedata

import numpy as np
from PIL import Image, ImageDraw, ImageFilter, ImageFont

FONT_WEIGHTS = {
    "ipag.ttf": 10,
    "ipagp.ttf": 2,
    "ipam.ttf": 6,
    "DotGothic16-Regular.ttf": 5,
    "MTLmr3m.ttf": 4,
    "MTLc3m.ttf": 6,
    "BIZUDGothic-Regular.ttf": 6,
    "BIZUDPGothic-Bold.ttf": 2,
    "VL-Gothic-Regular.ttf": 4,
    "Mplus1-Black.otf": 2,
    "Mplus2-Bold.otf": 2,
    "Mplus1Code-Light.otf": 2,
    "NotoSansCJK-Regular.ttc": 3,
    "NotoSansCJK-Bold.ttc": 2,
    "NotoSerifCJK-Bold.ttc": 3,
    "RocknRollOne-Regular.ttf": 1,
    "KleeOne-SemiBold.ttf": 1,
    "YuseiMagic-Regular.ttf": 1,
    "setofont.ttf": 2,
    "kouzan-mouhitsu.ttf": 1,
    "b24.pcf.gz": 7,
    "b16.pcf.gz": 4,
}
BITMAP_FONT_SIZES = {"b24.pcf.gz": 24, "b16.pcf.gz": 16}
HANDWRITING_FONTS = {"KleeOne-SemiBold.ttf", "YuseiMagic-Regular.ttf", "setofont.ttf"}
HALF_WIDTH_KANA = {
    unicodedata.normalize("NFKC", chr(code)): chr(code) for code in range(0xFF66, 0xFFA0)
}
PIXELS_PER_FRAME = 8
MAX_CHARACTERS_PER_FRAME = 0.72


@functools.cache
def load_font(system_root, file_name, size):
    path = next((system_root / "usr/share/fonts").rglob(file_name))
    source = io.BytesIO(gzip.decompress(path.read_bytes())) if path.suffix == ".gz" else path
    return ImageFont.truetype(source, size, layout_engine=ImageFont.Layout.BASIC)


@functools.lru_cache(maxsize=100_000)
def render_glyph(font, text):
    """Returns (mask, advance). The mask has a margin of a quarter of the font size."""
    advance = font.getlength(text)
    mask = Image.new("L", (int(advance) + font.size // 2, font.size * 3 // 2))
    _, top, _, bottom = font.getbbox("国")
    ImageDraw.Draw(mask).text((font.size // 4, (mask.height - top - bottom) // 2), text, 255, font)
    return mask, advance


def is_glyph_present(font, text):
    mask, _ = render_glyph(font, text)
    return text == " " or (mask.getbbox() is not None and mask != render_glyph(font, "\u0e00")[0])


def spell_character(character, has_half_width_kana, has_full_width_ascii):
    if has_half_width_kana and "ァ" <= character <= "ー":
        parts = unicodedata.normalize("NFD", character)
        return "".join(HALF_WIDTH_KANA.get(part, part) for part in parts)
    if has_full_width_ascii and (character.isalnum() and character.isascii() or character == "%"):
        return chr(ord(character) + 0xFEE0)
    return "￥" if has_full_width_ascii and character == "¥" else character


def draw_text(rng, generate_word, font, ink, is_handwritten):
    """Fills the width of `ink` with words, vertically centered. Returns the text drawn."""
    size = font.size
    style = (rng.random() < 0.35, rng.random() < 0.2)
    tracking = rng.uniform(0, 1) if rng.random() < 0.12 else rng.uniform(0, 0.09)
    end_x = ink.width * (rng.uniform(0.8, 1) if rng.random() < 0.2 else 1)
    x = rng.uniform(1, size * 0.4)
    label = ""
    while True:
        for character in generate_word(rng) + (" " if rng.random() < 0.3 else ""):
            text = spell_character(character, *style)
            if not is_glyph_present(font, text):
                continue
            mask, advance = render_glyph(font, text)
            if character == " ":
                advance = size * rng.uniform(0.5, 1.3)
            if x + advance > end_x - 1:
                return " ".join(label.split())
            if is_handwritten:
                offset = (0, rng.gauss(0, size * 0.05))
                mask = mask.rotate(rng.gauss(0, 7), Image.BILINEAR, translate=offset)
            ink.paste(255, (round(x) - size // 4, (ink.height - mask.height) // 2), mask)
            x += advance * (1 + tracking)
            label += character


def add_clutter(rng, ink, size):
    """Adds the edges of neighboring lines, rules and pen marks."""
    text = ink.copy()
    draw = ImageDraw.Draw(ink)
    for direction in (-1, 1):
        if rng.random() < 0.3:
            offset = (rng.randint(-99, 99), round(direction * size * rng.uniform(1.05, 1.3)))
            ink.paste(255, offset, text)
        elif rng.random() < 0.08:
            y = ink.height / 2 + direction * size * rng.uniform(0.5, 0.7)
            draw.line([(0, y), (ink.width, y)], 255, rng.randint(1, 2))
    if rng.random() < 0.05:
        points = [(rng.uniform(0, ink.width), rng.uniform(0, ink.height)) for _ in range(3)]
        draw.line(points, rng.randint(100, 255), rng.randint(1, 2))


def simulate_printer(rng, noise_rng, ink):
    density = np.asarray(ink, np.float32) / 255
    if rng.random() < 0.5:
        density = (density > rng.uniform(0.2, 0.5)).astype(np.float32)
    if rng.random() < 0.15:
        density = np.maximum(density, np.roll(density, 1, axis=1))
    if rng.random() < 0.3:
        density *= 1 - rng.uniform(0, 0.7) * noise_rng.random(density.shape, np.float32)
        density[:, noise_rng.random(ink.width) < 0.03] *= 0.2
    if rng.random() < 0.3:
        phase = rng.uniform(0, 6) + np.arange(ink.width) * rng.uniform(0.01, 0.06)
        density *= 1 - rng.uniform(0, 0.3) * (1 + np.sin(phase))
    return Image.fromarray((255 - density * 255).astype(np.uint8))


def simulate_camera(rng, noise_rng, paper, line_height, size):
    slope = rng.uniform(-0.15, 0.15) * size / paper.width
    shear = rng.uniform(-0.2, 0.2) if rng.random() < 0.3 else 0
    top = (paper.height - line_height - slope * paper.width) / 2 + rng.uniform(-0.08, 0.08) * size
    matrix = (1, shear, -shear * line_height / 2, slope, 1, top)
    line = paper.transform(
        (paper.width, line_height), Image.AFFINE, matrix, Image.BILINEAR, fillcolor=255
    )
    line = line.filter(ImageFilter.GaussianBlur(rng.uniform(0, 0.04) * size))
    if rng.random() < 0.4:
        scale = rng.uniform(9, 16) / size
        line = line.resize((round(line.width * scale), round(line.height * scale)), Image.LANCZOS)
    pixels = np.asarray(line, np.float32)
    if rng.random() < 0.15:  # A scanner's contrast.
        pixels = np.clip((pixels - rng.uniform(60, 120)) * 2, 0, 255)
    pixels = 230 - (255 - pixels) * rng.uniform(0.45, 0.9)
    if rng.random() < 0.15:  # A shadow's edge.
        distance = (np.arange(line.width) - rng.uniform(0, line.width)) * rng.uniform(-0.2, 0.2)
        pixels = pixels * (1 - rng.uniform(0, 0.2) * (1 + np.tanh(distance)))
    pixels = pixels + noise_rng.normal(0, 9 * rng.random() ** 2, pixels.shape)
    jpeg = io.BytesIO()
    Image.fromarray(pixels.clip(0, 255).astype(np.uint8)).save(
        jpeg, "JPEG", quality=rng.randint(45, 95)
    )
    return Image.open(jpeg)


def stretch_contrast(pixels):
    """Must match stretchContrast in backend/reader/ocr/crop.ts."""
    dark, light = np.percentile(pixels, [1, 90])
    dark = min(dark, light - 40)
    return np.clip((pixels - dark) / (light - dark) * 2 - 1, -1, 1).astype(np.float32)


def render_line(rng, generate_word, system_root, width, height):
    """Returns (pixels in [-1, 1] of shape [height, width], label)."""
    noise_rng = np.random.default_rng(rng.getrandbits(32))
    while True:
        font_name = rng.choices(list(FONT_WEIGHTS), FONT_WEIGHTS.values())[0]
        size = BITMAP_FONT_SIZES.get(font_name) or rng.choice([22, 24, 24, 28, 36])
        # Printers also have double-width and double-height modes.
        aspect = rng.choices([1, 2, 0.6], [76, 16, 8])[0] * rng.uniform(0.85, 1.3)
        line_height = round(size * rng.uniform(1.02, 1.6))
        ink = Image.new("L", (round(width / height * line_height / aspect), size * 2))
        font = load_font(system_root, font_name, size)
        label = draw_text(rng, generate_word, font, ink, font_name in HANDWRITING_FONTS)
        if 0 < len(label) <= width / PIXELS_PER_FRAME * MAX_CHARACTERS_PER_FRAME:
            break
    add_clutter(rng, ink, size)
    photo = simulate_camera(
        rng, noise_rng, simulate_printer(rng, noise_rng, ink), line_height, size
    )
    pixels = stretch_contrast(np.asarray(photo.resize((width, height), Image.BILINEAR)))
    return (-pixels if rng.random() < 0.04 else pixels), label
