import pytest

from tests.admin.support import (
    ADMINISTRATOR_EMAIL,
    get_error,
    get_link_token,
    is_signed_in,
    reset_password,
)

INVITEE_EMAIL = "invitee@example.com"


def invite_member(client, **overrides):
    invitation = {"email": INVITEE_EMAIL, "role": "editor", "language": "en"} | overrides
    return client.post("/admin/staff", json=invitation)


def get_member_path(client):
    return f"/admin/staff/{client.get('/admin/auth/me').json()['id']}"


def get_statuses(client):
    return {member["email"]: member["status"] for member in client.get("/admin/staff").json()}


def test_invitee_is_listed_as_invited(administrator):
    invite_member(administrator)

    assert get_statuses(administrator) == {ADMINISTRATOR_EMAIL: "active", INVITEE_EMAIL: "invited"}


@pytest.mark.parametrize("role", ["editor", "administrator"])
def test_accepted_invitation_signs_in_with_the_role(administrator, client, mailbox, role):
    invite_member(administrator, role=role)

    reset_password(client, get_link_token(mailbox.messages[0]))

    account = client.get("/admin/auth/me").json()
    assert (account["email"], account["role"], account["status"]) == (INVITEE_EMAIL, role, "active")


def test_invitation_is_in_the_chosen_language(administrator, mailbox):
    invite_member(administrator, language="el")

    assert mailbox.messages[0]["Subject"] == "Πρόσκληση στη διαχείριση του Fanari"


def test_address_in_use_is_refused_in_any_case(administrator):
    response = invite_member(administrator, email=ADMINISTRATOR_EMAIL.upper())

    assert get_error(response) == (409, "email_taken")


def test_refused_mail_leaves_no_account(administrator, mailbox):
    mailbox.refused_recipients.add(INVITEE_EMAIL)

    assert get_error(invite_member(administrator)) == (502, "mail_not_sent")
    assert INVITEE_EMAIL not in get_statuses(administrator)


def test_resent_invitation_works(administrator, client, mailbox):
    invitee_id = invite_member(administrator).json()["id"]

    administrator.post(f"/admin/staff/{invitee_id}/invitation")

    assert reset_password(client, get_link_token(mailbox.messages[1])).status_code == 204


def test_active_member_cannot_be_invited_again(administrator, editor):
    response = administrator.post(f"{get_member_path(editor)}/invitation")

    assert get_error(response) == (409, "not_invited")


def test_deactivated_invitee_cannot_accept(administrator, client, mailbox):
    invitee_id = invite_member(administrator).json()["id"]
    administrator.patch(f"/admin/staff/{invitee_id}", json={"isActive": False})

    response = reset_password(client, get_link_token(mailbox.messages[0]))

    assert get_error(response) == (400, "invalid_token")


def test_session_ended_by_deactivation_does_not_return(administrator, editor):
    member_path = get_member_path(editor)

    administrator.patch(member_path, json={"isActive": False})
    administrator.patch(member_path, json={"isActive": True})

    assert not is_signed_in(editor)


def test_deletion_ends_sessions(administrator, editor):
    administrator.delete(get_member_path(editor))

    assert not is_signed_in(editor)


def test_new_role_applies_to_a_running_session(administrator, editor):
    administrator.patch(get_member_path(editor), json={"role": "administrator"})

    assert editor.get("/admin/staff").status_code == 200


@pytest.mark.parametrize(
    ("method", "change"),
    [("PATCH", {"role": "editor"}), ("PATCH", {"isActive": False}), ("DELETE", None)],
)
def test_last_administrator_cannot_be_removed(administrator, method, change):
    response = administrator.request(method, get_member_path(administrator), json=change)

    assert get_error(response) == (409, "last_administrator")
    assert get_statuses(administrator) == {ADMINISTRATOR_EMAIL: "active"}


def test_invited_administrator_does_not_count_as_remaining(administrator):
    invite_member(administrator, role="administrator")

    response = administrator.delete(get_member_path(administrator))

    assert get_error(response) == (409, "last_administrator")


def test_administrator_can_be_demoted_when_another_remains(administrator, editor):
    administrator.patch(get_member_path(editor), json={"role": "administrator"})

    response = administrator.patch(get_member_path(administrator), json={"role": "editor"})

    assert response.json()["role"] == "editor"
