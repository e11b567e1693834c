"""The routes of the OpenAPI document, and requests built from their examples."""

from uuid import uuid4

from tests.security.examples import EXAMPLES
from vitrine.openapi import create_document

DOCUMENT = create_document()
ROUTES = {
    operation["operationId"]: {"method": method.upper(), "path": path, **operation}
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
}


def list_nodes(value, key_path=()):
    """Yield the key path and the value of every node below the dict or list `value`."""
    if isinstance(value, dict | list):
        for key, child in value.items() if isinstance(value, dict) else enumerate(value):
            yield (*key_path, key), child
            yield from list_nodes(child, (*key_path, key))


def replace_node(value, key_path, new_node):
    """Return a copy of `value` that has `new_node` at `key_path`."""
    key, *other_keys = key_path
    result = value.copy()
    result[key] = replace_node(value[key], other_keys, new_node) if other_keys else new_node
    return result


def get_template(route_name):
    """Return the parts of the route's example request, with placeholders in them."""
    parameters = ROUTES[route_name].get("parameters", [])
    names = [parameter["name"] for parameter in parameters if parameter["in"] == "path"]
    parts = EXAMPLES[route_name].parts
    return parts | {"path": {name: f"{{{name}}}" for name in names} | parts.get("path", {})}


def build_request(route_name, scenario):
    values = scenario.ids | {"new_id": uuid4(), "unique": uuid4().hex[:20]}
    parts = get_template(route_name)
    for key_path, node in list_nodes(parts):
        if isinstance(node, str):
            parts = replace_node(parts, key_path, node.format_map(values))
    return parts


def send_request(caller, route_name, parts):
    route, options = ROUTES[route_name], parts.copy()
    path = route["path"].format_map(options.pop("path"))
    if file := options.pop("file", None):
        options["files"] = {"file": (file["name"], file["content"])}
    return caller.request(route["method"], path, **options)
