"""Conversion of voice clips to AAC in MP4, which iOS and Android both play."""

from pathlib import Path
from typing import BinaryIO

from av import AudioStream, Packet
from av.container import OutputContainer

from thirdhalf.media.containers import measure_duration, open_input, open_output
from thirdhalf.media.limits import UnsupportedMediaError, check_duration
from thirdhalf.media.models import Media, MediaType

SAMPLE_RATE_HZ = 44_100
BIT_RATE_PER_CHANNEL = 64_000


class AudioTranscoder:
    """Writes the packets of an audio stream to `output` as AAC."""

    def __init__(self, output: OutputContainer, media_type: MediaType) -> None:
        self.output = output
        self.media_type = media_type
        self.duration_seconds = 0.0
        self.stream = output.add_stream("aac", SAMPLE_RATE_HZ, options={"aac_coder": "fast"})
        encoder = self.stream.codec_context
        encoder.layout = "mono" if media_type == MediaType.VOICE else "stereo"
        encoder.bit_rate = BIT_RATE_PER_CHANNEL * encoder.layout.nb_channels

    def write_packet(self, packet: "Packet[AudioStream]") -> None:
        for frame in packet.decode():
            # Timestamps can understate the number of samples, which determines the work.
            self.duration_seconds += frame.samples / frame.sample_rate
            check_duration(self.media_type, self.duration_seconds)
            frame.pts = None
            self.output.mux(self.stream.encode(frame))
        # The demuxer ends each stream with an empty packet.
        if packet.size == 0:
            self.output.mux(self.stream.encode(None))


def convert_voice_clip(source: BinaryIO, output_directory: Path) -> Media:
    duration_sec = measure_duration(source, MediaType.VOICE)
    with open_input(source, MediaType.VOICE) as container, open_output(output_directory) as output:
        if not container.streams.audio:
            raise UnsupportedMediaError(MediaType.VOICE)
        transcoder = AudioTranscoder(output, MediaType.VOICE)
        for packet in container.demux(container.streams.audio[0]):
            transcoder.write_packet(packet)
    # PyAV creates no file if a corrupt clip yields no output samples.
    if not (output_directory / "original").exists():
        raise UnsupportedMediaError(MediaType.VOICE)
    return Media(type=MediaType.VOICE, duration_sec=duration_sec)
