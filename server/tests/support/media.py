"""Generated media files, and their upload."""

from io import BytesIO

import av
from PIL import ExifTags, Image

LOCATION = "+48.8566+002.3522/"


def build_image(size=(64, 32)):
    """Return an image whose left half is red and whose right half is blue."""
    image = Image.new("RGB", size, "blue")
    image.paste("red", (0, 0, size[0] // 2, size[1]))
    return image


def encode_image(image, image_format="JPEG", **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def build_photo(image_format="JPEG", *, size=(64, 32), orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (48.0, 51.0, 24.0)}
    metadata = {"exif": exif.tobytes(), "xmp": LOCATION.encode(), "comment": LOCATION}
    return encode_image(build_image(size), image_format, **metadata)


def write_silence(container, stream, duration_sec):
    sample_count = round(stream.codec_context.rate * duration_sec)
    frame = av.AudioFrame(format="s16", layout="mono", samples=sample_count)
    frame.planes[0].update(bytes(frame.planes[0].buffer_size))
    frame.sample_rate, frame.pts = stream.codec_context.rate, 0
    container.mux(stream.encode(frame) + stream.encode(None))


def build_voice_clip(*, duration_sec=2, container_format="wav", codec="pcm_s16le"):
    buffer = BytesIO()
    with av.open(buffer, "w", format=container_format) as container:
        container.metadata["location"] = LOCATION
        write_silence(container, container.add_stream(codec, 8000, layout="mono"), duration_sec)
    return buffer.getvalue()


def build_video(
    *, duration_sec=2, container_format="mov", codec="h264", audio_codec=None, rotation=0
):
    buffer = BytesIO()
    with av.open(buffer, "w", format=container_format) as container:
        container.metadata["location"] = LOCATION
        stream = container.add_stream(codec, 2, width=64, height=32)
        stream.set_display_rotation(rotation)
        if audio_codec:
            audio_stream = container.add_stream(audio_codec, 48000, layout="mono")
            write_silence(container, audio_stream, duration_sec)
        for _ in range(round(duration_sec * 2)):
            container.mux(stream.encode(av.VideoFrame.from_image(build_image())))
        container.mux(stream.encode(None))
    return buffer.getvalue()


def post_media(user, content, media_type="photo"):
    """The name and content type are constant, because the server must ignore both."""
    files = {"file": ("a.jpg", content, "image/jpeg")}
    return user.post("/media", data={"type": media_type}, files=files)


def upload_media(user, content=None, media_type="photo"):
    return post_media(user, content or build_photo(), media_type).raise_for_status().json()


def download_image(client, url):
    return Image.open(BytesIO(client.get(url).raise_for_status().content))


def download_container(client, url):
    return av.open(BytesIO(client.get(url).raise_for_status().content))
