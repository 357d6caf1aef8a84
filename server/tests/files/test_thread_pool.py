import pytest
from gevent.monkey import get_original

from fanlight.files import thread_pool


@pytest.fixture(autouse=True)
def enable_thread_pool(monkeypatch):
    monkeypatch.setattr(thread_pool, "is_module_patched", lambda _name: True)


def test_work_runs_on_another_native_thread():
    get_thread_id = get_original("_thread", "get_ident")

    assert thread_pool.run_cpu_bound(get_thread_id) != get_thread_id()


def test_an_error_reaches_the_caller_and_is_not_logged(capfd):
    with pytest.raises(ValueError, match="private content"):
        thread_pool.run_cpu_bound(lambda: int("private content"))

    assert capfd.readouterr().err == ""
