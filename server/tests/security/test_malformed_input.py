import json
from urllib.parse import quote

import pytest
from hypothesis import given, settings, strategies

from tests.security.examples import EXAMPLES
from tests.security.routes import ROUTES, build_request, list_nodes, replace_node, send_request
from vitrine.errors import ErrorResponse

MALFORMED_VALUES = [
    *("", " ", "\0", "12345\0", "nul\0character", "\ud800", "lone \udfff surrogate", "\r\n"),
    *("x" * 10_000, "9" * 5000, "%_\\'\";", "ß" * 30, "²"),
    *(-1, 0, 0.5, 2**31, 2**63, -(2**63) - 1, 10**400, 1e308, 5e-324, float("inf"), float("nan")),
    *("1e999999999", "1e-999999999", "0e-99999", "NaN"),
    *("0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"),
    *(None, True, [], [None], ["\0"], {}, {"\0": "\0"}, {"\ud800": "\ud800"}),
]
VALUES = strategies.sampled_from(MALFORMED_VALUES) | strategies.text(strategies.characters())
PART_NAMES = {"path": "path", "query": "params", "header": "headers"}


def list_inputs(route_name, parts):
    """Return the key path of every parameter, header and body node that can be replaced."""
    parameters = ROUTES[route_name].get("parameters", [])
    return [
        *(key_path for key_path, _ in list_nodes(parts) if key_path[0] == "json"),
        *(("file", key) for key in parts.get("file", ())),
        *((PART_NAMES[parameter["in"]], parameter["name"]) for parameter in parameters),
        ("headers", "Authorization"),
    ]


def encode_value(key_path, value):
    """Encode `value` so that the HTTP client sends it at `key_path` without refusing it."""
    data = str(value).encode(errors="surrogatepass")
    match key_path:
        case ("json", *_):
            return value
        case ("path", _):
            return quote(data, safe="")
        case ("headers", "Authorization"):
            return b"Bearer " + data
        case ("headers", _) | ("file", "content"):
            return data
        case _:
            return data.decode(errors="replace")


def send_malformed_request(scenario, route_name, key_path, value):
    parts = {"params": {}, "headers": {}} | build_request(route_name, scenario)
    parts = replace_node(parts, key_path, encode_value(key_path, value))
    if "json" in parts:
        # The client's own encoder refuses lone surrogates and NaN.
        parts["content"] = json.dumps(parts.pop("json"))
        parts["headers"]["Content-Type"] = "application/json"
    return send_request(scenario.owner, route_name, parts)


def assert_success_or_client_error(response):
    assert response.status_code < 500
    if response.is_error:
        ErrorResponse.model_validate_json(response.content)


@pytest.mark.parametrize("route_name", ROUTES)
def test_malformed_value_is_never_a_server_error(scenario, route_name):
    inputs = list_inputs(route_name, build_request(route_name, scenario))

    @settings(derandomize=True, deadline=None, max_examples=6 * len(inputs))
    @given(strategies.sampled_from(inputs), VALUES)
    def check_value(key_path, value):
        EXAMPLES[route_name].prepare_store(scenario)

        assert_success_or_client_error(
            send_malformed_request(scenario, route_name, key_path, value)
        )

    check_value()


@pytest.mark.parametrize(
    ("content_type", "content"),
    [
        ("application/json", b'{"name": '),
        ("application/json", b"\xff\xfe\xfd"),
        ("application/json", b"[" * 100_000),
        ("application/json", b"9" * 5000),
        ("multipart/form-data", b"--"),
        ("multipart/form-data; boundary=x", b"--x\r\n\r\n"),
        ("text/plain", b"\xff"),
    ],
    ids=["truncated", "not UTF-8", "nested", "huge integer", "no boundary", "no name", "text"],
)
@pytest.mark.parametrize("route_name", ["create_item", "upload_photo"])
def test_unparsable_body_is_a_client_error(shared_scenario, route_name, content_type, content):
    parts = {"path": shared_scenario.ids, "headers": {"Content-Type": content_type}}

    response = send_request(shared_scenario.owner, route_name, parts | {"content": content})

    assert response.json()["code"] in ("bad_request", "validation_failed")
