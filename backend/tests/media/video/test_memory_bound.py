import av
import pytest

from app.services.media.errors import TooManyPixelsError
from app.services.media.pipelines.video import decoding, probe
from tests.media.video.clips import convert_content, encode_clip, write_source

# One frame of encode_clip().
FRAME_BYTE_COUNT = 64 * 48 * 3 // 2


@pytest.fixture(autouse=True)
def limit_decoder_to_12_frames(monkeypatch):
    monkeypatch.setattr(decoding, "MAX_DECODER_BYTE_COUNT", 12 * FRAME_BYTE_COUNT)
    monkeypatch.setattr(decoding, "MAX_THREAD_COUNT", 8)


@pytest.mark.parametrize(("reference_count", "expected_thread_count"), [(1, 8), (9, 1)])
def test_thread_count_decreases_with_reference_count(
    tmp_path, reference_count, expected_thread_count
):
    content = encode_clip(codec_options={"refs": reference_count, "bf": 0})

    with av.open(write_source(tmp_path, content)) as source:
        stream = decoding.get_video_stream(source)
        frame = decoding.decode_first_frame(source, stream)

        assert decoding.select_thread_count(stream, frame) == expected_thread_count


@pytest.mark.parametrize(
    "clip_options", [{"codec_options": {"refs": 16}}, {"pix_fmt": "yuv444p10le"}], ids=str
)
def test_video_whose_frames_exceed_the_bound_is_refused_at_upload(tmp_path, clip_options):
    with pytest.raises(TooManyPixelsError):
        probe.probe_video(write_source(tmp_path, encode_clip(**clip_options)))


def test_video_that_grows_beyond_the_bound_midway_fails(tmp_path):
    with pytest.raises(TooManyPixelsError):
        convert_content(tmp_path, encode_clip() + encode_clip(size=(256, 192)))


def test_declared_size_over_the_limit_is_refused(tmp_path, monkeypatch):
    monkeypatch.setattr(probe, "MAX_VIDEO_PIXEL_COUNT", 1000)

    with pytest.raises(TooManyPixelsError):
        probe.estimate_probe_cost(write_source(tmp_path, encode_clip("mp4")))
