import pytest

from tests.support.clients import get_error
from tests.support.media import (
    build_video,
    build_voice_clip,
    download_container,
    post_media,
    upload_media,
)


def convert_clip(user, **options):
    return download_container(user, upload_media(user, build_voice_clip(**options), "voice")["url"])


@pytest.mark.parametrize(
    ("container_format", "codec"),
    [("mp4", "alac"), ("mp4", "aac"), ("wav", "pcm_s16le"), ("webm", "libopus")],
)
def test_voice_clip_is_served_as_aac_in_mp4(organiser, container_format, codec):
    container = convert_clip(organiser, container_format=container_format, codec=codec)

    assert container.metadata["major_brand"] == "isom"
    assert [stream.codec_context.name for stream in container.streams] == ["aac"]


def test_served_voice_clip_keeps_its_duration(organiser):
    container = convert_clip(organiser, duration_sec=3)

    assert container.duration == pytest.approx(3_000_000, abs=50_000)


def test_served_voice_clip_has_no_location(organiser):
    container = convert_clip(organiser, container_format="mp4", codec="aac")

    assert [key for key in container.metadata if "location" in key] == []


def test_duration_is_rounded_to_seconds(organiser):
    assert upload_media(organiser, build_voice_clip(duration_sec=2.8), "voice")["durationSec"] == 3


def test_voice_clip_over_two_minutes_is_rejected(organiser):
    response = post_media(organiser, build_voice_clip(duration_sec=122), "voice")

    assert get_error(response) == (413, "voice_too_long")


@pytest.mark.parametrize("content", [b"plain text", build_video()], ids=["text", "silent video"])
def test_file_without_audio_is_rejected(organiser, content):
    assert get_error(post_media(organiser, content, "voice")) == (415, "voice_unsupported")
