"""Calls the API in process, so that demo data passes through the product's own rules."""

import io
from typing import Any
from uuid import UUID

from flask import Flask

from fanlight.accounts.models import Membership
from fanlight.accounts.sessions import create_session
from fanlight.core.database import commit_transaction, db
from fanlight.core.jobs import run_due_jobs

# Printed as the device in a signing record.
USER_AGENT = "Fanlight demo data"


class DemoClient:
    """One signed-in user. Each method runs the jobs it causes and returns the reply's JSON."""

    def __init__(self, app: Flask, membership_id: UUID) -> None:
        self.app = app
        with app.app_context():
            membership = db.session.get_one(Membership, membership_id)
            self.token = create_session(membership.user_id, membership)
            commit_transaction()

    def get(self, path: str) -> Any:
        return self.send_request("GET", path)

    def post(self, path: str, **body: Any) -> Any:
        return self.send_request("POST", path, json=body)

    def patch(self, path: str, **body: Any) -> Any:
        return self.send_request("PATCH", path, json=body)

    def upload_file(self, name: str, content: bytes) -> str:
        file = self.send_request("POST", "/files", data={"file": (io.BytesIO(content), name)})
        return str(file["id"])

    def send_request(self, method: str, path: str, **options: Any) -> Any:
        headers = {"Authorization": f"Bearer {self.token}", "User-Agent": USER_AGENT}
        response = self.app.test_client().open(path, method=method, headers=headers, **options)
        if response.status_code >= 400:
            raise RuntimeError(f"{method} {path} returned {response.status_code}: {response.text}")
        with self.app.app_context():
            run_due_jobs()
        return response.json
