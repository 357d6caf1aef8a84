"""The application factory."""

import importlib
import pkgutil
from dataclasses import dataclass, field
from pathlib import Path
from types import ModuleType
from typing import Any

import click
from flask import Flask
from werkzeug.middleware.proxy_fix import ProxyFix

from fanlight.accounts.sessions import login_manager
from fanlight.core.access import enforce_access_policy
from fanlight.core.api import Api, add_security_headers, finish_transaction, read_json_body
from fanlight.core.celery_app import create_celery_app
from fanlight.core.clock import Clock, SystemClock
from fanlight.core.config import Config
from fanlight.core.database import build_database_url, db
from fanlight.core.error_handlers import register_error_handlers
from fanlight.core.idempotency import replay_idempotent_request
from fanlight.core.json_provider import JsonProvider
from fanlight.core.logs import register_request_logging
from fanlight.core.mail import mail
from fanlight.core.realtime import init_realtime
from fanlight.referencing.payment_gateway import PaymentGateway
from fanlight.referencing.provider import ReferencingProvider

PACKAGE_DIRECTORY = Path(__file__).parent
MAX_JSON_BODY_BYTES = 1024 * 1024
# The default `random_page_cost` assumes a spinning disk, and prefers table scans to index lookups.
# `statement_timeout` also bounds the wait for a lock.
# Starting a parallel worker takes longer than a list query.
CONNECTION_OPTIONS = (
    "-c timezone=UTC -c jit=off -c random_page_cost=1.1 -c statement_timeout=5min"
    " -c max_parallel_workers_per_gather=0"
)


@dataclass(frozen=True, kw_only=True)
class Adapters:
    """The dependencies that an entry point hands in."""

    clock: Clock = field(default_factory=SystemClock)
    # Without both, referencing is reported as unavailable.
    payment_gateway: PaymentGateway | None = None
    referencing_provider: ReferencingProvider | None = None


def load_adapters(config: Config) -> Adapters:
    """Create the adapters whose import paths `config` names."""
    return Adapters(
        payment_gateway=create_adapter(config.payment_gateway),
        referencing_provider=create_adapter(config.referencing_provider),
    )


def create_adapter(import_path: str | None) -> Any:
    """Call the class or function at `import_path`, written `package.module:name`."""
    return pkgutil.resolve_name(import_path)() if import_path else None


def create_app(config: Config, adapters: Adapters) -> Flask:
    app = Flask(__name__, static_folder=None, template_folder="core/templates")
    app.config.update(build_flask_settings(config))
    app.json = JsonProvider(app)
    app.extensions.update(config=config, **vars(adapters))

    feature_modules = import_feature_modules()
    db.init_app(app)
    is_command_line = click.get_current_context(silent=True) is not None
    if is_command_line:
        from fanlight.migrations import register_migrations

        register_migrations(app)
    login_manager.init_app(app, add_context_processor=False)
    mail.init_app(app)
    init_realtime(app, config)
    app.extensions["celery"] = create_celery_app(app, config)

    api = Api(app)
    api.spec.components.security_scheme("sessionToken", {"type": "http", "scheme": "bearer"})
    for module in feature_modules:
        if module.__name__.endswith("routes"):
            api.register_blueprint(module.blueprint)
        elif module.__name__.endswith("commands"):
            app.cli.add_command(module.command_group)

    register_error_handlers(app)
    register_request_logging(app)
    app.after_request(add_security_headers)
    app.before_request(read_json_body)
    app.before_request(enforce_access_policy)
    app.before_request(replay_idempotent_request)
    app.after_request(finish_transaction)
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=config.trusted_proxy_count, x_proto=0)  # type: ignore[method-assign]
    return app


def import_feature_modules() -> list[ModuleType]:
    """Import every module of every package, which registers its models, jobs and policies."""
    modules = pkgutil.walk_packages([str(PACKAGE_DIRECTORY)], prefix="fanlight.")
    return [
        importlib.import_module(module.name) for module in modules if module.name.count(".") > 1
    ]


def build_flask_settings(config: Config) -> dict[str, object]:
    return {
        "SECRET_KEY": config.secret_key,
        "MAX_CONTENT_LENGTH": MAX_JSON_BODY_BYTES,
        "SESSION_PROTECTION": None,
        "SQLALCHEMY_DATABASE_URI": build_database_url(config.database_url),
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "pool_pre_ping": True,
            # A compiled statement takes about 60 kB, and the cache holds up to 1.5 times this many.
            "query_cache_size": 200,
            # Prepared statements belong to a connection, so reuse the most recent one.
            "pool_use_lifo": True,
            # Parameters hold personal data, which must stay out of logged exceptions.
            "hide_parameters": True,
            "connect_args": {"options": CONNECTION_OPTIONS, "connect_timeout": 5},
        },
        "MAIL_DEFAULT_SENDER": config.mail_default_sender,
        "API_TITLE": "Fanlight API",
        "API_VERSION": "0.1.0",
        "OPENAPI_VERSION": "3.1.0",
        "API_SPEC_OPTIONS": {"security": [{"sessionToken": []}]},
    }
