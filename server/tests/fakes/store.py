"""The state of a fake, in files, so that the API and the worker process share it."""

import json
import os
from contextlib import suppress
from pathlib import Path
from tempfile import NamedTemporaryFile
from typing import Any


class FileStore:
    """Append-only JSON objects by key."""

    def __init__(self, directory: Path) -> None:
        self.directory = directory

    def add(self, key: str, item: dict[str, Any]) -> dict[str, Any]:
        """Store `item` unless `key` exists, and return the item that `key` then has."""
        self.directory.mkdir(parents=True, exist_ok=True)
        path = self.get_path(key)
        with NamedTemporaryFile("w", dir=self.directory) as file:
            json.dump(item, file)
            file.flush()
            with suppress(FileExistsError):
                os.link(file.name, path)
        return dict(json.loads(path.read_text()))

    def find(self, key: str) -> dict[str, Any] | None:
        path = self.get_path(key)
        return json.loads(path.read_text()) if path.exists() else None

    def list_items(self) -> list[dict[str, Any]]:
        paths = sorted(self.directory.glob("*.json"), key=lambda path: path.stat().st_mtime_ns)
        return [json.loads(path.read_text()) for path in paths]

    def get_path(self, key: str) -> Path:
        return self.directory / f"{key.encode().hex()}.json"
