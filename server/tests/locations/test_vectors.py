from uuid import UUID

from tests.vectors import load_vectors, parametrize_cases
from vitrine.locations.schemas import LocationCreate
from vitrine.locations.service import derive_location_id


@parametrize_cases(load_vectors("ids")["locations"])
def test_derive_location_id(case):
    request = LocationCreate(name=case["locationName"])

    location_id = derive_location_id(UUID(case["storeId"]), request.name)

    assert str(location_id) == case["expectedId"]
