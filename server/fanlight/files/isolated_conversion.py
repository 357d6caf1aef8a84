"""Converts an image without blocking a web process or growing it by the image's decoded size."""

import subprocess
import sys
from functools import partial
from pathlib import Path
from threading import Lock

from PIL import Image

from fanlight.files.images import convert_image, convert_open_image
from fanlight.files.models import ImageSize
from fanlight.files.thread_pool import run_cpu_bound

# Decoding takes up to 12 bytes per pixel. The app sends at most 2,048 by 2,048 pixels.
MAX_IN_PROCESS_PIXEL_COUNT = 2048 * 2048 * 2
CHILD_TIMEOUT_SECONDS = 120
DECODING_ERROR_EXIT_STATUS = 65
SERVER_DIRECTORY = Path(__file__).parents[2]

child_process_lock = Lock()


def convert_in_isolation(source: Image.Image, content: bytes, size: ImageSize) -> bytes:
    """Convert `source`, which was opened from `content`: on a thread, or if large in a child."""
    if source.width * source.height <= MAX_IN_PROCESS_PIXEL_COUNT:
        return run_cpu_bound(partial(convert_open_image, source, size))
    with child_process_lock:
        child = subprocess.run(
            [sys.executable, "-m", __name__, size],
            input=content,
            capture_output=True,
            cwd=SERVER_DIRECTORY,
            timeout=CHILD_TIMEOUT_SECONDS,
        )
    if child.returncode == DECODING_ERROR_EXIT_STATUS:
        raise ValueError("`content` could not be decoded")
    child.check_returncode()
    return child.stdout


def convert_standard_input(size: ImageSize) -> None:
    try:
        sys.stdout.buffer.write(convert_image(sys.stdin.buffer.read(), size))
    except MemoryError:
        raise
    except Exception:  # Decoders report malformed input with many exception types.
        sys.exit(DECODING_ERROR_EXIT_STATUS)


if __name__ == "__main__":
    convert_standard_input(ImageSize(sys.argv[1]))
