"""Which metals are gold. `test-vectors/metals.json` keeps this equal to the app's rule."""

import re

MIN_KARAT = 1
MAX_KARAT = 24

GOLD_WORD = re.compile(r"\bgold\b", re.IGNORECASE | re.ASCII)
IMITATION_WORD = re.compile(r"plated\b|\b(filled|toned?|vermeil)\b", re.IGNORECASE | re.ASCII)
# "Two-tone gold" names the colours of solid gold, unlike "gold-tone".
MULTI_TONE = re.compile(r"\b(two|three|tri|dual|[23])[ -]?toned?\b", re.IGNORECASE | re.ASCII)


def is_gold(metal_type: str) -> bool:
    name = MULTI_TONE.sub("", metal_type)
    return bool(GOLD_WORD.search(name)) and not IMITATION_WORD.search(name)
