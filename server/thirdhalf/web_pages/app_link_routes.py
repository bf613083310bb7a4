"""The association files that let iOS and Android open session and profile links in the app."""

from fastapi import APIRouter
from fastapi.responses import JSONResponse

from thirdhalf.core.errors import NotFoundError
from thirdhalf.core.runtime import get_settings
from thirdhalf.core.settings import APPLICATION_ID

# The first match decides. The paths below a share code, such as event.ics, are for browsers.
APPLE_LINK_COMPONENTS = [{"/": "/s/*/*", "exclude": True}, {"/": "/s/*"}, {"/": "/u/*"}]

router = APIRouter(prefix="/.well-known")


@router.get("/apple-app-site-association")
def get_apple_association() -> JSONResponse:
    team_id = get_settings().apple_team_id
    if not team_id:
        raise NotFoundError("not_found", "APPLE_TEAM_ID is not set")
    details = {"appIDs": [f"{team_id}.{APPLICATION_ID}"], "components": APPLE_LINK_COMPONENTS}
    return JSONResponse({"applinks": {"details": [details]}})


@router.get("/assetlinks.json")
def get_android_association() -> JSONResponse:
    fingerprints = get_settings().android_certificate_fingerprints
    if not fingerprints:
        raise NotFoundError("not_found", "ANDROID_CERTIFICATE_FINGERPRINTS is not set")
    target = {
        "namespace": "android_app",
        "package_name": APPLICATION_ID,
        # Android's verifier accepts upper-case digits only.
        "sha256_cert_fingerprints": [fingerprint.upper() for fingerprint in fingerprints],
    }
    return JSONResponse(
        [{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}]
    )
