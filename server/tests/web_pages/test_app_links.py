import pytest

APPLE_PATH = "/.well-known/apple-app-site-association"
ANDROID_PATH = "/.well-known/assetlinks.json"


@pytest.fixture(autouse=True)
def configure_signing_identities(settings, monkeypatch):
    monkeypatch.setattr(settings, "apple_team_id", "TEAM123456")
    monkeypatch.setattr(settings, "android_certificate_fingerprints", ["14:6d:e9"])


@pytest.mark.parametrize("path", [APPLE_PATH, ANDROID_PATH])
def test_association_file_is_json_without_redirect(client, path):
    response = client.get(path, follow_redirects=False)

    assert (response.status_code, response.headers["content-type"]) == (200, "application/json")


def test_apple_file_associates_session_and_profile_links(client):
    [details] = client.get(APPLE_PATH).json()["applinks"]["details"]

    assert details == {
        "appIDs": ["TEAM123456.app.thirdhalf"],
        "components": [{"/": "/s/*/*", "exclude": True}, {"/": "/s/*"}, {"/": "/u/*"}],
    }


def test_android_file_names_the_package_and_its_certificates(client):
    [statement] = client.get(ANDROID_PATH).json()

    assert statement == {
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": "app.thirdhalf",
            "sha256_cert_fingerprints": ["14:6D:E9"],
        },
    }


@pytest.mark.parametrize(
    ("path", "setting_name", "default_value"),
    [(APPLE_PATH, "apple_team_id", None), (ANDROID_PATH, "android_certificate_fingerprints", [])],
)
def test_association_file_is_absent_without_its_setting(
    client, settings, monkeypatch, path, setting_name, default_value
):
    monkeypatch.setattr(settings, setting_name, default_value)

    assert client.get(path).status_code == 404
