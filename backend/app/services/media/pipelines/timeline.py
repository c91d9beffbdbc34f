"""Moves a container's packets onto one timeline that starts at 0, and measures it.

Timestamps restart or jump where clips were joined, and where a header is damaged. The streams take
the same offset after a jump, which keeps audio and video synchronized.
"""

from collections.abc import Iterator
from dataclasses import dataclass
from typing import NamedTuple

import av
from av.container import InputContainer
from av.stream import Stream

from app.services.media.errors import MediaCorruptError, MediaTooLongError
from app.services.media.pipelines.containers import read_packets

# A recorder that is stopped at the limit overshoots it, and headers round their duration.
DURATION_TOLERANCE_SEC = 2
# A longer gap in every stream is a jump, unless it fits in the declared duration.
MAX_GAP_SEC = 10
MAX_JITTER_SEC = 0.25
# How far a muxer lets one stream run ahead of another, and how long a damaged timestamp lasts.
MAX_SKEW_SEC = 1
# Where a format stores no dts, B-frames go back by up to this many frames.
MAX_REORDER_FRAME_COUNT = 16

MAX_MISSING_FRACTION = 0.1
MAX_MISSING_SEC = 0.5


def is_much_shorter(duration_sec: float, expected_sec: float) -> bool:
    return expected_sec - duration_sec > max(MAX_MISSING_SEC, expected_sec * MAX_MISSING_FRACTION)


class Jump(NamedTuple):
    previous_offset_sec: float
    from_sec: float
    to_sec: float


@dataclass
class StreamClock:
    offset_sec: float
    # The latest packet's time, and the end of all packets so far, both on the timeline.
    time_sec: float
    end_sec: float = 0
    last_jump: Jump | None = None


class Timeline:
    def __init__(self, container: InputContainer) -> None:
        self.container = container
        self.has_jumps = False
        # Other durations are estimates, from the bit rate or from the first and last timestamps.
        is_declared = container.duration_estimation_method == "stream"
        self._declared_sec = (container.duration or 0) / av.time_base if is_declared else 0
        self._max_gap_sec = max(MAX_GAP_SEC, self._declared_sec)
        self._latest_offset_sec = -(container.start_time or 0) / av.time_base
        self._clocks: dict[int, StreamClock] = {}
        # The end of every stream in the file's own timestamps, subtitles and data included.
        self._source_end_sec = 0.0

    @property
    def duration_sec(self) -> float:
        return max((clock.end_sec for clock in self._clocks.values()), default=0)

    def get_stream_end_sec(self, stream: Stream) -> float:
        return self._clocks[stream.index].end_sec if stream.index in self._clocks else 0

    def read_packets(self) -> Iterator[av.Packet[Stream]]:
        """Yield the video and audio packets, with their timestamps moved. Consumes container."""
        for packet in read_packets(self.container):
            timestamp = packet.dts if packet.pts is None else packet.pts
            end_sec = ((timestamp or 0) + (packet.duration or 0)) * float(packet.time_base)
            self._source_end_sec = max(self._source_end_sec, end_sec)
            if packet.stream is not None and packet.stream.type in ("video", "audio"):
                self._move_packet(packet)
                yield packet

    def measure_duration_ms(self, max_duration_ms: int) -> int:
        """Read every packet without decoding it, and refuse a file that is long or truncated.

        The header is not enough: Chromium's WebM has no duration, and a cut file keeps its own.
        """
        for _ in self.read_packets():
            if self.duration_sec > max_duration_ms / 1000 + DURATION_TOLERANCE_SEC:
                raise MediaTooLongError(round(self.duration_sec * 1000), max_duration_ms)
        end_sec = max(self.duration_sec, self._source_end_sec)
        missing_sec = self._declared_sec - end_sec
        if missing_sec > DURATION_TOLERANCE_SEC or is_much_shorter(end_sec, self._declared_sec):
            raise MediaCorruptError(
                f"file is truncated: packets end at {end_sec:.1f} s of {self._declared_sec:.1f} s"
            )
        return round(self.duration_sec * 1000)

    def _add_clock(self, stream_index: int) -> StreamClock:
        time_sec = -self._max_gap_sec
        # A stream that first appears far into such a file belongs to a concatenated clip.
        read_sec = max((clock.time_sec for clock in self._clocks.values()), default=0)
        if not self._declared_sec and read_sec > 2 * MAX_SKEW_SEC:
            time_sec = read_sec - 2 * MAX_SKEW_SEC
        self._clocks[stream_index] = StreamClock(self._latest_offset_sec, time_sec)
        return self._clocks[stream_index]

    def _move_packet(self, packet: av.Packet[Stream]) -> None:
        clock = self._clocks.get(packet.stream_index) or self._add_clock(packet.stream_index)
        tick_sec = float(packet.time_base)
        duration_sec = (packet.duration or 0) * tick_sec
        dts = packet.pts if packet.dts is None else packet.dts
        if dts is None:
            clock.end_sec += duration_sec
            return
        delay_sec = 0 if packet.pts is None else (packet.pts - dts) * tick_sec
        if abs(delay_sec) > self._max_gap_sec:
            packet.pts, delay_sec = None, 0

        # An edit list marks the packets that it leaves out, whose timestamps overlap the others.
        if not packet.is_discard:
            reorder_sec = max(MAX_SKEW_SEC, MAX_REORDER_FRAME_COUNT * duration_sec)
            jitter_sec = MAX_JITTER_SEC if packet.is_keyframe else reorder_sec
            if abs(dts * tick_sec + clock.offset_sec - clock.time_sec) > jitter_sec:
                self._follow_jump(clock, dts * tick_sec, delay_sec)
            clock.time_sec = dts * tick_sec + clock.offset_sec
            clock.end_sec = max(clock.end_sec, clock.time_sec + delay_sec + duration_sec)

        offset = round(clock.offset_sec / tick_sec)
        packet.pts = None if packet.pts is None else packet.pts + offset
        packet.dts = None if packet.dts is None else packet.dts + offset

    def _follow_jump(self, clock: StreamClock, source_sec: float, delay_sec: float) -> None:
        """Set the offset for a packet at source_sec, which does not follow the previous one."""
        previous_offset_sec, jump = clock.offset_sec, clock.last_jump
        if (
            jump is not None
            and abs(clock.time_sec - jump.to_sec) < MAX_SKEW_SEC
            and 0 <= source_sec + jump.previous_offset_sec - jump.from_sec < MAX_SKEW_SEC
        ):
            # The previous timestamps resume, so the last jump was a damaged timestamp.
            clock.offset_sec, clock.end_sec, clock.last_jump = jump.previous_offset_sec, 0, None
            return

        latest_sec = self.duration_sec + self._max_gap_sec
        if not clock.time_sec <= source_sec + clock.offset_sec <= latest_sec:
            self.has_jumps = True
            is_behind = clock.offset_sec != self._latest_offset_sec
            adopted_sec = source_sec + self._latest_offset_sec
            if not (is_behind and clock.time_sec - MAX_SKEW_SEC <= adopted_sec <= latest_sec):
                has_ended_early = self.duration_sec - clock.end_sec > MAX_SKEW_SEC
                resume_sec = self.duration_sec if has_ended_early else clock.end_sec
                self._latest_offset_sec = resume_sec - source_sec - delay_sec
            clock.offset_sec = self._latest_offset_sec
        clock.last_jump = Jump(previous_offset_sec, clock.time_sec, source_sec + clock.offset_sec)
