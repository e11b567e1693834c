from hypothesis import given, settings
from hypothesis import strategies as st
from pydantic import ValidationError

from tests.vectors import load_vectors, parametrize_cases
from vitrine.errors import DomainError, InvalidFieldError
from vitrine.items.metals import is_gold
from vitrine.items.rules import compute_adjusted_stock, validate_item
from vitrine.items.schemas import ItemCreate, QuantityAdjustment
from vitrine.items.tags import normalize_tag

ITEM_RULES = load_vectors("item-rules")


def find_invalid_field(fields):
    try:
        validate_item(ItemCreate.model_validate(fields))
    except ValidationError as error:
        [detail] = error.errors()
        return detail["loc"][0]
    except InvalidFieldError as error:
        [field] = error.body.fields
        return field
    return None


def compute_stock_or_error_code(item, adjustment):
    try:
        quantity, status = compute_adjusted_stock(item["quantity"], item["status"], adjustment)
    except DomainError as error:
        return None, error.body.code
    return {"quantity": quantity, "status": status}, None


@parametrize_cases(load_vectors("tags"))
def test_normalize_tag(case):
    assert normalize_tag(case["input"]) == case["expected"]


@settings(derandomize=True, database=None, deadline=None)
@given(st.text(alphabet="]Cc10ß \u00a0\u200b\r") | st.text())
def test_normalize_tag_is_idempotent(text):
    tag = normalize_tag(text)

    assert normalize_tag(tag) == tag


@parametrize_cases(load_vectors("metals"))
def test_is_gold(case):
    assert is_gold(case["metalType"]) == case["isGold"]


@parametrize_cases(ITEM_RULES["cases"])
def test_validate_item(case):
    assert find_invalid_field(ITEM_RULES["baseItem"] | case["fields"]) == case["invalidField"]


@parametrize_cases(load_vectors("adjustments"))
def test_compute_adjusted_stock(case):
    adjustment = QuantityAdjustment(reason="Sold", **case["adjustment"])

    result = compute_stock_or_error_code(case["item"], adjustment)

    assert result == (case["expected"], case["errorCode"])
