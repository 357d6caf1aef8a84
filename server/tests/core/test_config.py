import pytest

from fanlight.core.config import REQUIRED_VARIABLES, ConfigError, load_config

ENVIRONMENT = dict.fromkeys(REQUIRED_VARIABLES, "x" * 32)


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_missing_setting_is_named(name):
    with pytest.raises(ConfigError, match=name):
        load_config({**ENVIRONMENT, name: ""})


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "short"),
        ("MAIL_PORT", "smtp"),
        ("MAIL_SECURITY", "ssl"),
        ("JOB_TIMEOUT_SECONDS", "0"),
    ],
)
def test_invalid_setting_is_named(name, value):
    with pytest.raises(ConfigError, match=name):
        load_config({**ENVIRONMENT, name: value})
