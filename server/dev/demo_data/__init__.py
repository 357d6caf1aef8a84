"""Demo data: the portfolio, then `seed_feature(portfolio)` of each module that defines it."""

import importlib
import pkgutil

from flask import Flask

from dev.demo_data.portfolio import seed_portfolio


def seed_demo_data(app: Flask) -> None:
    portfolio = seed_portfolio(app)
    for module_info in pkgutil.iter_modules(__path__, prefix=f"{__name__}."):
        module = importlib.import_module(module_info.name)
        if hasattr(module, "seed_feature"):
            module.seed_feature(portfolio)
