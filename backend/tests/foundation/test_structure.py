"""Checks the source of app/ against the rules in docs/server.md."""

import ast
from graphlib import TopologicalSorter

from tests.support.databases import BACKEND_DIRECTORY

# The modules and packages of app/. Each can import itself and those on later lines.
LAYERS = [
    {"main", "worker", "cli"},
    {"commands"},
    {"application", "celery_application"},
    {"routes", "sockets", "tasks", "video_consumer"},
    {"services"},
    {"unit_of_work"},
    {"runtime", "resource_changes"},
    {"task_monitoring"},
    {"schemas", "gateways", "database", "socket_manager"},
    {"models", "keyed_hash", "phone_numbers"},
    {"config", "logs"},
    {"clock", "errors", "typed_text"},
]
LAYER_INDEXES = {name: index for index, names in enumerate(LAYERS) for name in names}


def get_module_name(path):
    parts = path.relative_to(BACKEND_DIRECTORY).with_suffix("").parts
    return ".".join(parts).removesuffix(".__init__")


SYNTAX_TREES = {
    get_module_name(path): ast.parse(path.read_bytes())
    for path in BACKEND_DIRECTORY.glob("app/**/*.py")
}


def list_imported_modules(tree):
    names = set()
    for node in ast.walk(tree):
        if isinstance(node, ast.Import):
            names |= {alias.name for alias in node.names}
        elif isinstance(node, ast.ImportFrom):
            names |= {node.module, *(f"{node.module}.{alias.name}" for alias in node.names)}
    return names & SYNTAX_TREES.keys() - {"app"}


IMPORTS = {module: list_imported_modules(tree) for module, tree in SYNTAX_TREES.items()}


def is_import_allowed(importer, imported):
    source, target = importer.split(".")[1], imported.split(".")[1]
    return source == target or LAYER_INDEXES[source] < LAYER_INDEXES[target]


def test_imports_point_to_lower_layers():
    edges = [(importer, imported) for importer in IMPORTS for imported in IMPORTS[importer]]

    assert [edge for edge in edges if not is_import_allowed(*edge)] == []


def test_imports_have_no_cycle():
    assert set(TopologicalSorter(IMPORTS).static_order()) == IMPORTS.keys()


def test_docs_name_every_function_that_commits_early():
    documentation = (BACKEND_DIRECTORY.parent / "docs/server.md").read_text()
    function_names = {
        node.name
        for module, tree in SYNTAX_TREES.items()
        for node in ast.walk(tree)
        if module != "app.unit_of_work"
        and isinstance(node, ast.AsyncFunctionDef)
        and ".commit()" in ast.unparse(node)
    }

    assert {name for name in function_names if f"`{name}`" not in documentation} == set()
