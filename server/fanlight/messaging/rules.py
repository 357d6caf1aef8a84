MAX_BODY_LENGTH = 4000
PREVIEW_LENGTH = 140


def build_preview(body: str) -> str:
    """Return `body` as one line of at most `PREVIEW_LENGTH` characters."""
    line = " ".join(body.split()) or "Sent an attachment"
    return line if len(line) <= PREVIEW_LENGTH else f"{line[: PREVIEW_LENGTH - 1]}…"
