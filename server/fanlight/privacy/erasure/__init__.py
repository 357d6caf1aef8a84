"""Erases one person. `tests/privacy/columns.py` says which step handles each column."""
