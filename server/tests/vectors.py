"""Reads `test-vectors/`, the cases that keep the server's rules equal to the app's."""

import json
from pathlib import Path

import pytest

VECTOR_DIRECTORY = Path(__file__).parents[2] / "test-vectors"


def load_vectors(name):
    return json.loads((VECTOR_DIRECTORY / f"{name}.json").read_text(encoding="utf-8"))


def parametrize_cases(cases):
    return pytest.mark.parametrize("case", cases, ids=[case["name"] for case in cases])
