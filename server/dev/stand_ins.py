"""The stand-ins that the dev entry hands to the application."""

from dev.clock import MovableClock
from dev.inbox import Inbox
from dev.settings import STATE_DIRECTORY
from fanlight.app import Adapters

clock = MovableClock(STATE_DIRECTORY / "clock-offset")
inbox = Inbox(STATE_DIRECTORY / "mail")
adapters = Adapters(clock=clock)
