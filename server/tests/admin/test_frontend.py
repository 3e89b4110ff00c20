import pytest
from fastapi.testclient import TestClient

from fanari.app import create_app

INDEX_HTML = "<!doctype html><title>Fanari</title>"


@pytest.fixture
def browser(set_environment, tmp_path):
    (tmp_path / "index.html").write_text(INDEX_HTML)
    (tmp_path / "assets").mkdir()
    (tmp_path / "assets" / "index-1a2b.js").write_text("export {};")
    set_environment(BACKOFFICE_DIRECTORY=tmp_path)
    return TestClient(create_app(), headers={"Accept": "text/html"})


@pytest.mark.parametrize("path", ["/backoffice", "/backoffice/", "/backoffice/records/events"])
def test_page_paths_get_an_uncached_index(browser, path):
    response = browser.get(path)

    assert (response.text, response.headers["Cache-Control"]) == (INDEX_HTML, "no-cache")


def test_assets_are_immutable(browser):
    response = browser.get("/backoffice/assets/index-1a2b.js")

    assert response.headers["Cache-Control"] == "max-age=31536000, immutable"


def test_missing_script_is_an_uncached_404(browser):
    response = browser.get("/backoffice/assets/old.js", headers={"Accept": "*/*"})

    assert (response.status_code, response.headers["Cache-Control"]) == (404, "no-cache")


def test_policy_forbids_framing_and_foreign_scripts(browser):
    directives = browser.get("/backoffice/").headers["Content-Security-Policy"].split("; ")

    assert {"default-src 'self'", "frame-ancestors 'none'"} <= set(directives)
