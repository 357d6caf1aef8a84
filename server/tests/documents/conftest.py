import pytest

from tests.access.scenario import Scenario


@pytest.fixture
def house(app):
    """An agency's house with two rooms let and one former tenant."""
    return Scenario()
