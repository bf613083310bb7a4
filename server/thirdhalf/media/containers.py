"""Reading of uploaded audio and video containers, and writing of MP4 files."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import BinaryIO

import av
from av.container import InputContainer, OutputContainer

from thirdhalf.media.limits import UnsupportedMediaError, check_duration
from thirdhalf.media.models import MediaType

# FFmpeg also reads playlists, which name other files and URLs. These options exclude such formats
# and leave a demuxer no protocol with which to open anything.
INPUT_OPTIONS = {
    "format_whitelist": "mov,matroska,wav",
    "protocol_whitelist": "none",
    # The decoders that may run while FFmpeg probes the streams.
    "codec_whitelist": "h264,hevc,vp8,vp9,mpeg4,aac,alac,opus,vorbis",
}


@contextmanager
def open_input(source: BinaryIO, media_type: MediaType) -> Iterator[InputContainer]:
    """Open `source` from its start. An FFmpeg error in the block means that it is unreadable."""
    source.seek(0)
    try:
        with av.open(source, "r", container_options=INPUT_OPTIONS) as container:
            yield container
    except (av.FFmpegError, ValueError) as error:
        raise UnsupportedMediaError(media_type) from error


def open_output(output_directory: Path) -> OutputContainer:
    # With `faststart`, playback can begin before the download ends.
    options = {"movflags": "faststart"}
    return av.open(output_directory / "original", "w", format="mp4", container_options=options)


def measure_duration(source: BinaryIO, media_type: MediaType) -> int:
    """Return the checked duration in seconds. It is read from packets: a header can be wrong."""
    duration_seconds = 0.0
    with open_input(source, media_type) as container:
        start_seconds = (container.start_time or 0) / av.time_base
        for packet in container.demux(*container.streams.video, *container.streams.audio):
            if packet.pts is not None:
                end_seconds = (packet.pts + (packet.duration or 0)) * float(packet.time_base)
                duration_seconds = max(duration_seconds, end_seconds - start_seconds)
                check_duration(media_type, duration_seconds)
    if duration_seconds == 0:
        raise UnsupportedMediaError(media_type)
    return max(1, round(duration_seconds))
