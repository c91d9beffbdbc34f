"""Runs decoded frames through an FFmpeg filter chain into an output stream."""

from abc import ABC, abstractmethod
from collections.abc import Hashable, Sequence
from fractions import Fraction
from typing import Any, Generic, TypeVar

import av
from av.container import OutputContainer
from av.filter import Graph
from av.stream import Stream

from app.services.media.errors import MediaCorruptError
from app.services.media.pipelines.containers import StreamDecoder
from app.services.media.pipelines.timeline import is_much_shorter

# An FFmpeg filter's name and its argument string.
FilterSpec = tuple[str, str | None]
FrameT = TypeVar("FrameT", av.VideoFrame, av.AudioFrame)

# The ffmpeg command fails above the same fraction.
MAX_DAMAGED_PACKET_FRACTION = 2 / 3
MIN_TAIL_PACKET_COUNT = 20


class StreamEncoder(ABC, Generic[FrameT]):
    """Writes frames at a constant rate, and builds its filters again when their format changes."""

    def __init__(
        self,
        decoder: StreamDecoder,
        output: OutputContainer,
        output_stream: av.VideoStream | av.AudioStream,
        rate: Fraction,
    ) -> None:
        self._decoder = decoder
        self._output = output
        self._output_stream = output_stream
        self._time_base = 1 / rate
        self._next_pts = 0
        self._graph: Graph | None = None
        self._graph_format: Hashable = None
        self._graph_start_sec = 0.0

    @abstractmethod
    def prepare_frame(self, frame: FrameT) -> Hashable:
        """Return what build_graph depends on, after any correction of frame's properties."""

    @abstractmethod
    def build_graph(self, frame: FrameT) -> Graph:
        """Return a graph whose output starts at time 0, and fills any gap in its input."""

    @property
    def duration_sec(self) -> float:
        return float(self._next_pts * self._time_base)

    def write_packet(self, packet: av.Packet[Stream] | None) -> None:
        """None ends the stream."""
        for frame in self._decoder.decode_packet(packet):
            frame_format = self.prepare_frame(frame)
            if self._graph is None or frame_format != self._graph_format:
                self._flush_graph()
                self._graph, self._graph_format = self.build_graph(frame), frame_format
                self._graph_start_sec = self.duration_sec
            frame.pts -= round(self._graph_start_sec / float(frame.time_base))
            self._graph.push(frame)
            self._drain_graph(self._graph)
        if packet is None:
            self._flush_graph()
            self._output.mux(self._output_stream.encode(None))

    def require_complete(self, source_duration_sec: float) -> None:
        """Refuse a result that is much shorter than its source, or that is mostly filled gaps."""
        packet_count = self._decoder.packet_count
        damaged_indexes = self._decoder.damaged_packet_indexes
        # After a change of codec, a few packets decode to noise and seem to reach the end.
        tail_count = max(MIN_TAIL_PACKET_COUNT, packet_count // 4)
        damaged_tail_count = sum(index >= packet_count - tail_count for index in damaged_indexes)
        if (
            self.duration_sec == 0
            or is_much_shorter(self.duration_sec, source_duration_sec)
            or len(damaged_indexes) > packet_count * MAX_DAMAGED_PACKET_FRACTION
            or damaged_tail_count > tail_count * MAX_DAMAGED_PACKET_FRACTION
        ):
            raise MediaCorruptError(
                f"{self._output_stream.type} stream decodes to {self.duration_sec:.1f} s of "
                f"{source_duration_sec:.1f} s; "
                f"{len(damaged_indexes)} of {packet_count} packets failed"
            )

    def _flush_graph(self) -> None:
        if self._graph is not None:
            self._graph.push(None)
            self._drain_graph(self._graph)
            self._graph = None

    def _drain_graph(self, graph: Graph) -> None:
        while True:
            try:
                # Graph.pull() is typed as either frame class; it matches _output_stream.
                frame: Any = graph.pull()
            except (av.BlockingIOError, av.EOFError):
                return
            frame.pts, frame.time_base = self._next_pts, self._time_base
            self._next_pts += frame.samples if isinstance(frame, av.AudioFrame) else 1
            self._output.mux(self._output_stream.encode(frame))


def build_filter_graph(
    first_frame: av.VideoFrame | av.AudioFrame, filter_specs: Sequence[FilterSpec]
) -> Graph:
    graph = Graph()
    # The codecs' threads already occupy the cores, and a filter's threads only add CPU time.
    graph.threads = 1
    if isinstance(first_frame, av.VideoFrame):
        source, sink = graph.add_buffer(template=first_frame), graph.add("buffersink")
    else:
        source, sink = graph.add_abuffer(template=first_frame), graph.add("abuffersink")
    filters = [graph.add(name, arguments) for name, arguments in filter_specs]
    graph.link_nodes(source, *filters, sink).configure()
    return graph
