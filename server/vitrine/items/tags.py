"""The canonical form of a tag. `test-vectors/tags.json` keeps it equal to the app's."""

import re

MAX_TAG_LENGTH = 128

INVISIBLE_CHARACTERS = re.compile("[\x00-\x1f\x7f-\x9f\u200b-\u200f\u202a-\u202e\u2060\ufeff]")
# AIM symbology identifiers, such as `]C1`, which some readers send before the data.
SYMBOLOGY_PREFIX = re.compile(r"^(\][A-Z][0-9A-Z] ?)+")
ZERO_PADDED_UPC_A = re.compile("0[0-9]{12}")


def _has_valid_check_digit(ean_13: str) -> bool:
    return sum(int(digit) * (3 if index % 2 else 1) for index, digit in enumerate(ean_13)) % 10 == 0


def normalize_tag(text: str) -> str:
    visible_text = " ".join(INVISIBLE_CHARACTERS.sub("", text).split())
    tag = SYMBOLOGY_PREFIX.sub("", visible_text.upper())
    # iOS reports a UPC-A label as an EAN-13 with a leading zero; Android reports its 12 digits.
    if ZERO_PADDED_UPC_A.fullmatch(tag) and _has_valid_check_digit(tag):
        return tag[1:]
    return tag
