"""Walks every /admin operation of the OpenAPI file, so a new route is checked unasked."""

import json
import re

import pytest

from tests.admin.support import OPENAPI_PATH, PUBLIC_URL, get_error

SIGN_OUT = ("POST", "/admin/auth/sign-out")
OPERATIONS_WITHOUT_SESSION = {
    ("POST", "/admin/auth/sign-in"),
    ("POST", "/admin/auth/forgot-password"),
    ("POST", "/admin/auth/reset-password"),
}


def list_admin_operations(document):
    return {
        (method.upper(), path)
        for path, operations in document["paths"].items()
        for method in operations
        if path.startswith("/admin")
    }


OPERATIONS = list_admin_operations(json.loads(OPENAPI_PATH.read_text()))
ADMINISTRATOR_OPERATIONS = {
    (method, path)
    for method, path in OPERATIONS
    if path.startswith(("/admin/staff", "/admin/source"))
}


def collect_refusals(client, operations, headers=None):
    status_codes = {
        (method, path): client.request(
            method, re.sub(r"{\w+}", "0", path), headers=headers
        ).status_code
        for method, path in operations
    }
    return {operation: code for operation, code in status_codes.items() if code in (401, 403)}


def test_openapi_file_lists_every_admin_route(api):
    assert list_admin_operations(api.openapi()) == OPERATIONS


def test_every_admin_route_has_the_admin_tag(api):
    paths = api.openapi()["paths"]

    assert {tuple(paths[path][method.lower()]["tags"]) for method, path in OPERATIONS} == {
        ("admin",)
    }


def test_unauthenticated_requests_get_401(client):
    expected_refusals = dict.fromkeys(OPERATIONS - OPERATIONS_WITHOUT_SESSION, 401)

    assert collect_refusals(client, OPERATIONS) == expected_refusals


def test_editor_gets_403_for_staff_and_sources_only(editor):
    expected_refusals = dict.fromkeys(ADMINISTRATOR_OPERATIONS, 403)

    assert collect_refusals(editor, OPERATIONS - {SIGN_OUT}) == expected_refusals


def test_administrator_is_refused_nowhere(administrator):
    assert collect_refusals(administrator, OPERATIONS - {SIGN_OUT}) == {}


@pytest.mark.parametrize(
    "headers",
    [
        {"Sec-Fetch-Site": "cross-site"},
        {"Sec-Fetch-Site": "same-site"},
        {"Origin": "https://other.example.com"},
        {"Origin": "null"},
    ],
)
def test_every_cross_origin_write_gets_403(administrator, headers):
    writes = {(method, path) for method, path in OPERATIONS if method != "GET"}

    assert collect_refusals(administrator, writes, headers) == dict.fromkeys(writes, 403)


@pytest.mark.parametrize("headers", [{"Sec-Fetch-Site": "same-origin"}, {"Origin": PUBLIC_URL}])
def test_same_origin_write_is_accepted(editor, headers):
    response = editor.patch("/admin/auth/me", json={"language": "el"}, headers=headers)

    assert response.json()["language"] == "el"


def test_staff_data_is_not_cacheable(editor):
    assert editor.get("/admin/dashboard").headers["Cache-Control"] == "no-store"


def test_routes_answer_503_while_the_backoffice_is_off(editor, set_environment):
    set_environment(STAFF_TOKEN_SECRET="")

    assert get_error(editor.get("/admin/dashboard")) == (503, "backoffice_disabled")
