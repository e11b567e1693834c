import pytest
from pydantic import ValidationError

from vitrine.config import Settings


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("jwt_secret", "confidential"),
        ("smtp_url", "confidential.example.com"),
        ("smtp_url", "https://user:confidential@example.com"),
        ("smtp_url", "smtp://user:confidential/1@example.com"),
        ("mail_from", "confidential"),
    ],
)
def test_invalid_setting_is_named_without_its_value(name, value):
    values = {"database_url": "postgresql://", "jwt_secret": "x" * 32, name: value}

    with pytest.raises(ValidationError, match=name) as error:
        Settings(**values)

    assert "confidential" not in str(error.value)
