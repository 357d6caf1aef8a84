from dataclasses import replace

import pytest


@pytest.fixture(autouse=True)
def storage_directory(app, config, tmp_path, monkeypatch):
    """A file store that holds only this test's files."""
    monkeypatch.setitem(app.extensions, "config", replace(config, file_storage_directory=tmp_path))
    return tmp_path
