"""Runs decoded frames through an FFmpeg filter chain into an output stream."""

from collections.abc import Sequence
from typing import Any

import av
from av.container import OutputContainer
from av.filter import Graph

# An FFmpeg filter's name and its argument string.
FilterSpec = tuple[str, str | None]


class StreamEncoder:
    def __init__(
        self,
        output: OutputContainer,
        output_stream: av.VideoStream | av.AudioStream,
        filter_specs: Sequence[FilterSpec],
    ) -> None:
        self.output = output
        self.output_stream = output_stream
        self.filter_specs = filter_specs
        self.graph: Graph | None = None

    def encode_frame(self, frame: av.VideoFrame | av.AudioFrame) -> None:
        # AVI stores decoding timestamps only.
        if frame.pts is None:
            frame.pts = frame.dts
        # A decoded frame describes the input more reliably than the container's header.
        if self.graph is None:
            self.graph = build_filter_graph(frame, self.filter_specs)
        self.graph.push(frame)
        self.drain_graph(self.graph)

    def flush_frames(self) -> None:
        if self.graph is not None:
            self.graph.push(None)
            self.drain_graph(self.graph)
        self.output.mux(self.output_stream.encode(None))

    def drain_graph(self, graph: Graph) -> None:
        while True:
            try:
                # Graph.pull() is typed as either frame class; it matches output_stream.
                frame: Any = graph.pull()
            except (av.BlockingIOError, av.EOFError):
                return
            self.output.mux(self.output_stream.encode(frame))


def build_filter_graph(
    first_frame: av.VideoFrame | av.AudioFrame, filter_specs: Sequence[FilterSpec]
) -> Graph:
    graph = Graph()
    if isinstance(first_frame, av.VideoFrame):
        source, sink = graph.add_buffer(template=first_frame), graph.add("buffersink")
    else:
        source, sink = graph.add_abuffer(template=first_frame), graph.add("abuffersink")
    filters = [graph.add(name, arguments) for name, arguments in filter_specs]
    graph.link_nodes(source, *filters, sink).configure()
    return graph
