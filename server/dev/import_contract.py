"""The import-linter contract for the rows of feature packages in `docs/architecture.md`."""

from graphlib import CycleError, TopologicalSorter

from grimp import ImportGraph
from importlinter import Contract, ContractCheck, output

# Lowest first.
PACKAGE_ROWS = [
    {"core"},
    {"accounts"},
    {"files", "notifications"},
    {"properties"},
    {"tenancies"},
    {"documents", "maintenance", "messaging"},
    {"agreements", "appointments", "inspections", "marketplace", "referencing", "rent_notices"},
    {"compliance"},
    {"dashboard", "downloads", "evidence", "imports", "privacy"},
]
ROW_INDEXES = {package: index for index, row in enumerate(PACKAGE_ROWS) for package in row}
ENTRY_SUFFIXES = ("routes", "jobs", "commands")
READER_SUFFIXES = ("queries", "permissions")


def is_import_allowed(importer: str, imported: str) -> bool:
    importer_package, imported_package = importer.split(".")[1], imported.split(".")[1]
    is_top_level_module = importer.count(".") == 1
    if (
        is_top_level_module
        or importer_package == imported_package
        or importer.endswith(ENTRY_SUFFIXES)
    ):
        return True
    if importer.endswith(READER_SUFFIXES) and imported.endswith("models"):
        return True
    return ROW_INDEXES[importer_package] > ROW_INDEXES[imported_package]


class PackageRowsContract(Contract):
    def check(self, graph: ImportGraph, verbose: bool, **kwargs: object) -> ContractCheck:
        imports = {
            module: graph.find_modules_directly_imported_by(module)
            for module in graph.find_descendants("fanlight")
        }
        violations = [
            f"{importer} imports {imported}"
            for importer, imported_modules in sorted(imports.items())
            for imported in sorted(imported_modules)
            if not imported.startswith("fanlight.") or not is_import_allowed(importer, imported)
        ]
        try:
            TopologicalSorter(imports).prepare()
        except CycleError as error:
            violations.append(f"Import cycle: {' <- '.join(error.args[1])}")
        return ContractCheck(kept=not violations, metadata={"violations": violations})

    def render_broken_contract(self, check: ContractCheck) -> None:
        for violation in check.metadata["violations"]:
            output.print_error(violation)
