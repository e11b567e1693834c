from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.store_client import get_error, get_json
from vitrine.stores.invite_codes import generate_invite_code


def get_member_path(user):
    return f"{user.store_path}/members/{user.user_id}"


def patch_role(caller, member, role):
    return caller.patch(get_member_path(member), json={"role": role})


def list_roles(user):
    members = user.list_records("members")
    return [member["role"] for member in members]


@pytest.mark.parametrize("convert_case", [str.upper, str.lower])
def test_invite_code_in_either_case_adds_a_staff_member(create_user, owner, convert_case):
    create_user().post("/stores/join", json={"inviteCode": convert_case(owner.get_invite_code())})

    assert list_roles(owner) == ["owner", "staff"]


def test_invite_codes_have_6_unambiguous_characters(session_factory):
    with session_factory() as session:
        codes = [generate_invite_code(session) for _ in range(100)]

    assert {len(code) for code in codes} == {6}
    assert set("".join(codes)).isdisjoint("0O1I")


def test_staff_never_receive_the_invite_code(create_user, owner):
    user, invite_code = create_user(), owner.get_invite_code()

    stores = [
        get_json(user.post("/stores/join", json={"inviteCode": invite_code})),
        get_json(user.get(owner.store_path)),
        get_json(user.get(f"{owner.store_path}/changes"))["store"],
    ]

    assert [store["inviteCode"] for store in stores] == [None, None, None]


def test_renewal_invalidates_the_invite_code(create_user, owner):
    invite_code = owner.get_invite_code()
    owner.post(f"{owner.store_path}/invite-code")

    response = create_user().post("/stores/join", json={"inviteCode": invite_code})

    assert get_error(response) == (404, "not_found")


def test_removed_member_gets_the_error_that_erases_the_phones_data(owner, staff):
    owner.delete(get_member_path(staff))

    response = staff.get(f"{staff.store_path}/changes")

    assert get_error(response) == (404, "not_a_member")


def test_removed_member_cannot_rejoin_with_the_same_invite_code(owner, staff):
    invite_code = owner.get_invite_code()
    owner.delete(get_member_path(staff))

    response = staff.post("/stores/join", json={"inviteCode": invite_code})

    assert response.status_code == 404


def test_staff_can_leave(owner, staff):
    staff.delete(get_member_path(staff))

    assert list_roles(owner) == ["owner"]


@pytest.mark.usefixtures("staff")
@pytest.mark.parametrize(("method", "body"), [("DELETE", None), ("PATCH", {"role": "staff"})])
def test_last_owner_cannot_leave_or_be_demoted(owner, method, body):
    response = owner.request(method, get_member_path(owner), json=body)

    assert get_error(response) == (409, "last_owner")
    assert list_roles(owner) == ["owner", "staff"]


def test_demoted_owner_loses_owner_routes_at_once(owner, staff):
    patch_role(owner, staff, "owner")
    patch_role(staff, owner, "staff")

    response = owner.patch(owner.store_path, json={"name": "Renamed"})

    assert response.status_code == 403


def test_owners_who_demote_each_other_concurrently_leave_one_owner(owner, staff):
    patch_role(owner, staff, "owner")

    with ThreadPoolExecutor() as executor:
        list(executor.map(patch_role, [owner, staff], [staff, owner], ["staff", "staff"]))

    assert sorted(list_roles(owner)) == ["owner", "staff"]
