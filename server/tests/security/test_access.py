"""A new route or body field fails these tests until `examples.py` has it."""

import pytest

from tests.security.examples import CALLERS, EXAMPLES
from tests.security.routes import (
    DOCUMENT,
    ROUTES,
    build_request,
    get_template,
    list_nodes,
    replace_node,
    send_request,
)

ID_REFERENCES = [
    pytest.param(name, key_path, node.strip("{}"), id=".".join(map(str, (name, *key_path))))
    for name in EXAMPLES
    for key_path, node in list_nodes(get_template(name))
    if isinstance(node, str) and node.endswith("_id}") and key_path[-1] != "id"
]
# Another store's id gets 404, except in these body fields.
FOREIGN_ID_STATUSES = {
    ("create_item", "locationId"): 422,
    ("update_item", "changes", "locationId"): 422,
    ("move_items", "locationId"): 422,
    ("start_audit", "scopeLocationIds", 0): 422,
    ("apply_corrections", "selections", 0, "itemId"): 409,
    ("apply_corrections", "selections", 0, "locationId"): 422,
    ("update_import", "defaults", "locationId"): 422,
    # A queued change may name a deleted record. These routes ignore an id that the store lacks.
    ("update_item", "baseValues", "locationId"): 200,
    ("move_items", "itemIds", 0): 200,
    ("record_audit_entries", "scans", 0, "locationId"): 200,
    ("record_audit_entries", "scans", 1, "lineId"): 200,
    ("record_audit_entries", "scans", 2, "lineId"): 200,
    ("record_audit_entries", "scans", 3, "entryId"): 200,
}


def list_property_names(schema):
    for key_path, node in list_nodes(schema):
        if key_path[-1] == "properties":
            yield from node
        elif key_path[-1] == "$ref":
            yield from list_property_names(DOCUMENT["components"]["schemas"][node.split("/")[-1]])


@pytest.mark.parametrize("route_name", [name for name in ROUTES if "requestBody" in ROUTES[name]])
def test_example_has_every_body_field(route_name):
    example_keys = {key_path[-1] for key_path, _ in list_nodes(get_template(route_name))}

    assert set(list_property_names(ROUTES[route_name]["requestBody"])) <= example_keys


@pytest.mark.parametrize("caller_name", CALLERS)
@pytest.mark.parametrize("route_name", ROUTES)
def test_only_a_permitted_caller_reads_or_writes(request, client, route_name, caller_name):
    example = EXAMPLES[route_name]
    expected_status = example.statuses[caller_name]
    is_store_write = ROUTES[route_name]["method"] != "GET" and ROUTES[route_name]["tags"] != [
        "auth"
    ]
    expects_write = is_store_write and expected_status == 200
    scenario = request.getfixturevalue("scenario" if expects_write else "shared_scenario")
    if expects_write:
        example.prepare_store(scenario)
    caller = client if caller_name == "anonymous" else getattr(scenario, caller_name)
    store_before = scenario.dump_store()

    response = send_request(caller, route_name, build_request(route_name, scenario))

    assert (200 if response.is_success else response.status_code) == expected_status, response.text
    assert (scenario.dump_store() != store_before) == expects_write


@pytest.mark.parametrize(("route_name", "key_path", "id_name"), ID_REFERENCES)
def test_id_of_another_store_has_no_effect(
    scenario, shared_scenario, route_name, key_path, id_name
):
    EXAMPLES[route_name].prepare_store(scenario)
    foreign_id, foreign_store_before = shared_scenario.ids[id_name], shared_scenario.dump_store()
    parts = replace_node(build_request(route_name, scenario), key_path, foreign_id)

    response = send_request(scenario.owner, route_name, parts)

    assert response.status_code == FOREIGN_ID_STATUSES.get((route_name, *key_path[1:]), 404)
    assert shared_scenario.dump_store() == foreign_store_before
    assert foreign_id not in str(scenario.dump_store())


@pytest.mark.parametrize(
    ("route_name", "id_name"),
    [("create_item", "item_id"), ("create_location", "location_id"), ("start_audit", "audit_id")],
)
def test_new_record_with_another_stores_id_is_separate(
    scenario, shared_scenario, route_name, id_name
):
    EXAMPLES[route_name].prepare_store(scenario)
    foreign_id, foreign_store_before = shared_scenario.ids[id_name], shared_scenario.dump_store()
    parts = replace_node(build_request(route_name, scenario), ("json", "id"), foreign_id)

    response = send_request(scenario.owner, route_name, parts)

    assert response.json()["storeId"] == scenario.owner.store_id
    assert shared_scenario.dump_store() == foreign_store_before
