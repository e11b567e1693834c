import pytest

from tests.photos.images import SMALL_JPEG, post_photo
from tests.store_client import get_error

MEGABYTE = 1024 * 1024


@pytest.mark.parametrize(
    ("path", "limit_megabytes"),
    [
        ("/auth/login", 1),
        ("/stores/ID/items", 1),
        ("/items/ID/photo", 15),
        ("/stores/ID/imports", 25),
        ("/audits/ID/apply", 25),
    ],
)
def test_content_length_over_the_limit_is_refused(owner, path, limit_megabytes):
    response = owner.post(path, headers={"Content-Length": str(limit_megabytes * MEGABYTE + 5000)})

    assert response.status_code == 413
    assert response.json() == {
        "code": "too_large",
        "message": f"This is too large to send. The limit is {limit_megabytes} MB.",
    }


def test_chunked_body_over_the_limit_is_refused(client):
    response = client.post("/auth/login", content=iter([b" " * MEGABYTE] * 2))

    assert get_error(response) == (413, "too_large")


def test_photo_of_exactly_15_megabytes_is_accepted(owner):
    response = post_photo(owner, owner.create_item(), SMALL_JPEG.ljust(15 * MEGABYTE))

    assert response.status_code == 200


@pytest.mark.parametrize("path", ["/items/ID/photo", "/stores/ID/imports"])
@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer invalid"}])
def test_anonymous_upload_is_refused_without_reading_the_body(client, path, headers):
    chunks = iter([b"unread"])
    headers = {"Content-Type": "multipart/form-data; boundary=x", **headers}

    response = client.post(path, content=chunks, headers=headers)

    assert (response.status_code, list(chunks)) == (401, [b"unread"])


def test_store_data_is_not_cacheable(owner):
    response = owner.get(f"{owner.store_path}/changes")

    assert response.headers["Cache-Control"] == "no-store"
