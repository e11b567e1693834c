import pytest

from tests.bulk_items import create_items
from tests.store_client import get_invalid_fields, get_json

LIST_PATHS = [
    "/stores/{store_id}/items",
    "/stores/{store_id}/events",
    "/stores/{store_id}/locations",
    "/stores/{store_id}/audits",
    "/audits/{audit_id}/lines",
    "/audits/{audit_id}/corrections",
]


@pytest.mark.parametrize("path_template", LIST_PATHS)
def test_pages_add_up_to_the_whole_list(owner, path_template):
    create_items(owner, 3)
    owner.create_location("Safe")
    owner.create_location("Window")
    audits = [owner.close_audit(owner.start_audit()) for _ in range(3)]
    path = path_template.format(store_id=owner.store_id, audit_id=audits[0]["id"])

    first_page = get_json(owner.get(path, params={"limit": 2}))
    last_page = get_json(owner.get(path, params={"limit": 2, "cursor": first_page["nextCursor"]}))

    assert first_page["results"] + last_page["results"] == get_json(owner.get(path))["results"]
    assert (len(last_page["results"]), last_page["nextCursor"]) == (1, None)


@pytest.mark.parametrize(
    ("list_name", "params"),
    [
        ("items", {"cursor": "not-a-cursor"}),
        ("audits", {"cursor": "not-a-cursor"}),
        ("events", {"cursor": "9" * 30}),
        ("items", {"limit": 0}),
        ("items", {"limit": 5001}),
    ],
)
def test_invalid_page_request_names_the_parameter(owner, list_name, params):
    response = owner.get(f"{owner.store_path}/{list_name}", params=params)

    assert get_invalid_fields(response) == (422, list(params))
