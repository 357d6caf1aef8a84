"""The bytes of files, under `FILE_STORAGE_DIRECTORY`."""

import logging
import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import UUID, uuid4

from fanlight.core.config import get_config
from fanlight.core.errors import UnavailableError
from fanlight.files.models import ImageSize

logger = logging.getLogger(__name__)


@contextmanager
def convert_storage_errors() -> Iterator[None]:
    """Report an `OSError`, such as a full disk, as 503."""
    try:
        yield
    except OSError as error:
        logger.exception("The file store is unavailable")
        message = f"The file store is unavailable: {error.strerror}"
        raise UnavailableError("storageUnavailable", message) from error


def get_storage_path(file_id: UUID, size: ImageSize = ImageSize.FULL) -> Path:
    return get_config().file_storage_directory / file_id.hex[:2] / f"{file_id}.{size}"


def sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def write_file_atomically(path: Path, content: bytes) -> None:
    """Replace `path` with `content`. After a crash it holds all of the old or the new bytes."""
    temporary_path = path.with_name(f"{uuid4()}.tmp")
    with convert_storage_errors():
        if not path.parent.is_dir():
            path.parent.mkdir(parents=True, exist_ok=True)
            sync_directory(path.parent.parent)
        try:
            with temporary_path.open("wb") as stream:
                stream.write(content)
                stream.flush()
                os.fsync(stream.fileno())
            temporary_path.replace(path)
        finally:
            temporary_path.unlink(missing_ok=True)
        sync_directory(path.parent)


def remove_stored_content(file_id: UUID) -> None:
    for size in ImageSize:
        get_storage_path(file_id, size).unlink(missing_ok=True)
