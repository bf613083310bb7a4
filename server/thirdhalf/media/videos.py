"""Conversion of videos to MP4. Only video and audio streams are copied, dropping the location."""

from collections.abc import Callable
from fractions import Fraction
from math import ceil
from pathlib import Path
from typing import Any, BinaryIO

from av import AudioStream, Packet, VideoFrame, VideoStream
from av.container import OutputContainer

from thirdhalf.media.audio import AudioTranscoder
from thirdhalf.media.containers import measure_duration, open_input, open_output
from thirdhalf.media.image_conversion import MAX_THUMBNAIL_SIZE, save_thumbnail
from thirdhalf.media.limits import UnsupportedMediaError, check_pixel_count
from thirdhalf.media.models import Media, MediaType

# Apple's players reject HEVC with FFmpeg's default tag, `hev1`.
COPIED_CODEC_TAGS = {"h264": "avc1", "hevc": "hvc1", "aac": "mp4a"}
ACCEPTED_VIDEO_CODECS = ("h264", "hevc", "vp8", "vp9", "mpeg4")
MAX_PIXEL_COUNT = 4096 * 3072
TRANSCODED_FRAME_RATE = 30
MAX_TRANSCODED_EDGE_PIXELS = 1280

PacketWriter = Callable[["Packet[Any]"], None]


class VideoTranscoder:
    """Writes the packets of a video stream to `output` as H.264."""

    def __init__(self, output: OutputContainer, first_frame: VideoFrame) -> None:
        self.output = output
        self.frame_index = -1
        options = {"preset": "veryfast"}
        self.stream = output.add_stream("h264", TRANSCODED_FRAME_RATE, options=options)
        scale = min(1, MAX_TRANSCODED_EDGE_PIXELS / max(first_frame.width, first_frame.height))
        # The yuv420p pixel format requires even dimensions.
        self.stream.codec_context.width = round(first_frame.width * scale / 2) * 2
        self.stream.codec_context.height = round(first_frame.height * scale / 2) * 2
        self.stream.set_display_rotation(first_frame.rotation)

    def write_packet(self, packet: "Packet[VideoStream]") -> None:
        for frame in packet.decode():
            frame_index = round((frame.time or 0) * TRANSCODED_FRAME_RATE)
            if frame_index > self.frame_index:
                self.frame_index = frame.pts = frame_index
                frame.time_base = Fraction(1, TRANSCODED_FRAME_RATE)
                self.output.mux(self.stream.encode(frame))
        # The demuxer ends each stream with an empty packet.
        if packet.size == 0:
            self.output.mux(self.stream.encode(None))


def add_output_stream(
    output: OutputContainer, template: VideoStream | AudioStream, first_frame: VideoFrame
) -> PacketWriter:
    """Return a writer that copies the packets of `template` if phones play its codec."""
    codec_name = template.codec_context.name
    if codec_name not in COPIED_CODEC_TAGS:
        if isinstance(template, VideoStream):
            return VideoTranscoder(output, first_frame).write_packet
        return AudioTranscoder(output, MediaType.VIDEO).write_packet
    stream = output.add_stream_from_template(template)
    stream.codec_context.codec_tag = COPIED_CODEC_TAGS[codec_name]

    def copy_packet(packet: "Packet[Any]") -> None:
        if packet.size > 0:
            packet.stream = stream
            output.mux(packet)

    return copy_packet


def decode_first_frame(source: BinaryIO) -> VideoFrame:
    with open_input(source, MediaType.VIDEO) as container:
        codec = container.streams.video[0].codec_context if container.streams.video else None
        if codec and codec.name in ACCEPTED_VIDEO_CODECS:
            check_pixel_count(MediaType.VIDEO, codec.width * codec.height, limit=MAX_PIXEL_COUNT)
            for frame in container.decode(video=0):
                return frame
    raise UnsupportedMediaError(MediaType.VIDEO)


def save_poster(frame: VideoFrame, output_directory: Path) -> None:
    # FFmpeg scales first, because each RGB copy of a 4K frame takes 33 MB.
    scale = min(1, max(MAX_THUMBNAIL_SIZE) / max(frame.width, frame.height))
    poster = frame.to_image(width=ceil(frame.width * scale), height=ceil(frame.height * scale))
    save_thumbnail(poster.rotate(frame.rotation, expand=True), output_directory)


def convert_video(source: BinaryIO, output_directory: Path) -> Media:
    first_frame = decode_first_frame(source)
    duration_sec = measure_duration(source, MediaType.VIDEO)
    with open_input(source, MediaType.VIDEO) as container, open_output(output_directory) as output:
        # FFmpeg has no decoder for the spatial audio track that recent iPhones add.
        audio_streams = [stream for stream in container.streams.audio if stream.codec_context]
        streams: list[VideoStream | AudioStream] = [container.streams.video[0], *audio_streams[:1]]
        writers = {
            stream.index: add_output_stream(output, stream, first_frame) for stream in streams
        }
        for packet in container.demux():
            if write_packet := writers.get(packet.stream_index):
                write_packet(packet)
        save_poster(first_frame, output_directory)
    width, height = first_frame.width, first_frame.height
    if first_frame.rotation % 180 == 90:
        width, height = height, width
    return Media(type=MediaType.VIDEO, width=width, height=height, duration_sec=duration_sec)
