import pytest

from tests.support.clients import get_error
from tests.support.media import (
    build_photo,
    build_video,
    build_voice_clip,
    download_container,
    download_image,
    post_media,
    upload_media,
)


def convert_video(user, **options):
    return download_container(user, upload_media(user, build_video(**options), "video")["url"])


def test_served_video_has_no_location(organiser):
    container = convert_video(organiser)

    assert [key for key in container.metadata if "location" in key] == []


@pytest.mark.parametrize("codec", ["h264", "mpeg4"])
def test_served_video_keeps_its_rotation(organiser, codec):
    container = convert_video(organiser, codec=codec, rotation=-90)

    assert next(container.decode(video=0)).rotation == -90


def test_poster_is_upright(organiser):
    media = upload_media(organiser, build_video(rotation=-90), "video")

    poster = download_image(organiser, media["thumbnailUrl"])

    assert poster.size == (32, 64)
    assert poster.getpixel((16, 8)) == pytest.approx((255, 0, 0), abs=8)


def test_hevc_has_the_tag_that_apple_players_require(organiser):
    container = convert_video(organiser, codec="hevc")

    assert container.streams.video[0].codec_context.codec_tag == "hvc1"


@pytest.mark.parametrize(
    ("container_format", "codec", "audio_codec"),
    [("mp4", "h264", "aac"), ("mov", "h264", "pcm_s16le"), ("webm", "libvpx", "libopus")],
)
def test_video_is_served_as_h264_and_aac(organiser, container_format, codec, audio_codec):
    container = convert_video(
        organiser, container_format=container_format, codec=codec, audio_codec=audio_codec
    )

    assert [stream.codec_context.name for stream in container.streams] == ["h264", "aac"]


@pytest.mark.parametrize("codec", ["h264", "libvpx"])
def test_served_video_keeps_its_frame_times(organiser, codec):
    container = convert_video(organiser, container_format="matroska", codec=codec)

    assert [frame.time for frame in container.decode(video=0)] == [0, 0.5, 1, 1.5]


def test_duration_has_one_second_of_tolerance(organiser):
    assert upload_media(organiser, build_video(duration_sec=61), "video")["durationSec"] == 61


def test_longer_video_is_rejected(organiser):
    response = post_media(organiser, build_video(duration_sec=61.5), "video")

    assert get_error(response) == (413, "video_too_long")


@pytest.mark.parametrize(
    "content",
    [b"plain text", b"", build_photo(), build_voice_clip(), build_video()[:600]],
    ids=["text", "empty", "photo", "audio", "truncated"],
)
def test_unreadable_video_is_rejected(organiser, content):
    assert get_error(post_media(organiser, content, "video")) == (415, "video_unsupported")


def test_playlist_cannot_read_another_file(organiser, tmp_path, monkeypatch):
    (tmp_path / "other.mov").write_bytes(build_video())
    monkeypatch.chdir(tmp_path)

    response = post_media(organiser, b"ffconcat version 1.0\nfile other.mov\n", "video")

    assert get_error(response) == (415, "video_unsupported")
